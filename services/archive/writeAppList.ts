import type { TFunction } from 'i18next';

import { getSharePath } from '@/domain/archive/temporaryPaths';
import { createAppListCsv, createAppListFileName } from '@/domain/export/appListCsv';
import type { CatalogApp } from '@/types/app';
import type { ShareableFile } from '@/types/archive';

import type { StorageContext } from '../jobContext';

export async function writeAppList(
  { packageGateway, deviceInfo, createUuid }: Omit<StorageContext, 'backupIndex'>,
  apps: CatalogApp[],
  t: TFunction,
): Promise<ShareableFile> {
  const fileName = createAppListFileName(new Date());
  const path = getSharePath(deviceInfo.cacheDirectory, createUuid(), fileName);
  await packageGateway.writeTextFile(path, createAppListCsv(apps, t));
  return { path, mimeType: 'text/csv' };
}
