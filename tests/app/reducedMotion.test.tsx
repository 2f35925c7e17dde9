import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { renderApp } from '../support/renderApp';
import { pressTestId } from '../support/userActions';

async function openUserApps(isMotionReduced: boolean) {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(isMotionReduced);
  await renderApp({ apps: [{ packageName: 'org.notes' }] });
  await pressTestId('home-tile-user-apps');
}

describe.each([
  { isMotionReduced: false, expectedAnimation: 'default', expectedSliding: true },
  { isMotionReduced: true, expectedAnimation: 'none', expectedSliding: false },
])('with isMotionReduced $isMotionReduced', (options) => {
  const { isMotionReduced, expectedAnimation, expectedSliding } = options;

  it(`opens a screen with the animation "${expectedAnimation}"`, async () => {
    await openUserApps(isMotionReduced);
    expect(screen.UNSAFE_getAllByProps({ stackAnimation: expectedAnimation })).not.toEqual([]);
  });

  it(`opens a sheet ${expectedSliding ? 'below' : 'at'} its final position`, async () => {
    await openUserApps(isMotionReduced);
    await act(async () => fireEvent.press(screen.getByTestId('app-row-org.notes')));
    const { transform } = StyleSheet.flatten(screen.getByTestId('modal-surface').props.style);
    expect(transform[0].translateY > 0).toBe(expectedSliding);
  });
});
