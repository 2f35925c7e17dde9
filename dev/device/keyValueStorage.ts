import type { KeyValueStorage } from '@/types/services';

import type { AppProcess } from './appProcess';
import type { DeviceState } from './deviceState';

export function createMemoryStorage(values: Map<string, string>): KeyValueStorage {
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/** The device's storage as one process sees it, subject to faults and process death. */
export function createProcessStorage(
  { keyValueStorage, faults }: DeviceState,
  appProcess: AppProcess,
): KeyValueStorage {
  async function prepareRead(key: string): Promise<void> {
    await appProcess.suspendIfKilled();
    if (faults.consumeReadRejection(key)) throw new Error(`Injected read failure for ${key}`);
  }

  async function prepareWrite(key: string): Promise<void> {
    await appProcess.suspendIfKilled();
    if (faults.isRejectingStorageWrites()) throw new Error(`Injected write failure for ${key}`);
  }

  return {
    getItem: (key) => prepareRead(key).then(() => keyValueStorage.getItem(key)),
    setItem: (key, value) => prepareWrite(key).then(() => keyValueStorage.setItem(key, value)),
    removeItem: (key) => prepareWrite(key).then(() => keyValueStorage.removeItem(key)),
  };
}
