import { act, render, screen } from '@testing-library/react-native';

import { App } from '@/app/App';
import {
  createFakeDevice,
  type FakeDevice,
  type FakeDeviceConfig,
} from '@/dev/device/createFakeDevice';

// Covers the search debounce and every transition, and is shorter than any notice.
const SETTLE_DURATION_MS = 400;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Runs `action`, then lets pending promises, debounces and animations finish. */
export async function actAndSettle(action: () => unknown = () => undefined): Promise<void> {
  await act(async () => void action());
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS));
}

/** Renders the whole app on a new fake device, and waits for Home. */
export async function renderApp(config: FakeDeviceConfig = {}): Promise<FakeDevice> {
  const device = createFakeDevice(config);
  await launchApp(device);
  return device;
}

/** Starts a new process on `device`. For an app that is running, use `relaunchApp`. */
export async function launchApp(device: FakeDevice): Promise<void> {
  render(<App services={device.restartProcess()} />);
  await actAndSettle();
}

/** Unmounts the app, runs `changeDevice`, and starts a new process. */
export async function relaunchApp(device: FakeDevice, changeDevice?: () => void): Promise<void> {
  screen.unmount();
  changeDevice?.();
  await launchApp(device);
}
