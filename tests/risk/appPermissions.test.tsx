import { screen } from '@testing-library/react-native';

import { actAndSettle } from '@/tests/support/renderApp';
import { pressButton, pressTestId, withinTestId } from '@/tests/support/userActions';

import { createAppSpec, openAppDetails } from './riskActions';

const CAMERA_ROW = 'permission-row-android.permission.CAMERA';
const OVERLAY_ROW = 'permission-row-android.permission.SYSTEM_ALERT_WINDOW';
const VENDOR_PERMISSION = 'com.vendor.permission.SYNC_NOTES';
const vendorApp = createAppSpec('Notes', [], { requestedPermissions: [VENDOR_PERMISSION] });

describe('permissions on App Details', () => {
  it('expands a row to its description and full name', async () => {
    await openAppDetails(createAppSpec('Scanner', ['CAMERA']));
    expect(screen.queryByText('android.permission.CAMERA')).toBeNull();

    await pressTestId(CAMERA_ROW);

    expect(screen.getByText(/Can use the front and back cameras/)).toBeOnTheScreen();
    expect(screen.getByText('android.permission.CAMERA')).toBeOnTheScreen();
  });

  it('shows Not granted after the user revokes a permission in Settings', async () => {
    const device = await openAppDetails(createAppSpec('Scanner', ['CAMERA']));
    expect(withinTestId(CAMERA_ROW).getByText('Granted')).toBeOnTheScreen();

    await pressButton('Change permissions in Settings');
    device.setAppState('org.example.scanner', { grantedPermissions: [] });
    await actAndSettle(() => device.prompts.dismiss());

    expect(device.calls).toContainEqual({
      name: 'openSettingsPage',
      args: [{ kind: 'APP_DETAILS', packageName: 'org.example.scanner' }],
    });
    expect(withinTestId(CAMERA_ROW).getByText('Not granted')).toBeOnTheScreen();
  });

  it.each([
    ['GRANTED', 'Granted'],
    ['UNKNOWN', 'Unknown'],
  ] as const)('shows %s overlay access as %s although its flag is off', async (state, label) => {
    await openAppDetails(
      createAppSpec('Bubble', ['SYSTEM_ALERT_WINDOW'], {
        grantedPermissions: [],
        specialAccess: { OVERLAY: state },
      }),
    );

    expect(withinTestId(OVERLAY_ROW).getByText(label)).toBeOnTheScreen();
    expect(withinTestId('special-access-OVERLAY').getByText(label)).toBeOnTheScreen();
  });

  it("counts a repeated permission once and does not score a vendor's lookalike", async () => {
    const camera = 'android.permission.CAMERA';
    const requestedPermissions = [camera, camera, camera, 'com.vendor.permission.READ_SMS'];
    await openAppDetails(createAppSpec('Scanner', [], { requestedPermissions }));

    expect(screen.getByText('Permissions (2)')).toBeOnTheScreen();
    expect(withinTestId('risk-card').getByText('Asks for camera (+2).')).toBeOnTheScreen();
  });

  it("uses the device's text for a permission outside the table", async () => {
    const text = { label: 'Share notes', description: 'Copies notes to other devices.' };
    await openAppDetails(vendorApp, { permissionTexts: { [VENDOR_PERMISSION]: text } });

    await pressButton(/Share notes/);

    expect(screen.getByText(text.description)).toBeOnTheScreen();
  });

  it('says that another app defines a permission that the device does not describe', async () => {
    await openAppDetails(vendorApp);

    await pressButton(/Sync notes/);

    expect(screen.getByText(/Another app defines this permission/)).toBeOnTheScreen();
  });

  it('shows the rest of a long list on request', async () => {
    const requestedPermissions = Array.from({ length: 25 }, (_, index) => `com.vendor.P${index}`);
    await openAppDetails(createAppSpec('Suite', [], { requestedPermissions }));

    await pressButton('Show all 25');

    expect(screen.getAllByTestId(/^permission-row-/)).toHaveLength(25);
  });

  it('shows an unknown risk, and no empty list, for an unreadable app', async () => {
    await openAppDetails(createAppSpec('Locked', [], { hasUnreadablePermissions: true }));

    expect(screen.getByText('Unknown risk')).toBeOnTheScreen();
    expect(screen.queryByText('This app asks for no permissions.')).toBeNull();
  });
});
