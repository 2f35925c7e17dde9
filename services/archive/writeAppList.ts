import type { TFunction } from 'i18next';

import { getSharePath } from '@/domain/archive/temporaryPaths';
import { createAppListCsv, createAppListFileName } from '@/domain/export/appListCsv';
import type { ShareableFile } from '@/types/archive';

import type { JobContext } from '../jobContext';

export async function writeAppList(context: JobContext, t: TFunction): Promise<ShareableFile> {
  const { apps } = await context.loadCatalog();
  const fileName = createAppListFileName(new Date());
  const path = getSharePath(context.deviceInfo.cacheDirectory, context.createUuid(), fileName);
  await context.packageGateway.writeTextFile(path, createAppListCsv(apps, t));
  return { path, mimeType: 'text/csv' };
}
