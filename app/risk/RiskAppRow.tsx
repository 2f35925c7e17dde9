import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { AppLinkRow } from '@/components/list/AppLinkRow';
import { RISK_APPEARANCE } from '@/components/risk/riskAppearance';
import { SpecialAccessBadge } from '@/components/risk/SpecialAccessBadge';
import type { CatalogApp } from '@/types/app';
import type { RiskAssessment } from '@/types/permission';

const MAX_NAMED_AREA_COUNT = 3;

export function RiskAppRow({ app }: { app: CatalogApp }) {
  const reason = useShortReason(app.risk);
  return (
    <AppLinkRow
      app={app}
      details={[reason]}
      tags={<SpecialAccessBadge app={app} />}
      badge={app.risk && <ScoreBadge risk={app.risk} />}
    />
  );
}

function ScoreBadge({ risk: { score, level } }: { risk: RiskAssessment }) {
  const { t } = useTranslation();
  return (
    <View role="img" aria-label={t('risk.score', { score })}>
      <Badge label={String(score)} {...RISK_APPEARANCE[level]} />
    </View>
  );
}

function useShortReason(risk: RiskAssessment | null): string {
  const { t } = useTranslation();
  if (risk === null) return t('risk.reason.unknownShort');
  if (risk.areaScores.length === 0) return t('risk.reason.noneShort');
  if (risk.levelRaisedBy) return t(`risk.reason.raisedBy.${risk.levelRaisedBy}`);
  const areas = risk.areaScores
    .slice(0, MAX_NAMED_AREA_COUNT)
    .map(({ area }, index) => t(index === 0 ? `areas.title.${area}` : `areas.inSentence.${area}`))
    .join(', ');
  return risk.areaScores.length > MAX_NAMED_AREA_COUNT ? `${areas}…` : areas;
}
