import { createApps, getPackageNames } from '../support/backupChecks';
import { startStores, startStoresWithBackups, type StartedStores } from '../support/startStores';

/** The record count of each later change, every one of which sorts and stores all records. */
function trackRecordCounts({ backupStore }: StartedStores): number[] {
  const recordCounts: number[] = [];
  backupStore.subscribe(({ entries }, previous) => {
    if (entries !== previous.entries) recordCounts.push(entries.length);
  });
  return recordCounts;
}

describe('a long job', () => {
  it('stores the records at doubling intervals', async () => {
    const apps = createApps(450);
    const app = await startStores({ apps });
    const recordCounts = trackRecordCounts(app);
    await app.backUpApps(getPackageNames(apps));

    expect(recordCounts).toEqual([100, 200, 400, 450]);
  });

  it('does not store the records for each overwritten backup', async () => {
    const apps = createApps(20);
    const app = await startStoresWithBackups({ apps });
    const recordCounts = trackRecordCounts(app);
    await app.backUpApps(getPackageNames(apps));

    expect(recordCounts).toEqual([20]);
  });
});
