import Shield from 'lucide-react-native/icons/shield';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldHalf from 'lucide-react-native/icons/shield-half';
import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';

import type { Tone } from '@/config/theme';
import type { RiskAssessment, RiskLevel } from '@/types/permission';

import type { IconComponent } from '../IconDisc';

export type RiskRating = RiskLevel | 'UNKNOWN';

export const RISK_APPEARANCE: Record<RiskRating, { icon: IconComponent; tone: Tone }> = {
  NONE: { icon: ShieldCheck, tone: 'success' },
  LOW: { icon: Shield, tone: 'info' },
  MEDIUM: { icon: ShieldHalf, tone: 'warning' },
  HIGH: { icon: ShieldAlert, tone: 'error' },
  UNKNOWN: { icon: ShieldQuestionMark, tone: 'neutral' },
};

export function getRiskRating(risk: RiskAssessment | null): RiskRating {
  return risk?.level ?? 'UNKNOWN';
}
