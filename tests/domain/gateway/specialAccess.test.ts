import {
  APP_OP_MODE,
  getAppOpQueries,
  getSpecialAccessStates,
} from '@/domain/gateway/specialAccess';

import { createInstalledApp } from '../../support/builders';

const OVERLAY_PERMISSION = 'android.permission.SYSTEM_ALERT_WINDOW';
const NO_PRIVILEGED_PACKAGES = {
  accessibilityServices: [],
  deviceAdmins: [],
  notificationListeners: [],
  keyboards: [],
};

describe('getAppOpQueries', () => {
  it('queries only the special permissions that an app requests', () => {
    const app = createInstalledApp({
      requestedPermissions: [OVERLAY_PERMISSION, 'org.example.permission.PACKAGE_USAGE_STATS'],
    });
    expect(getAppOpQueries([app])).toEqual([
      { packageName: app.packageName, operation: 'android:system_alert_window' },
    ]);
  });
});

describe('getSpecialAccessStates', () => {
  it.each([
    [APP_OP_MODE.ALLOWED, false, 'GRANTED'],
    [APP_OP_MODE.IGNORED, true, 'DENIED'],
    [APP_OP_MODE.ERRORED, true, 'DENIED'],
    [APP_OP_MODE.DEFAULT, true, 'GRANTED'],
    [APP_OP_MODE.DEFAULT, false, 'DENIED'],
    [null, false, 'UNKNOWN'],
    [99, false, 'UNKNOWN'],
  ])('reads mode %p with grant flag %p as %s', (mode, hasGrantFlag, expected) => {
    const app = createInstalledApp({
      requestedPermissions: [OVERLAY_PERMISSION],
      grantedPermissions: hasGrantFlag ? [OVERLAY_PERMISSION] : [],
    });
    const states = getSpecialAccessStates([app], {
      privilegedPackages: NO_PRIVILEGED_PACKAGES,
      appOpResults: getAppOpQueries([app]).map((query) => ({ ...query, mode })),
    });
    expect(states.get(app.packageName)).toEqual({ OVERLAY: expected });
  });

  it('has one entry per listed app, with the components that it has enabled', () => {
    const apps = ['a', 'b', 'c'].map((packageName) => createInstalledApp({ packageName }));
    const states = getSpecialAccessStates(apps, {
      privilegedPackages: {
        accessibilityServices: ['a', 'unlisted'],
        deviceAdmins: ['a'],
        notificationListeners: ['b'],
        keyboards: ['b', 'b'],
      },
      appOpResults: [],
    });
    expect(Object.fromEntries(states)).toEqual({
      a: { ACCESSIBILITY: 'GRANTED', DEVICE_ADMIN: 'GRANTED' },
      b: { NOTIFICATION_LISTENER: 'GRANTED', KEYBOARD: 'GRANTED' },
      c: {},
    });
  });
});
