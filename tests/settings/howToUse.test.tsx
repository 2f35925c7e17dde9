import { screen } from '@testing-library/react-native';

import { renderApp } from '@/tests/support/renderApp';
import { pressButton, pressTestId } from '@/tests/support/userActions';

describe('How to Use', () => {
  beforeEach(async () => {
    await renderApp();
    await pressTestId('home-tile-help');
  });

  it('has sections for backup, restore and uninstall', () => {
    for (const name of ['Back up apps', 'Restore apps', 'Uninstall apps']) {
      expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    }
  });

  it('numbers the steps of each procedure from 1', () => {
    const numbers = screen.getAllByText(/^\d\. /).map((step) => parseInt(step.props.children, 10));
    expect(numbers).toEqual([1, 2, 3, 1, 2, 3, 1, 2, 3, 4, 1, 2, 3]);
  });

  it.each(['User Apps', 'Backups', 'Uninstaller'])('leads to %s', async (name) => {
    await pressButton(`Open ${name}`);

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  it.each([
    ['where backups are stored', /Sparekeep folder of your internal storage/],
    ['that a backup excludes app data', /holds the app, not its data/],
    ['which apps are not listed', /work profile/],
    ['which menu entry saves every app', /Back up all user apps/],
    ['which menu entry shares every backup', /Share all backups/],
    ['that a factory reset erases backups', /factory reset erases/],
  ])('says %s', (_fact, text) => {
    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});
