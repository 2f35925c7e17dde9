import { screen } from '@testing-library/react-native';

import { actAndSettle, renderApp } from '../support/renderApp';
import { longPressTestId, pressButton, pressTestId, typeQuery } from '../support/userActions';

const APPS = [
  { packageName: 'org.alpha', label: 'Alpha', sizeBytes: 2_000_000 },
  { packageName: 'org.beta', label: 'Beta', sizeBytes: 3_000_000 },
  { packageName: 'net.gamma', label: 'Gamma' },
  { packageName: 'com.android.clock', label: 'Clock', isSystem: true },
];

async function selectAlpha() {
  const device = await renderApp({ apps: APPS });
  await pressTestId('home-tile-user-apps');
  await longPressTestId('app-row-org.alpha');
  return device;
}

describe('selection mode', () => {
  it('starts with the long-pressed row selected', async () => {
    await selectAlpha();
    expect(screen.getByText('1 selected')).toBeOnTheScreen();
    expect(screen.getByTestId('app-row-org.alpha')).toBeChecked();
  });

  it('gives haptic feedback on the long press', async () => {
    const device = await selectAlpha();
    expect(device.uiState.hapticCount).toBe(1);
  });

  it('shows the total size of the selection', async () => {
    await selectAlpha();
    await pressTestId('app-row-org.beta');
    expect(screen.getByText('5.0 MB selected')).toBeOnTheScreen();
  });

  it('selects only the search results on Select All', async () => {
    await selectAlpha();
    await typeQuery('org.');
    await pressButton('Select All');
    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });

  it('ends when the last row is deselected', async () => {
    await selectAlpha();
    await pressTestId('app-row-org.alpha');
    expect(screen.getByText('User Apps')).toBeOnTheScreen();
  });

  it('deselects an app that is removed', async () => {
    const device = await selectAlpha();
    await pressTestId('app-row-org.beta');
    await actAndSettle(() => device.removeApp('org.alpha'));
    expect(screen.getByText('1 selected')).toBeOnTheScreen();
  });

  it('keeps an app selected when it is updated', async () => {
    const device = await selectAlpha();
    await actAndSettle(() => device.updateApp('org.alpha'));
    expect(screen.getByTestId('app-row-org.alpha')).toBeChecked();
  });

  it('offers Save but no Uninstall for system apps', async () => {
    await renderApp({ apps: APPS });
    await pressTestId('home-tile-system-apps');
    await longPressTestId('app-row-com.android.clock');
    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Uninstall' })).toBeNull();
  });
});
