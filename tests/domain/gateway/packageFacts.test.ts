import {
  FLAG_PERMISSION_GRANTED,
  FLAG_SYSTEM,
  FLAG_UPDATED_SYSTEM_APP,
  toApkInfo,
  toAppUsage,
  toInstalledApp,
} from '@/domain/gateway/packageFacts';

import { createApkFacts, createPackageFacts } from '../../support/nativeFactBuilders';

describe('toInstalledApp', () => {
  it.each([null, '', ' '])('uses the package name and version code for %p', (text) => {
    const facts = { label: text, versionName: text };
    const expected = { label: 'org.example.app', versionName: '42' };
    expect(toInstalledApp(createPackageFacts(facts))).toMatchObject(expected);
    expect(toApkInfo(createApkFacts(facts))).toMatchObject(expected);
  });

  it('uses empty lists for null permissions and splits', () => {
    expect(toInstalledApp(createPackageFacts())).toMatchObject({
      requestedPermissions: [],
      grantedPermissions: [],
      splitApkCount: 0,
      sizeBytes: 1_000,
    });
  });

  it('counts split APKs in the size', () => {
    const app = toInstalledApp(createPackageFacts({ splitApkSizesBytes: [20, 2 ** 32] }));
    expect(app).toMatchObject({ splitApkCount: 2, sizeBytes: 1_020 + 2 ** 32 });
  });

  it('lists a repeated permission once and tests only the granted bit', () => {
    const implicitFlag = 4;
    const facts = createPackageFacts({
      requestedPermissions: ['A', 'B', 'B', 'B'],
      requestedPermissionFlags: [implicitFlag, 0, FLAG_PERMISSION_GRANTED | implicitFlag, 3],
    });
    expect(toInstalledApp(facts)).toMatchObject({
      requestedPermissions: ['A', 'B'],
      grantedPermissions: ['B'],
    });
  });

  it.each([
    [4, false, false],
    [FLAG_SYSTEM | 4, true, false],
    [FLAG_UPDATED_SYSTEM_APP, true, true],
  ])('reads flags %d as system %p and updated %p', (applicationFlags, isSystem, isUpdated) => {
    expect(toInstalledApp(createPackageFacts({ applicationFlags }))).toMatchObject({
      isSystem,
      isUpdatedSystemApp: isUpdated,
    });
  });
});

describe('toAppUsage', () => {
  it.each([
    [null, null],
    [0, null],
    [5_000, null],
    [Date.UTC(2026, 0, 2), '2026-01-02T00:00:00.000Z'],
  ])('reads a last use of %p as %p', (lastUsedAtMs, expected) => {
    const usage = toAppUsage({ packageName: 'org.example.app', lastUsedAtMs, dataBytes: null });
    expect(usage.lastUsedAt).toBe(expected);
  });
});
