import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import FileX from 'lucide-react-native/icons/file-x';
import Layers from 'lucide-react-native/icons/layers';
import PackageOpen from 'lucide-react-native/icons/package-open';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import type { IconComponent } from '@/components/IconDisc';
import type { Tone } from '@/config/theme';
import type { BackupState } from '@/types/backup';

export const STATE_APPEARANCE: Record<BackupState, { icon: IconComponent; tone: Tone }> = {
  SAVED: { icon: Check, tone: 'success' },
  OUTDATED: { icon: Clock, tone: 'warning' },
  OLDER_VERSION: { icon: Layers, tone: 'neutral' },
  NOT_INSTALLED: { icon: PackageOpen, tone: 'info' },
  BASE_ONLY: { icon: TriangleAlert, tone: 'warning' },
  INCOMPATIBLE: { icon: Ban, tone: 'error' },
  UNCHECKED: { icon: CircleQuestionMark, tone: 'neutral' },
  DAMAGED: { icon: CircleX, tone: 'error' },
  UNREADABLE: { icon: FileX, tone: 'error' },
};

export function BackupStateBadge({ state }: { state: BackupState }) {
  const { t } = useTranslation();
  return <Badge {...STATE_APPEARANCE[state]} label={t(`backups.state.${state}`)} />;
}
