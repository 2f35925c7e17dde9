import { OWN_PACKAGE_NAME } from '@/dev/device/fakeApp';
import {
  compareWithSnapshot,
  MAX_ABSENT_APP_COUNT,
  type PermissionSnapshot,
} from '@/domain/risk/permissionSnapshot';
import { createAssessedApp, qualifyPermissions } from '@/tests/support/riskBuilders';
import type { CatalogApp } from '@/types/app';
import type { GrantState, PermissionChangeDetail } from '@/types/permission';

type Scan = CatalogApp[] | { limitedApps: CatalogApp[] };

function runScans(...scans: Scan[]) {
  let snapshot: PermissionSnapshot = { isComplete: false, apps: [] };
  const details: PermissionChangeDetail[] = [];
  for (const scan of scans) {
    const result = compareWithSnapshot(snapshot, {
      userApps: Array.isArray(scan) ? scan : scan.limitedApps,
      isVisibilityLimited: !Array.isArray(scan),
      scannedAt: '2027-01-10T12:00:00.000Z',
      ownPackageName: OWN_PACKAGE_NAME,
    });
    snapshot = result.snapshot;
    details.push(...result.changes.map(({ detail }) => detail));
  }
  return { snapshot, details };
}

function createAppRequesting(...shortNames: string[]) {
  return createAssessedApp({ requestedPermissions: qualifyPermissions(...shortNames) });
}

function createOverlayApp(state: GrantState) {
  return createAssessedApp({}, { OVERLAY: state });
}

const highRiskApp = createAppRequesting('READ_SMS', 'SEND_SMS', 'READ_CONTACTS');
const restoredFacts = {
  installerPackageName: OWN_PACKAGE_NAME,
  installedAt: '2027-01-09T12:00:00.000Z',
};
const restoredApp = { ...highRiskApp, ...restoredFacts };
const unreadableApp = createAssessedApp({ hasUnreadablePermissions: true });
const overlayGained = { kind: 'SPECIAL_ACCESS_GAINED', gainedKinds: ['OVERLAY'] };

describe('compareWithSnapshot', () => {
  it('reports an added permission once, with its area and both levels', () => {
    const updatedApp = createAppRequesting('CAMERA', 'READ_SMS');

    expect(runScans([createAppRequesting('CAMERA')], [updatedApp], [updatedApp]).details).toEqual([
      {
        kind: 'PERMISSIONS_ADDED',
        addedPermissions: qualifyPermissions('READ_SMS'),
        addedAreas: ['SMS'],
        previousLevel: 'LOW',
        level: 'MEDIUM',
      },
    ]);
  });

  it('reports no added area for a second permission of the same area', () => {
    const { details } = runScans(
      [createAppRequesting('READ_SMS')],
      [createAppRequesting('READ_SMS', 'SEND_SMS')],
    );

    expect(details).toMatchObject([{ kind: 'PERMISSIONS_ADDED', addedAreas: [] }]);
  });

  it('reports a new high-risk app', () => {
    expect(runScans([], [highRiskApp]).details).toEqual([{ kind: 'HIGH_RISK_APP_INSTALLED' }]);
  });

  it('reports a reinstalled high-risk app as new', () => {
    const reinstalledApp = { ...highRiskApp, installedAt: '2027-01-09T12:00:00.000Z' };

    expect(runScans([highRiskApp], [], [reinstalledApp]).details).toEqual([
      { kind: 'HIGH_RISK_APP_INSTALLED' },
    ]);
  });

  it('reports the permissions that a restored app adds to its earlier installation', () => {
    const { details } = runScans([createAppRequesting('READ_SMS', 'SEND_SMS')], [], [restoredApp]);

    expect(details).toMatchObject([{ kind: 'PERMISSIONS_ADDED', addedAreas: ['CONTACTS'] }]);
  });

  it.each<[string, Scan[]]>([
    ['an installed app', [[createOverlayApp('DENIED')], [createOverlayApp('GRANTED')]]],
    ['a restored app', [[], [{ ...createOverlayApp('GRANTED'), ...restoredFacts }]]],
    ['a new app', [[], [createOverlayApp('GRANTED')]]],
    [
      'an app whose state was unknown in between',
      [[createOverlayApp('DENIED')], [createOverlayApp('UNKNOWN')], [createOverlayApp('GRANTED')]],
    ],
  ])('reports special access gained by %s', (_subject, scans) => {
    expect(runScans(...scans).details).toEqual([overlayGained]);
  });

  it.each<[string, Scan[]]>([
    ['the first scan', [[highRiskApp]]],
    ['a high-risk app restored on a new device', [[], [restoredApp]]],
    ['a high-risk app restored after its removal', [[highRiskApp], [], [restoredApp]]],
    ['a new app below high risk', [[], [createAppRequesting('READ_SMS')]]],
    ['a removed permission', [[highRiskApp], [createAppRequesting('READ_SMS')]]],
    ['a permission without points', [[createAppRequesting()], [createAppRequesting('VIBRATE')]]],
    ['the first full list after a limited one', [{ limitedApps: [] }, [highRiskApp]]],
    ['a limited list between full ones', [[highRiskApp], { limitedApps: [] }, [highRiskApp]]],
    ['an app that one scan missed', [[highRiskApp], [], [highRiskApp]]],
    ['an app that was unreadable in between', [[highRiskApp], [unreadableApp], [highRiskApp]]],
    ['an app that was unreadable at first', [[unreadableApp], [highRiskApp]]],
    [
      'special access that was unknown at first',
      [[createOverlayApp('UNKNOWN')], [createOverlayApp('GRANTED')]],
    ],
    [
      'special access that was unknown in between',
      [[createOverlayApp('GRANTED')], [createOverlayApp('UNKNOWN')], [createOverlayApp('GRANTED')]],
    ],
  ])('reports nothing for %s', (_situation, scans) => {
    expect(runScans(...scans).details).toEqual([]);
  });

  describe('with more absent apps than the limit', () => {
    const apps = Array.from({ length: MAX_ABSENT_APP_COUNT + 1 }, (_, index) =>
      createAssessedApp({ packageName: `org.example.app${index}` }),
    );

    it('drops the excess after a full list', () => {
      expect(runScans(apps, []).snapshot.apps).toHaveLength(MAX_ABSENT_APP_COUNT);
    });

    it('keeps them all after a limited list', () => {
      expect(runScans(apps, { limitedApps: [] }).snapshot.apps).toHaveLength(apps.length);
    });
  });
});
