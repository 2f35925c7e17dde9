import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from 'react-native-paper';

import { RADIUS, SPACING, TYPOGRAPHY } from '@/config/theme';
import { getAppType } from '@/domain/apps/appFacts';
import { usePalette } from '@/providers/useAppTheme';
import type { InstalledApp } from '@/types/app';

export function AppTypeChip({ app }: { app: InstalledApp }) {
  const { t } = useTranslation();
  const { foreground, background } = usePalette().tones[app.isSystem ? 'info' : 'primary'];
  const label = t(`apps.type.${getAppType(app)}`);
  // TalkBack would stop on a Chip without `onPress` and call it disabled, so the frame is read.
  return (
    <View role="img" aria-label={label} style={styles.frame}>
      <Chip
        aria-hidden
        accessibilityRole="none"
        style={[styles.chip, { backgroundColor: background }]}
        textStyle={[styles.label, { color: foreground }]}
      >
        {label}
      </Chip>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: 'none' },
  chip: { borderRadius: RADIUS.control },
  label: {
    ...TYPOGRAPHY.badge,
    marginVertical: 3,
    marginLeft: SPACING.sm,
    marginRight: SPACING.sm,
  },
});
