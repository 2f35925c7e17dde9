import * as v from 'valibot';
import type { PersistStorage } from 'zustand/middleware';

import type { ShowNotice } from '@/types/notice';
import type { KeyValueStorage } from '@/types/services';

export interface PersistenceDependencies {
  keyValueStorage: KeyValueStorage;
  showNotice: ShowNotice;
}

/**
 * Storage for zustand's persist middleware. State that is unreadable or fails `schema` is treated
 * as absent, so the store keeps its defaults. A rejected write shows a notice and does not throw.
 * After a rejected read, a value that has become readable is not overwritten with those defaults.
 */
export function createValidatedStorage<State>(
  { keyValueStorage, showNotice }: PersistenceDependencies,
  schema: v.GenericSchema<unknown, State>,
): PersistStorage<State> {
  const storedValueSchema = v.pipe(
    v.string(),
    v.parseJson(),
    v.object({ state: schema, version: v.number() }),
  );
  let wasReadRejected = false;
  let unloadedValueCheck: Promise<boolean> | undefined;

  function hasUnloadedValue(key: string): Promise<boolean> {
    return (unloadedValueCheck ??= keyValueStorage.getItem(key).then(Boolean, () => false));
  }

  return {
    async getItem(key) {
      const text = await keyValueStorage.getItem(key).catch(() => {
        wasReadRejected = true;
      });
      const result = v.safeParse(storedValueSchema, text);
      return result.success ? result.output : null;
    },
    async setItem(key, value) {
      if (wasReadRejected && (await hasUnloadedValue(key))) {
        return showNotice({ kind: 'STATE_WRITE_FAILED' });
      }
      try {
        await keyValueStorage.setItem(key, JSON.stringify(value));
      } catch {
        showNotice({ kind: 'STATE_WRITE_FAILED' });
      }
    },
    async removeItem(key) {
      await keyValueStorage.removeItem(key);
      wasReadRejected = false;
    },
  };
}
