import { useTranslation } from 'react-i18next';

import type { RiskAssessment } from '@/types/permission';

import { Badge } from '../Badge';
import { getRiskRating, RISK_APPEARANCE } from './riskAppearance';

export function RiskBadge({ risk }: { risk: RiskAssessment | null }) {
  const { t } = useTranslation();
  const rating = getRiskRating(risk);
  return <Badge label={t(`risk.badge.${rating}`)} {...RISK_APPEARANCE[rating]} />;
}
