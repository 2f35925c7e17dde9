import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { longPressTestId, pressTestId, typeQuery } from '../support/userActions';

const APPS = [{ packageName: 'org.torch', label: 'Torch' }];

// React Native's Text ignores `aria-live`, so these check the prop that Android reads.
describe('TalkBack announcements', () => {
  it('announces the number of selected apps', async () => {
    await renderApp({ apps: APPS });
    await pressTestId('home-tile-user-apps');
    await longPressTestId('app-row-org.torch');
    expect(screen.getByText('1 selected')).toHaveProp('accessibilityLiveRegion', 'polite');
  });

  it('announces the number of search results', async () => {
    await renderApp({ apps: APPS });
    await pressTestId('home-search');
    await typeQuery('torch');
    expect(screen.getByText('1 result')).toHaveProp('accessibilityLiveRegion', 'polite');
  });
});
