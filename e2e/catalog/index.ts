import { APP_ENTRIES } from './apps';
import { ARCHIVE_ENTRIES } from './archive';
import { BACKUP_ENTRIES } from './backups';
import { HOME_ENTRIES } from './home';
import { JOB_ENTRIES } from './jobs';
import { PERMISSION_ENTRIES } from './permissions';
import { RESTORE_ENTRIES } from './restore';
import { SETTINGS_ENTRIES } from './settings';
import { UNINSTALLER_ENTRIES } from './uninstaller';

export const CATALOG = [
  ...HOME_ENTRIES,
  ...APP_ENTRIES,
  ...PERMISSION_ENTRIES,
  ...UNINSTALLER_ENTRIES,
  ...BACKUP_ENTRIES,
  ...JOB_ENTRIES,
  ...RESTORE_ENTRIES,
  ...ARCHIVE_ENTRIES,
  ...SETTINGS_ENTRIES,
];
