import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/config/theme';
import { createStyleHook } from '@/providers/useAppTheme';

import { Card } from '../Card';
import { useContentInsets } from '../useContentInsets';

const TITLE_WIDTHS = ['55%', '40%', '65%', '48%', '60%', '36%', '52%', '44%'] as const;

export function SkeletonRows() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { paddingHorizontal } = useContentInsets();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, { paddingHorizontal }]}
    >
      {TITLE_WIDTHS.map((width) => (
        <Card key={width} style={styles.row}>
          <View style={styles.icon} />
          <View style={styles.lines}>
            <View style={[styles.line, { width }]} />
            <View style={styles.line} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  list: { flex: 1, overflow: 'hidden', gap: SPACING.sm, paddingTop: SPACING.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
  },
  icon: { width: 44, height: 44, borderRadius: RADIUS.control, backgroundColor: palette.outline },
  lines: { flex: 1, gap: SPACING.sm },
  line: { width: '80%', height: 12, borderRadius: 6, backgroundColor: palette.outline },
}));
