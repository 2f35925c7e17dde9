import type { PackageGateway } from '@/types/gateway';

import { accessGateway } from './accessGateway';
import { archiveGateway } from './archiveGateway';
import { backupFileGateway } from './backupFileGateway';
import { installerGateway } from './installerGateway';
import { packageQueryGateway } from './packageQueryGateway';

export const packageGateway: PackageGateway = {
  ...packageQueryGateway,
  ...backupFileGateway,
  ...installerGateway,
  ...accessGateway,
  ...archiveGateway,
};
