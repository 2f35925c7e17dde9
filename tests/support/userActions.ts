import { fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, RefreshControl } from 'react-native';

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

export async function selectFilter(name: RegExp): Promise<void> {
  await actAndSettle(() => fireEvent.press(screen.getByRole('radio', { name })));
}

export async function pullToRefresh(): Promise<void> {
  const refreshControl = screen.UNSAFE_getAllByType(RefreshControl).at(-1);
  if (!refreshControl) throw new Error('Expected a RefreshControl, but none is mounted');
  await actAndSettle(() => fireEvent(refreshControl, 'refresh'));
}

export async function pressHardwareBack(): Promise<void> {
  await actAndSettle(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

export function withinTestId(testId: string) {
  return within(screen.getByTestId(testId));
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
