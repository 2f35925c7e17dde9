import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Folder from 'lucide-react-native/icons/folder';
import Info from 'lucide-react-native/icons/info';
import Laptop from 'lucide-react-native/icons/laptop';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pointer from 'lucide-react-native/icons/pointer';
import Smartphone from 'lucide-react-native/icons/smartphone';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { IconComponent } from '@/components/IconDisc';
import type { Tone } from '@/config/theme';
import type en from '@/locales/en.json';

type GuideText = (typeof en)['howToUse'];

export interface GuideProcedure {
  id: keyof GuideText['sections'];
  steps: { id: keyof GuideText['steps']; icon: IconComponent }[];
  notes: { id: keyof GuideText['notes']; icon: IconComponent; tone: Tone }[];
}

export const BACKUP_PROCEDURE: GuideProcedure = {
  id: 'backup',
  steps: [
    { id: 'selectApps', icon: Pointer },
    { id: 'saveApps', icon: Archive },
    { id: 'findBackups', icon: Folder },
  ],
  notes: [
    { id: 'appOnly', icon: Info, tone: 'info' },
    { id: 'unlistedApps', icon: EyeOff, tone: 'info' },
  ],
};

export const RESTORE_PROCEDURE: GuideProcedure = {
  id: 'restore',
  steps: [
    { id: 'chooseBackup', icon: ArchiveRestore },
    { id: 'allowInstalls', icon: ToggleRight },
    { id: 'confirmInstall', icon: CircleCheck },
  ],
  notes: [],
};

export const NEW_DEVICE_PROCEDURE: GuideProcedure = {
  id: 'newDevice',
  steps: [
    { id: 'saveEverything', icon: Archive },
    { id: 'copyDirectory', icon: Laptop },
    { id: 'installSparekeep', icon: Smartphone },
    { id: 'restoreMissing', icon: ListChecks },
  ],
  notes: [{ id: 'factoryReset', icon: TriangleAlert, tone: 'warning' }],
};

export const UNINSTALL_PROCEDURE: GuideProcedure = {
  id: 'uninstall',
  steps: [
    { id: 'checkApps', icon: ListChecks },
    { id: 'chooseUninstall', icon: Trash },
    { id: 'confirmUninstall', icon: CircleCheck },
  ],
  notes: [{ id: 'dataLoss', icon: TriangleAlert, tone: 'warning' }],
};
