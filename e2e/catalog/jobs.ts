import type { CatalogEntry } from './catalogEntry';
import { CHAT, COOKBOOK, createProblemBackups, createTypicalBackups, TORCH } from './deviceStates';
import { openAppDetails, pressMenuAction, selectUserApps } from './steps';
import type { AppDriver } from '../support/appDriver';

const SECOND_COPY = { name: 'copyBaseApk', occurrence: 2, phase: 'DURING' } as const;

async function saveThreeApps(app: AppDriver): Promise<void> {
  await selectUserApps(app, [CHAT, TORCH, COOKBOOK]);
  await app.pressText('common.save');
}

export const JOB_ENTRIES: CatalogEntry[] = [
  {
    name: 'job-running',
    async runSteps(app) {
      await app.holdCall(SECOND_COPY);
      await saveThreeApps(app);
      await app.waitForText('job.withApkCount_other');
    },
  },
  {
    name: 'job-stopping',
    async runSteps(app) {
      await app.holdCall(SECOND_COPY);
      await saveThreeApps(app);
      await app.waitForText('job.withApkCount_other');
      await app.pressText('common.cancel');
      await app.waitForText('job.stopping');
    },
  },
  {
    name: 'job-cancelled',
    async runSteps(app) {
      const hold = await app.device.evaluateHandle(
        ({ faults }, point) => faults.holdCall(point),
        SECOND_COPY,
      );
      await saveThreeApps(app);
      await app.waitForText('job.withApkCount_other');
      await app.pressText('common.cancel');
      await hold.evaluate(({ release }) => release());
      await app.waitForText('job.ended.CANCELLED');
    },
  },
  {
    name: 'job-succeeded',
    async runSteps(app) {
      await saveThreeApps(app);
      await app.waitForText('common.done');
    },
  },
  {
    name: 'job-failed',
    async runSteps(app) {
      await app.failCall(SECOND_COPY, 'COPY_MISMATCH');
      await saveThreeApps(app);
      await app.waitForText('job.actions.retryFailed');
    },
  },
  {
    name: 'job-skipped',
    prepareDevice: createTypicalBackups,
    async runSteps(app) {
      await saveThreeApps(app);
      await app.waitForText('prompt.backupExists.title');
      await app.pressText('prompt.backupExists.applyToAll');
      await app.pressText('prompt.backupExists.skip');
      await app.waitForText('common.done');
    },
  },
  {
    name: 'job-verify-summary',
    prepareDevice: createProblemBackups,
    async runSteps(app) {
      await pressMenuAction(app, 'backups.actions.verifyAll');
      await app.waitForText('common.done');
    },
  },
  {
    name: 'job-interrupted-dialog',
    async runSteps(app) {
      await app.holdCall(SECOND_COPY);
      await saveThreeApps(app);
      await app.waitForText('job.withApkCount_other');
      await app.restartApp();
      await app.waitForText('prompt.interrupted.title');
    },
  },
  {
    name: 'job-backup-exists-dialog',
    prepareDevice: createTypicalBackups,
    async runSteps(app) {
      await saveThreeApps(app);
      await app.waitForText('prompt.backupExists.title');
    },
  },
  {
    name: 'job-storage-access-dialog',
    config: { hasStorageAccess: false },
    async runSteps(app) {
      await saveThreeApps(app);
      await app.waitForText('prompt.storageAccess.title');
    },
  },
  {
    name: 'job-batch-limit-dialog',
    config: { scenario: '600-apps' },
    async runSteps(app) {
      await pressMenuAction(app, 'backups.actions.backUpAll');
      await app.waitForText('prompt.batchLimit.title');
    },
  },
  {
    name: 'notice-success',
    async runSteps(app) {
      await saveThreeApps(app);
      await app.pressText('common.done');
      await app.waitForTestId('notice');
    },
  },
  {
    name: 'notice-insufficient-space',
    config: { freeSpaceBytes: 50_000_000 },
    async runSteps(app) {
      await saveThreeApps(app);
      await app.waitForText('notices.insufficientSpace');
    },
  },
  {
    name: 'notice-error',
    async runSteps(app) {
      await app.failCall({ name: 'launchApp' }, 'UNKNOWN');
      await openAppDetails(app, TORCH);
      await app.pressText('apps.actions.launch');
      await app.waitForText('errors.UNKNOWN');
    },
  },
];
