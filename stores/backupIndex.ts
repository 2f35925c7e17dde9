import { createBackupListing, findLeftovers } from '@/domain/backup/listing';
import { getStemKey } from '@/domain/backup/paths';
import type { BackupIndex } from '@/services/jobContext';
import type { BackupRecord } from '@/types/backup';

import type { BackupPersistence } from './backupPersistence';
import type { BackupStoreState } from './backupStore';

function mapByStemKey(records: BackupRecord[]): Map<string, BackupRecord> {
  return new Map(records.map((record) => [getStemKey(record.stem), record]));
}

/**
 * Holds the working copy of the records. Publishing sorts and stores all of them, so a job's
 * successes are published per batch, which keeps long jobs linear.
 */
export function createBackupIndex(
  { recordStore, setChoice }: BackupPersistence,
  setSyncState: (state: Partial<BackupStoreState>) => void,
): BackupIndex {
  let recordsByStemKey = mapByStemKey(recordStore.getState().records);
  let listing = createBackupListing([]);

  function publishRecords() {
    const publishedRecords = recordStore.getState().records;
    const isUnchanged =
      publishedRecords.length === recordsByStemKey.size &&
      publishedRecords.every((record) => recordsByStemKey.get(getStemKey(record.stem)) === record);
    if (!isUnchanged) recordStore.setState({ records: [...recordsByStemKey.values()] });
  }

  return {
    getRecords: () => [...recordsByStemKey.values()],
    findRecord: (stem) => recordsByStemKey.get(getStemKey(stem)),
    getListing: () => listing,
    putRecord(record) {
      recordsByStemKey.set(getStemKey(record.stem), record);
      if (record.status !== 'SAVED') publishRecords();
    },
    removeRecord(stem) {
      recordsByStemKey.delete(getStemKey(stem));
      setChoice('pinnedStemKeys', getStemKey(stem), false);
    },
    completeSync(records, newListing) {
      recordsByStemKey = mapByStemKey(records);
      listing = newListing;
      publishRecords();
      const leftovers = findLeftovers(listing).filter(
        (leftover) => !recordsByStemKey.has(getStemKey(leftover.stem)),
      );
      setSyncState({ syncStatus: 'READY', errorCode: null, leftovers });
    },
    failSync(errorCode) {
      publishRecords();
      setSyncState({ syncStatus: errorCode === 'STORAGE_DENIED' ? 'DENIED' : 'FAILED', errorCode });
    },
  };
}
