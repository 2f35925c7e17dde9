import Papa from 'papaparse';

import { createFakeDevice } from '@/dev/device/createFakeDevice';
import { decodeContent } from '@/dev/device/fileContent';
import { createCatalogApp } from '@/domain/apps/appCatalog';
import { createAppListCsv } from '@/domain/export/appListCsv';
import { createI18n } from '@/locales/createI18n';
import { CLOCK, NOTES } from '@/tests/support/backupChecks';
import { createInstalledApp } from '@/tests/support/builders';
import { startStores, startStoresOn } from '@/tests/support/startStores';
import type { InstalledApp } from '@/types/app';

import { getSharedFile } from './archiveFlows';

const { t } = createI18n('en');

function createCsv(overrides: Partial<InstalledApp>): string {
  return createAppListCsv([createCatalogApp(createInstalledApp(overrides), {})], t);
}

function parseRows(csv: string) {
  return Papa.parse<Record<string, string>>(csv, { header: true, newline: '\r\n' }).data;
}

describe('createAppListCsv', () => {
  it('writes a byte order mark, the header and one row per app', () => {
    const csv = createCsv({
      installedAt: new Date(2025, 2, 3, 23, 30).toISOString(),
      updatedAt: new Date(2026, 5, 18, 0, 30).toISOString(),
      requestedPermissions: ['android.permission.CAMERA', 'android.permission.INTERNET'],
    });
    expect(csv.split('\r\n')).toEqual([
      '\uFEFF"Name","Package","Version","Type","Size (bytes)","Installed","Updated","Risk","Permission areas"',
      '"Example","org.example.app","1.0","User",10000000,"2025-03-03","2026-06-18","Low","Internet, Camera"',
    ]);
  });

  it.each(['Notes, Lists', 'The "Best" App', 'Two\nlines', 'a;=1+1', '微信 مرحبا Заметки 🎧'])(
    'keeps the label %j in one cell',
    (label) => {
      expect(parseRows(createCsv({ label }))).toMatchObject([{ Name: label, Type: 'User' }]);
    },
  );

  it.each(['=', '+', '-', '@', '\t', '\r', '\n', '＝'])(
    'escapes a leading %j, also before a line break',
    (prefix) => {
      const [label, versionName] = [`${prefix}1+1\nnext`, `${prefix}SUM(A1)`];
      expect(parseRows(createCsv({ label, versionName }))).toMatchObject([
        { Name: `'${label}`, Version: `'${versionName}` },
      ]);
    },
  );

  it.each(['1.10', '007', '1e5'])('writes the version %s unchanged, as quoted text', (version) => {
    expect(createCsv({ versionName: version })).toContain(`,"${version}",`);
  });

  it('leaves placeholder dates empty', () => {
    const csv = createCsv({
      isSystem: true,
      installedAt: '1970-01-01T00:00:00.000Z',
      updatedAt: '2009-01-01T00:00:00.000Z',
    });
    expect(parseRows(csv)).toMatchObject([{ Type: 'System', Installed: '', Updated: '' }]);
  });

  it('gives an unknown risk to an app with unreadable permissions', () => {
    expect(parseRows(createCsv({ hasUnreadablePermissions: true }))).toMatchObject([
      { Risk: 'Unknown', 'Permission areas': '' },
    ]);
  });
});

describe('exportAppList', () => {
  it('shares user and system apps in one file, without storage access', async () => {
    const apps = [NOTES, { ...CLOCK, isSystem: true }];
    const { archiveActions, device } = await startStores({ apps, hasStorageAccess: false });
    await archiveActions.exportAppList(t);

    const { name, mimeType, content } = getSharedFile(device);
    expect(`${name} ${mimeType}`).toMatch(/^sparekeep-apps-\d{4}-\d\d-\d\d\.csv text\/csv$/);
    expect(parseRows(decodeContent(content)).map((row) => row.Name)).toEqual(['Clock', 'Notes']);
  });

  it('opens one share sheet for a double tap', async () => {
    const { archiveActions, device, notices } = await startStores({ apps: [NOTES] });
    await Promise.all([archiveActions.exportAppList(t), archiveActions.exportAppList(t)]);
    expect([device.sharedFiles.length, notices]).toEqual([1, []]);
  });

  it('reports a failed scan instead of sharing an empty list', async () => {
    const device = createFakeDevice({ apps: [NOTES] });
    device.faults.failCall({ name: 'listApps', isRepeating: true }, 'PACKAGE_QUERY_FAILED');
    const { archiveActions, notices } = await startStoresOn(device);
    await archiveActions.exportAppList(t);

    expect(notices).toEqual([{ kind: 'ERROR', errorCode: 'PACKAGE_QUERY_FAILED' }]);
    expect(device.sharedFiles).toEqual([]);
  });
});
