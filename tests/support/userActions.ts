import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { actAndSettle } from './renderApp';

// Queries see only what TalkBack sees: the top screen, or the top dialog or sheet.

export async function pressButton(name: string | RegExp): Promise<void> {
  await actAndSettle(() => fireEvent.press(screen.getByRole('button', { name })));
}

export async function pressText(text: string | RegExp): Promise<void> {
  await actAndSettle(() => fireEvent.press(screen.getByText(text)));
}

export async function pressTestId(testId: string): Promise<void> {
  await actAndSettle(() => fireEvent.press(screen.getByTestId(testId)));
}

export async function longPressTestId(testId: string): Promise<void> {
  await actAndSettle(() => fireEvent(screen.getByTestId(testId), 'longPress'));
}

export async function typeQuery(text: string): Promise<void> {
  await actAndSettle(() => fireEvent.changeText(screen.getByRole('searchbox'), text));
}

export async function pressHardwareBack(): Promise<void> {
  await actAndSettle(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** The package names of the visible app rows, in list order. */
export function getListedPackageNames(): string[] {
  return getListedKeys('app-row-');
}

/** What follows `testIdPrefix` in each visible row's testID, in list order. */
export function getListedKeys(testIdPrefix: string): string[] {
  return screen
    .queryAllByTestId(new RegExp(`^${testIdPrefix}`))
    .sort((left, right) => getListIndex(left) - getListIndex(right))
    .map((row) => row.props.testID.slice(testIdPrefix.length));
}

// FlashList recycles rows, so their order in the tree is not their order on screen.
function getListIndex(element: ReturnType<typeof screen.getByTestId> | null): number {
  if (!element) return 0;
  return element.props.index ?? getListIndex(element.parent);
}
