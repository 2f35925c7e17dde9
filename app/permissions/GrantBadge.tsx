import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import type { GrantState } from '@/types/permission';

const APPEARANCE = {
  GRANTED: { tone: 'info', icon: Check },
  DENIED: { tone: 'neutral' },
  UNKNOWN: { tone: 'warning', icon: CircleQuestionMark },
} as const;

export function GrantBadge({ state }: { state: GrantState }) {
  const { t } = useTranslation();
  return <Badge label={t(`permissions.grantState.${state}`)} {...APPEARANCE[state]} />;
}
