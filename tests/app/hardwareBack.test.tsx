import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import {
  longPressTestId,
  pressButton,
  pressHardwareBack,
  pressTestId,
} from '../support/userActions';

async function openUserApps() {
  await renderApp({ apps: [{ packageName: 'org.notes', label: 'Notes' }] });
  await pressTestId('home-tile-user-apps');
}

describe('hardware Back', () => {
  it('returns to the previous screen', async () => {
    await openUserApps();
    await pressHardwareBack();
    expect(screen.getByTestId('home-tile-user-apps')).toBeOnTheScreen();
  });

  it('closes a sheet and stays on the screen', async () => {
    await openUserApps();
    await pressTestId('app-row-org.notes');
    await pressHardwareBack();
    expect(screen.getByTestId('app-row-org.notes')).toBeOnTheScreen();
  });

  it('leaves selection mode and stays on the screen', async () => {
    await openUserApps();
    await longPressTestId('app-row-org.notes');
    await pressHardwareBack();
    expect(screen.getByRole('button', { name: 'Sort by' })).toBeOnTheScreen();
  });

  it('closes a sheet before it leaves selection mode', async () => {
    await openUserApps();
    await longPressTestId('app-row-org.notes');
    await pressButton('Uninstall');
    await pressHardwareBack();
    expect(screen.getByText('1 selected')).toBeOnTheScreen();
  });

  it('keeps the selection of a covered screen', async () => {
    await renderApp({ apps: [{ packageName: 'org.notes', label: 'Notes' }] });
    await pressTestId('home-tile-uninstaller');
    await pressTestId('app-row-org.notes');
    await pressButton('Details of Notes');
    await pressHardwareBack();
    expect(screen.getByText('1 selected')).toBeOnTheScreen();
  });
});
