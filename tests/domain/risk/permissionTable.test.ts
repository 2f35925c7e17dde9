import { countAppsByPermission, sortPermissionNames } from '@/domain/permissions/permissionLists';
import { getAreaPermissions, PERMISSIONS } from '@/domain/permissions/permissionTable';
import { formatPermissionName } from '@/domain/permissions/permissionText';
import german from '@/locales/permissions/de.json';
import spanish from '@/locales/permissions/es.json';
import { createInstalledApp } from '@/tests/support/builders';
import { qualifyPermissions } from '@/tests/support/riskBuilders';
import { PERMISSION_AREAS, type PermissionArea } from '@/types/permission';

const AREAS_BY_EXPECTED_WEIGHT: PermissionArea[][] = [
  ['VIBRATE', 'INTERNET', 'WIFI', 'BILLING'],
  ['NFC', 'TRANSMIT_IR', 'BIOMETRICS', 'STORAGE', 'PHONE_STATE'],
  ['CALENDAR', 'BODY_SENSORS', 'CAMERA', 'MICROPHONE'],
  ['LOCATION', 'CONTACTS', 'SMS', 'CALL_LOG', 'PHONE_CALL'],
];
const permissionNames = PERMISSIONS.map(({ name }) => name);

describe('permission table', () => {
  it('lists each permission once', () => {
    expect(new Set(permissionNames).size).toBe(PERMISSIONS.length);
  });

  it.each(PERMISSION_AREAS)('gives every %s permission the weight of its area', (area) => {
    const expectedWeight = AREAS_BY_EXPECTED_WEIGHT.findIndex((areas) => areas.includes(area));

    const weights = new Set(getAreaPermissions(area).map(({ weight }) => weight));

    expect([...weights]).toEqual([expectedWeight]);
  });

  it('describes at least 60 permissions that have no area and no weight', () => {
    const unscoredPermissions = PERMISSIONS.filter(({ area }) => area === null);

    expect(unscoredPermissions.length).toBeGreaterThanOrEqual(60);
    expect(unscoredPermissions.filter(({ weight }) => weight !== 0)).toEqual([]);
  });

  it.each([
    ['English', Object.fromEntries(PERMISSIONS.map((info) => [info.name, info]))],
    ['Spanish', spanish],
    ['German', german],
  ])('has a title and a description in %s for every permission', (_language, texts) => {
    const describedNames = Object.entries(texts)
      .filter(([, { title, description }]) => title.trim() && description.trim())
      .map(([name]) => name);

    expect(describedNames.sort()).toEqual([...permissionNames].sort());
  });
});

describe('permission lists', () => {
  it('sorts by descending weight and puts unlisted permissions last', () => {
    const names = ['com.vendor.SYNC', ...qualifyPermissions('WAKE_LOCK', 'CAMERA', 'READ_SMS')];

    expect(sortPermissionNames(names)).toEqual([
      ...qualifyPermissions('READ_SMS', 'CAMERA', 'WAKE_LOCK'),
      'com.vendor.SYNC',
    ]);
  });

  it('counts apps for listed, unlisted and unrequested permissions', () => {
    const appCounts = countAppsByPermission([
      createInstalledApp({ requestedPermissions: ['android.permission.NFC', 'com.vendor.SYNC'] }),
      createInstalledApp({ requestedPermissions: ['android.permission.NFC'] }),
    ]);

    expect(Object.fromEntries(appCounts)).toMatchObject({
      'android.permission.NFC': 2,
      'com.vendor.SYNC': 1,
      'android.permission.CAMERA': 0,
    });
  });

  it.each([
    ['com.example.permission.READ_NOTES', 'Read notes'],
    ['SYNC', 'Sync'],
    ['com.example.', 'com.example.'],
  ])('formats the name %s as "%s"', (name, expectedTitle) => {
    expect(formatPermissionName(name)).toBe(expectedTitle);
  });
});
