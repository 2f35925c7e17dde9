import Accessibility from 'lucide-react-native/icons/accessibility';
import Bell from 'lucide-react-native/icons/bell';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Download from 'lucide-react-native/icons/download';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Layers from 'lucide-react-native/icons/layers';
import ShieldUser from 'lucide-react-native/icons/shield-user';

import type { SpecialAccessKind } from '@/types/permission';

import type { IconComponent } from '../IconDisc';

export const SPECIAL_ACCESS_ICONS: Record<SpecialAccessKind, IconComponent> = {
  ACCESSIBILITY: Accessibility,
  DEVICE_ADMIN: ShieldUser,
  NOTIFICATION_LISTENER: Bell,
  KEYBOARD: Keyboard,
  OVERLAY: Layers,
  ALL_FILES: FolderOpen,
  INSTALL_APPS: Download,
  USAGE: ChartColumn,
};
