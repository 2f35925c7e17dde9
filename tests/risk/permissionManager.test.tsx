import { screen } from '@testing-library/react-native';

import {
  getListedKeys,
  pressButton,
  pressHardwareBack,
  pressTestId,
  selectFilter,
  typeQuery,
  withinTestId,
} from '@/tests/support/userActions';

import { createAppSpec, getListedAppNames, openPermissionManager } from './riskActions';

const smsApps = [
  createAppSpec('Inbox', ['READ_SMS', 'SEND_SMS'], { isSystem: true }),
  createAppSpec('Sender', ['SEND_SMS']),
  createAppSpec('Torch', ['READ_SMS'], { grantedPermissions: [] }),
];

async function openSmsApps() {
  await openPermissionManager({ apps: smsApps });
  await pressTestId('permission-area-SMS');
}

describe('Permission Manager', () => {
  it('has a button for each of the 18 areas', async () => {
    await openPermissionManager({ apps: smsApps });

    expect(screen.getAllByTestId(/^permission-area-/)).toHaveLength(18);
  });

  it('says that an unreadable app is not counted', async () => {
    await openPermissionManager({
      apps: [createAppSpec('Locked', [], { hasUnreadablePermissions: true })],
    });

    expect(screen.getByText(/1 app isn't counted/)).toBeOnTheScreen();
  });
});

describe('Permission Apps', () => {
  it("describes each of the area's permissions with its full name", async () => {
    await openSmsApps();

    await pressButton('Show all 6');

    expect(screen.getByText('android.permission.WRITE_SMS')).toBeOnTheScreen();
    expect(screen.getByText(/Can read every SMS stored on this phone/)).toBeOnTheScreen();
  });

  it('marks an app that only requests the permission', async () => {
    await openSmsApps();

    expect(withinTestId('app-row-org.example.torch').getByText('Not granted')).toBeOnTheScreen();
  });

  it('filters the apps that hold the permission', async () => {
    await openSmsApps();

    await selectFilter(/Granted/);

    expect(getListedAppNames()).toEqual(['inbox', 'sender']);
  });

  it('filters by app type, and opens unfiltered again', async () => {
    await openSmsApps();
    await selectFilter(/System/);
    expect(getListedAppNames()).toEqual(['inbox']);

    await pressHardwareBack();
    await pressTestId('permission-area-SMS');

    expect(getListedAppNames()).toEqual(['inbox', 'sender', 'torch']);
  });

  it('narrows to one permission of the area', async () => {
    await openSmsApps();

    await pressTestId('permission-row-android.permission.READ_SMS');

    expect(getListedAppNames()).toEqual(['inbox', 'torch']);
  });

  it('says when no app requests the area', async () => {
    await openPermissionManager({ apps: smsApps });

    await pressTestId('permission-area-NFC');

    expect(screen.getByText('No apps ask for this')).toBeOnTheScreen();
  });
});

describe('All permissions', () => {
  const vendorPermission = 'com.vendor.permission.SYNC_NOTES';

  async function searchPermissions(query: string) {
    await openPermissionManager({
      apps: [...smsApps, createAppSpec('Notes', [], { requestedPermissions: [vendorPermission] })],
    });
    await pressButton(/All permissions/);
    await typeQuery(query);
  }

  it('searches descriptions', async () => {
    await searchPermissions('SIGN-IN CODES');

    expect(getListedKeys('permission-row-')).toEqual([
      'android.permission.READ_SMS',
      'android.permission.RECEIVE_SMS',
    ]);
  });

  it('opens the apps that request a permission outside the table', async () => {
    await searchPermissions('sync notes');

    await pressTestId(`permission-row-${vendorPermission}`);

    expect(getListedAppNames()).toEqual(['notes']);
  });

  it('says when nothing matches', async () => {
    await searchPermissions('zzz');

    expect(screen.getByText('No permissions match')).toBeOnTheScreen();
  });
});

describe('Special access', () => {
  it('lists granted and unknown access, and omits denied access', async () => {
    await openPermissionManager({
      apps: [
        createAppSpec('Reader', [], { specialAccess: { ACCESSIBILITY: 'GRANTED' } }),
        createAppSpec('Bubble', [], { specialAccess: { OVERLAY: 'UNKNOWN' } }),
        createAppSpec('Dimmer', [], { specialAccess: { OVERLAY: 'DENIED' } }),
      ],
    });

    await pressButton(/Powers that the score/);

    expect(getListedAppNames()).toEqual(['reader', 'bubble']);
    expect(withinTestId('app-row-org.example.bubble').getByText('Unknown')).toBeOnTheScreen();
    expect(screen.getByText('Can read everything on the screen and tap for you.')).toBeTruthy();
  });
});
