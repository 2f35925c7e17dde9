import { getCombinedGrantState, getGrantState } from '@/domain/permissions/grantState';
import { createAssessedApp, qualifyPermissions } from '@/tests/support/riskBuilders';

const CAMERA = 'android.permission.CAMERA';
const OVERLAY = 'android.permission.SYSTEM_ALERT_WINDOW';

describe('getGrantState', () => {
  it.each([
    [[CAMERA], 'GRANTED'],
    [[], 'DENIED'],
  ])('follows the grant flags %j for a runtime permission', (grantedPermissions, expectedState) => {
    expect(getGrantState(createAssessedApp({ grantedPermissions }), CAMERA)).toBe(expectedState);
  });

  it.each(['GRANTED', 'UNKNOWN'] as const)(
    'reports overlay access as %s although its grant flag is off',
    (state) => {
      expect(getGrantState(createAssessedApp({}, { OVERLAY: state }), OVERLAY)).toBe(state);
    },
  );

  it('reports overlay access as DENIED although its grant flag is on', () => {
    const app = createAssessedApp({ grantedPermissions: [OVERLAY] }, { OVERLAY: 'DENIED' });

    expect(getGrantState(app, OVERLAY)).toBe('DENIED');
  });

  it.each(qualifyPermissions('SYSTEM_ALERT_WINDOW', 'WRITE_SETTINGS', 'SCHEDULE_EXACT_ALARM'))(
    'reports %s as UNKNOWN without a special access state',
    (name) => {
      expect(getGrantState(createAssessedApp(), name)).toBe('UNKNOWN');
    },
  );

  it('distrusts the flag of a dangerous permission when the app targets API 22', () => {
    const app = createAssessedApp({ grantedPermissions: [CAMERA], targetSdkVersion: 22 });

    expect(getGrantState(app, CAMERA)).toBe('UNKNOWN');
  });
});

describe('getCombinedGrantState', () => {
  const storageNames = qualifyPermissions('READ_MEDIA_IMAGES', 'MANAGE_EXTERNAL_STORAGE');

  it('is GRANTED when one permission is granted', () => {
    const app = createAssessedApp({
      requestedPermissions: storageNames,
      grantedPermissions: qualifyPermissions('READ_MEDIA_IMAGES'),
    });

    expect(getCombinedGrantState(app, storageNames)).toBe('GRANTED');
  });

  it('is UNKNOWN when one permission is unknown and the other is denied', () => {
    const app = createAssessedApp({ requestedPermissions: storageNames }, { ALL_FILES: 'UNKNOWN' });

    expect(getCombinedGrantState(app, storageNames)).toBe('UNKNOWN');
  });

  it('ignores a special permission that the app does not request', () => {
    const app = createAssessedApp({
      requestedPermissions: qualifyPermissions('READ_MEDIA_IMAGES'),
    });

    expect(getCombinedGrantState(app, storageNames)).toBe('DENIED');
  });
});
