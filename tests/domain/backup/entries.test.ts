import { getAppsWithoutCurrentBackup } from '@/domain/backup/currentBackups';
import { getBackupActions } from '@/domain/backup/entries';
import type { BackupRecord } from '@/types/backup';

import { createBackupRecord, createEntries } from '../../support/backupBuilders';
import { createInstalledApp } from '../../support/builders';

const INSTALLED_APP = createInstalledApp({ versionCode: 5 });

describe('createBackupEntries', () => {
  it('sorts apps by label, and keeps the versions of a renamed app together', () => {
    const entries = createEntries([
      { stem: 'zebra', packageName: 'org.zebra', label: 'Zebra' },
      { stem: 'old', label: 'Zulu', versionCode: 1 },
      { stem: 'eclair', packageName: 'org.eclair', label: 'éclair' },
      { stem: 'new', label: 'Alpha', versionCode: 2 },
    ]);

    expect(entries.map((entry) => entry.stem)).toEqual(['new', 'old', 'eclair', 'zebra']);
  });

  it('calls a backup outdated although a newer one exists that is not complete', () => {
    const entries = createEntries([{ versionCode: 4 }, { versionCode: 5, isBaseOnly: true }], {
      apps: [INSTALLED_APP],
    });

    expect(entries.map((entry) => entry.state)).toEqual(['BASE_ONLY', 'OUTDATED']);
  });
});

describe('getBackupActions', () => {
  it.each<[string, Partial<BackupRecord>, string[]]>([
    ['a current backup', {}, ['canReinstall', 'canVerify', 'canShare']],
    [
      'an outdated backup',
      { versionCode: 4 },
      ['canReinstall', 'canRollBack', 'canSaveAgain', 'canVerify', 'canShare'],
    ],
    [
      'an older base-only backup',
      { versionCode: 4, isBaseOnly: true },
      ['canReinstall', 'canSaveAgain', 'canVerify', 'canShare'],
    ],
    ['an unchecked backup', { hasManifest: false }, ['canReinstall', 'canSaveAgain', 'canShare']],
    [
      'a damaged backup',
      { status: 'FAILED', error: 'BACKUP_DAMAGED' },
      ['canSaveAgain', 'canVerify'],
    ],
    [
      'an unreadable APK',
      { packageName: '', hasManifest: false, status: 'FAILED', error: 'APK_UNREADABLE' },
      [],
    ],
  ])('allows the actions that work for %s', (_description, changes, expectedActions) => {
    const allowedActions = createEntries([{ versionCode: 5, ...changes }], {
      apps: [INSTALLED_APP],
    })
      .flatMap((entry) => Object.entries(getBackupActions(entry, 'app.sparekeep')))
      .flatMap(([action, isAllowed]) => (isAllowed ? [action] : []));

    expect(allowedActions).toEqual(expectedActions);
  });
});

describe('getAppsWithoutCurrentBackup', () => {
  it.each<[string, Partial<BackupRecord>]>([
    ['of another version', { versionCode: 6 }],
    ['without its splits', { isBaseOnly: true }],
    ['without a manifest', { hasManifest: false }],
    ['of another build or set of splits', { fileSizeBytes: 1 }],
  ])('does not count a backup %s', (_description, changes) => {
    const record = createBackupRecord({ versionCode: 5, ...changes });

    expect(getAppsWithoutCurrentBackup([INSTALLED_APP], [record])).toEqual([INSTALLED_APP]);
  });
});
