import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SPACING } from '@/config/theme';
import { sortApps } from '@/domain/apps/sortApps';
import { useFormatters } from '@/providers/LanguageProvider';
import { createStyleHook } from '@/providers/useAppTheme';
import type { InstalledApp } from '@/types/app';

const BAR_COUNT = 4;

interface LargestAppsCardProps {
  apps: InstalledApp[];
  /** Says what the sizes include. */
  sizeNote: string;
}

/** Renders nothing for a list so short that the chart would repeat it. */
export function LargestAppsCard({ apps, sizeNote }: LargestAppsCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatSize } = useFormatters();
  if (apps.length <= BAR_COUNT) return null;

  const largestApps = sortApps(apps, { key: 'SIZE', order: 'DESC' }).slice(0, BAR_COUNT);
  const maxBytes = Math.max(1, ...largestApps.map((app) => app.sizeBytes));
  return (
    <Card testID="largest-apps" style={styles.card}>
      <View style={styles.titleRow}>
        <AppText variant="rowTitle" role="heading">
          {t('uninstaller.largestApps')}
        </AppText>
        <AppText variant="caption" color="secondary">
          {sizeNote}
        </AppText>
      </View>
      {largestApps.map((app) => (
        <View key={app.packageName} accessible style={styles.bar}>
          <View style={styles.labelRow}>
            <AppText variant="caption" numberOfLines={1} style={styles.label}>
              {app.label}
            </AppText>
            <AppText variant="badge">{formatSize(app.sizeBytes)}</AppText>
          </View>
          <View style={styles.track}>
            <View style={[styles.fill, { width: `${(100 * app.sizeBytes) / maxBytes}%` }]} />
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: { gap: SPACING.sm },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  bar: { gap: 2 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
  track: { height: 6, borderRadius: 3, backgroundColor: palette.muted },
  fill: { height: 6, minWidth: 6, borderRadius: 3, backgroundColor: palette.primary },
}));
