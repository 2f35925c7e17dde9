import { createBackupListing, findLeftovers } from '@/domain/backup/listing';
import { getStemKey } from '@/domain/backup/paths';
import type { BackupIndex } from '@/services/jobContext';
import type { BackupRecord } from '@/types/backup';

import type { BackupPersistence } from './backupPersistence';
import type { BackupStoreState } from './backupStore';

/** The records by stem and by package name. */
function createRecordTable(records: BackupRecord[]) {
  const recordsByStemKey = new Map<string, BackupRecord>();
  const stemKeysByPackageName = new Map<string, Set<string>>();

  function findRecord(stem: string): BackupRecord | undefined {
    return recordsByStemKey.get(getStemKey(stem));
  }

  function removeRecord(stem: string) {
    const record = findRecord(stem);
    if (record) stemKeysByPackageName.get(record.packageName)?.delete(getStemKey(stem));
    recordsByStemKey.delete(getStemKey(stem));
  }

  function putRecord(record: BackupRecord) {
    const stemKey = getStemKey(record.stem);
    removeRecord(record.stem);
    recordsByStemKey.set(stemKey, record);
    const stemKeys = stemKeysByPackageName.get(record.packageName) ?? new Set();
    stemKeysByPackageName.set(record.packageName, stemKeys.add(stemKey));
  }

  records.forEach(putRecord);
  return {
    findRecord,
    putRecord,
    removeRecord,
    getRecords: () => [...recordsByStemKey.values()],
    getPackageRecords: (packageName: string) =>
      [...(stemKeysByPackageName.get(packageName) ?? [])].flatMap((key) => findRecord(key) ?? []),
  };
}

/**
 * Holds the working copy of the records. Publishing sorts and stores all of them, so a job's
 * successes wait for its next sync.
 */
export function createBackupIndex(
  { recordStore, setChoice }: BackupPersistence,
  setSyncState: (state: Partial<BackupStoreState>) => void,
): BackupIndex {
  let table = createRecordTable(recordStore.getState().records);
  let listing = createBackupListing([]);

  function publishRecords() {
    const records = table.getRecords();
    const publishedRecords = recordStore.getState().records;
    const isUnchanged =
      publishedRecords.length === records.length &&
      publishedRecords.every((record) => table.findRecord(record.stem) === record);
    if (!isUnchanged) recordStore.setState({ records });
  }

  return {
    getRecords: () => table.getRecords(),
    getPackageRecords: (packageName) => table.getPackageRecords(packageName),
    findRecord: (stem) => table.findRecord(stem),
    getListing: () => listing,
    putRecord(record) {
      // Sync cannot find a fault again that keeps the files' sizes and modification times.
      const isNewFault =
        record.status === 'FAILED' && table.findRecord(record.stem)?.error !== record.error;
      table.putRecord(record);
      if (isNewFault) publishRecords();
    },
    removeRecord(stem) {
      table.removeRecord(stem);
      setChoice('pinnedStemKeys', getStemKey(stem), false);
    },
    completeSync(records, newListing) {
      table = createRecordTable(records);
      listing = newListing;
      publishRecords();
      const leftovers = findLeftovers(listing).filter(({ stem }) => !table.findRecord(stem));
      setSyncState({ syncStatus: 'READY', errorCode: null, leftovers });
    },
    failSync(errorCode) {
      publishRecords();
      setSyncState({ syncStatus: errorCode === 'STORAGE_DENIED' ? 'DENIED' : 'FAILED', errorCode });
    },
  };
}
