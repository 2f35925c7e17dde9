import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/config/theme';
import { useFormatters } from '@/providers/LanguageProvider';
import { usePalette } from '@/providers/useAppTheme';
import type { RiskAssessment } from '@/types/permission';

import { AppText } from '../AppText';
import { getRiskRating, RISK_APPEARANCE } from './riskAppearance';

export function RiskCard({ risk }: { risk: RiskAssessment | null }) {
  const { t } = useTranslation();
  const reason = useRiskReason(risk);
  const rating = getRiskRating(risk);
  const { icon: Icon, tone } = RISK_APPEARANCE[rating];
  const { foreground, background } = usePalette().tones[tone];
  return (
    <View accessible testID="risk-card" style={[styles.card, { backgroundColor: background }]}>
      <View style={styles.titleRow}>
        <Icon size={22} color={foreground} />
        <AppText variant="rowTitle" color={tone} style={styles.title}>
          {t(`risk.level.${rating}`)}
        </AppText>
        {risk && (
          <AppText variant="label" color={tone}>
            {t('risk.score', { score: risk.score })}
          </AppText>
        )}
      </View>
      <AppText color={tone}>{reason}</AppText>
    </View>
  );
}

function useRiskReason(risk: RiskAssessment | null): string {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  if (risk === null) return t('risk.reason.unknown');
  if (risk.areaScores.length === 0) return t('risk.reason.none');
  const areas = risk.areaScores.map(({ area, points }) =>
    t('risk.reason.areaPoints', { area: t(`areas.inSentence.${area}`), points }),
  );
  const reason = t('risk.reason.areas', { areas: formatList(areas) });
  if (risk.levelRaisedBy === null) return reason;
  return [reason, t(`risk.reason.raisedBy.${risk.levelRaisedBy}`)].join(' ');
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, gap: SPACING.sm, borderRadius: RADIUS.card },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
