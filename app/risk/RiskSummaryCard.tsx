import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card, PressableCard } from '@/components/Card';
import type { RiskRating } from '@/components/risk/riskAppearance';
import { SPACING, TYPOGRAPHY } from '@/config/theme';
import { useAppStore, useStores } from '@/providers/StoresProvider';
import { createStyleHook, usePalette } from '@/providers/useAppTheme';
import { RISK_LEVELS } from '@/types/permission';

import { useAppsByRating } from './useAppsByRating';

const BAR_HEIGHT = 10;

/** Renders nothing after a failed scan, which Home reports, or without user apps. */
export function RiskSummaryCard() {
  const status = useAppStore((state) => state.status);
  const userAppCount = useAppStore((state) => state.catalog.userApps.length);
  if (status === 'LOADING') return <SummarySkeleton />;
  return userAppCount > 0 ? <Summary userAppCount={userAppCount} /> : null;
}

function Summary({ userAppCount }: { userAppCount: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const navigation = useNavigation();
  const { settingsStore } = useStores();
  const appsByRating = useAppsByRating('USER');
  const highCount = appsByRating.HIGH.length;
  const ratings: readonly RiskRating[] =
    appsByRating.UNKNOWN.length > 0 ? [...RISK_LEVELS, 'UNKNOWN'] : RISK_LEVELS;
  const colors = { ...palette.riskBar, UNKNOWN: palette.secondaryText };

  function openRiskApps() {
    // The tabs then show the same counts as this card.
    settingsStore.setState({ lastListFilter: 'USER' });
    navigation.navigate('RiskApps');
  }

  return (
    <PressableCard testID="home-risk-summary" onPress={openRiskApps} contentStyle={styles.content}>
      <View style={styles.titleRow}>
        {highCount > 0 ? (
          <AppText variant="rowTitle" style={styles.title}>
            <AppText variant="display" style={styles.figure}>
              {highCount}
            </AppText>{' '}
            {t('risk.summary.high', {
              count: highCount,
              apps: t('common.appCount', { count: userAppCount }),
            })}
          </AppText>
        ) : (
          <AppText variant="rowTitle" style={styles.title}>
            {t('risk.summary.noHigh')}
          </AppText>
        )}
        <ChevronRight size={20} color={palette.secondaryText} />
      </View>
      <View style={styles.bar}>
        {ratings
          .filter((rating) => appsByRating[rating].length > 0)
          .map((rating) => (
            <View
              key={rating}
              style={[
                styles.segment,
                { flexGrow: appsByRating[rating].length, backgroundColor: colors[rating] },
              ]}
            />
          ))}
      </View>
      <View style={styles.legend}>
        {ratings.map((rating) => (
          <AppText key={rating} variant="caption" color="secondary">
            {t(`risk.summary.${rating}`, { appCount: appsByRating[rating].length })}
          </AppText>
        ))}
      </View>
    </PressableCard>
  );
}

/** As tall as the loaded card, so that the tiles below do not move. */
function SummarySkeleton() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Card style={styles.content}>
        <View style={styles.titleRow}>
          <View style={[styles.segment, styles.skeleton, styles.skeletonTitle]} />
        </View>
        <View style={[styles.segment, styles.skeleton]} />
        <View style={styles.legend} />
      </Card>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  content: { gap: SPACING.sm, paddingVertical: SPACING.md },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TYPOGRAPHY.display.lineHeight,
  },
  title: { flex: 1, lineHeight: TYPOGRAPHY.display.lineHeight },
  figure: { color: palette.figure },
  bar: { flexDirection: 'row', gap: 3 },
  segment: { minWidth: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    minHeight: TYPOGRAPHY.caption.lineHeight,
  },
  skeleton: { backgroundColor: palette.outline },
  skeletonTitle: { width: '65%', height: 14 },
}));
