import { nativeModule } from '@/modules/package-gateway';
import type { ArchiveGateway } from '@/types/gateway';

import { mapErrors } from '../nativeErrors';
import { runWithProgress } from './progress';

export const archiveGateway: ArchiveGateway = {
  listZipEntries: mapErrors((path, maxEntryCount) =>
    nativeModule.listZipEntries(path, maxEntryCount),
  ),
  readZipText: mapErrors((path, entryName, maxBytes) =>
    nativeModule.readZipText(path, entryName, maxBytes),
  ),
  extractZipEntry: mapErrors((path, entryName, destinationPath, maxBytes, onProgress) =>
    runWithProgress(onProgress, (operationId) =>
      nativeModule.extractZipEntry(path, entryName, destinationPath, maxBytes, operationId),
    ),
  ),
  writeZip: mapErrors((destinationPath, entries, onProgress) =>
    runWithProgress(onProgress, (operationId) =>
      nativeModule.writeZip(destinationPath, entries, operationId),
    ),
  ),
};
