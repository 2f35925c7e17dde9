import { EventEmitter } from 'node:events';

import { AppState, type AppStateStatus } from 'react-native';

import type { PackageGatewayEvents, PackageGatewayFunctions } from '@/modules/package-gateway';
import type { DeviceInfo } from '@/types/gateway';

import { createAccessFacts } from './nativeFactBuilders';

// Use with: jest.mock('@/modules/package-gateway', () => jest.requireActual('<this file>')).

export const DEVICE_INFO: DeviceInfo = {
  sdkVersion: 36,
  supportedAbis: ['arm64-v8a'],
  ownPackageName: 'app.sparekeep',
  ownVersionName: '1.0.0',
  backupDirectory: '/storage/emulated/0/Sparekeep',
  cacheDirectory: '/data/user/0/app.sparekeep/cache/transfers',
};

const emitter = new EventEmitter();
const functions = new Map<string | symbol, jest.Mock>();

function addListener(eventName: string, listener: (payload: never) => void) {
  const forwardPayload = (payload: unknown) => listener(payload as never);
  emitter.on(eventName, forwardPayload);
  return { remove: () => void emitter.off(eventName, forwardPayload) };
}

/** Each function resolves with null, as a native function without a result does. */
export const nativeModule = new Proxy({} as jest.Mocked<PackageGatewayFunctions>, {
  get(_target, name) {
    if (name === 'addListener') return addListener;
    if (!functions.has(name)) functions.set(name, jest.fn().mockResolvedValue(null));
    return functions.get(name);
  },
});

export function resetNativeModule(): void {
  functions.clear();
  emitter.removeAllListeners();
  nativeModule.getDeviceInfo.mockResolvedValue(DEVICE_INFO);
  nativeModule.getAccessFacts.mockResolvedValue(createAccessFacts());
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation(addListener);
}

export function emitNativeEvent<Name extends keyof PackageGatewayEvents>(
  eventName: Name,
  payload: Parameters<PackageGatewayEvents[Name]>[0],
): void {
  emitter.emit(eventName, payload);
}

export function setAppState(state: AppStateStatus): void {
  AppState.currentState = state;
  emitter.emit('change', state);
}

export function getListenerCount(eventName: keyof PackageGatewayEvents | 'change'): number {
  return emitter.listenerCount(eventName);
}

/** The implementation of a call whose activity covers this app and then closes. */
export function createActivityVisit<Result>(result: Result): () => Promise<Result> {
  return async () => {
    setAppState('background');
    setAppState('active');
    return result;
  };
}

/** The shape in which Expo delivers a CodedException. */
export function createNativeError(code: string): Error {
  return Object.assign(new Error(`Call has been rejected.\n→ Caused by: ${code}`), { code });
}
