import {
  getMissingAppsChecklist,
  getOlderVersionsChecklist,
  isPreselected,
} from '@/domain/backup/checklists';
import type { BackupRecord, ChecklistEntry } from '@/types/backup';

import { createEntries } from '../../support/backupBuilders';
import { createInstalledApp } from '../../support/builders';

const DAMAGED = { status: 'FAILED', error: 'BACKUP_DAMAGED' } as const;

function getSelectionByVersion(checklist: ChecklistEntry[]) {
  return Object.fromEntries(
    checklist.map((entry) => [entry.backup.versionCode, isPreselected(entry)]),
  );
}

describe('getMissingAppsChecklist', () => {
  it('offers the newest backup of each app that is not installed', () => {
    const entries = createEntries(
      [{ versionCode: 1 }, { versionCode: 2 }, { packageName: 'org.installed', versionCode: 3 }],
      { apps: [createInstalledApp({ packageName: 'org.installed' })] },
    );

    expect(getSelectionByVersion(getMissingAppsChecklist(entries, []))).toEqual({ 2: true });
  });

  it('prefers a restorable backup to a newer damaged or base-only one', () => {
    const entries = createEntries([
      { versionCode: 1 },
      { versionCode: 2, isBaseOnly: true },
      { versionCode: 3, ...DAMAGED },
    ]);

    expect(getSelectionByVersion(getMissingAppsChecklist(entries, []))).toEqual({ 1: true });
  });

  it('prefers a compatible backup to a newer one that needs a newer Android', () => {
    const entries = createEntries([{ versionCode: 1 }, { versionCode: 2, minSdkVersion: 36 }]);

    expect(getSelectionByVersion(getMissingAppsChecklist(entries, []))).toEqual({ 1: true });
  });

  it('does not preselect system apps or apps that were uninstalled here', () => {
    const entries = createEntries([
      { packageName: 'org.system', versionCode: 1, sourceWasSystem: true },
      { packageName: 'org.removed', versionCode: 2 },
    ]);

    expect(getSelectionByVersion(getMissingAppsChecklist(entries, ['org.removed']))).toEqual({
      1: false,
      2: false,
    });
  });
});

describe('getOlderVersionsChecklist', () => {
  const threeVersions = [{ versionCode: 1 }, { versionCode: 2 }, { versionCode: 3 }];

  it('preselects every version but the newest', () => {
    const checklist = getOlderVersionsChecklist(createEntries(threeVersions));

    expect(getSelectionByVersion(checklist)).toEqual({ 1: true, 2: true });
  });

  it('does not preselect a pinned backup or that of the installed version', () => {
    const entries = createEntries(threeVersions, {
      apps: [createInstalledApp({ versionCode: 2 })],
      pinnedStems: ['org.example.app_1'],
    });

    expect(getSelectionByVersion(getOlderVersionsChecklist(entries))).toEqual({
      1: false,
      2: false,
    });
  });

  it.each<[string, Partial<BackupRecord>]>([
    ['imported', { isImported: true }],
    ['too old for this Android', { targetSdkVersion: 22 }],
  ])('does not preselect the only backup of the installed version when it is %s', (_, changes) => {
    const entries = createEntries([{ versionCode: 1, ...changes }, { versionCode: 2 }], {
      apps: [createInstalledApp({ versionCode: 1 })],
    });

    expect(getOlderVersionsChecklist(entries)).toMatchObject([
      { exclusionReason: 'INSTALLED_VERSION' },
    ]);
  });

  it.each<[string, Partial<BackupRecord>]>([
    ['damaged', DAMAGED],
    ['base-only', { isBaseOnly: true }],
    ['unchecked', { hasManifest: false, verifiedAt: null }],
    ['unverified', { verifiedAt: null }],
    ['for another CPU', { nativeAbis: ['x86'] }],
    ['imported', { isImported: true }],
    ['from another signer', { signerDigests: ['other'] }],
  ])('retains the next backup when the newest is %s', (_description, newestChanges) => {
    const entries = createEntries([
      { versionCode: 1 },
      { versionCode: 2 },
      { versionCode: 3, ...newestChanges },
    ]);

    expect(getSelectionByVersion(getOlderVersionsChecklist(entries))).toEqual({
      1: true,
      2: false,
    });
  });

  it('does not treat unreadable APKs as versions of one app', () => {
    const entries = createEntries([
      { packageName: '', stem: 'first' },
      { packageName: '', stem: 'second' },
    ]);

    expect(getOlderVersionsChecklist(entries)).toEqual([]);
  });
});
