import * as v from 'valibot';
import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { BackupRecord } from '@/types/backup';
import { ERROR_CODES } from '@/types/errors';

import { createValidatedStorage, type PersistenceDependencies } from './createValidatedStorage';

const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

const recordSchema: v.GenericSchema<unknown, BackupRecord> = v.object({
  id: v.string(),
  stem: v.string(),
  packageName: v.string(),
  label: v.string(),
  versionName: v.string(),
  versionCode: v.number(),
  minSdkVersion: v.number(),
  targetSdkVersion: v.number(),
  nativeAbis: v.array(v.string()),
  filePath: v.string(),
  fileSizeBytes: v.number(),
  createdAt: timestampSchema,
  sourceWasSystem: v.boolean(),
  status: v.picklist(['SAVING', 'SAVED', 'FAILED']),
  error: v.nullable(v.picklist(ERROR_CODES)),
  splitApkCount: v.number(),
  isBaseOnly: v.boolean(),
  hasManifest: v.boolean(),
  isImported: v.boolean(),
  verifiedAt: v.nullable(timestampSchema),
  signerDigests: v.array(v.string()),
  fingerprint: v.nullable(v.string()),
});

const recordsSchema = v.object({ records: v.array(recordSchema) });

const choicesSchema = v.object({
  pinnedStemKeys: v.array(v.string()),
  uninstalledPackageNames: v.array(v.string()),
});

async function loadPersistedStore<State>(
  dependencies: PersistenceDependencies,
  name: string,
  schema: v.GenericSchema<unknown, State>,
  defaultState: State,
) {
  const store = createStore<State>()(
    persist(() => defaultState, {
      name,
      version: 1,
      storage: createValidatedStorage(dependencies, schema),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}

export type BackupPersistence = Awaited<ReturnType<typeof loadBackupPersistence>>;

/**
 * Android's AsyncStorage cannot read a value above about 2 MB. Sync rebuilds records that are lost
 * that way, but not the user's choices, so those have their own key.
 */
export async function loadBackupPersistence(dependencies: PersistenceDependencies) {
  const [recordStore, choiceStore] = await Promise.all([
    loadPersistedStore(dependencies, 'backup-index', recordsSchema, { records: [] }),
    loadPersistedStore(dependencies, 'backup-choices', choicesSchema, {
      pinnedStemKeys: [],
      uninstalledPackageNames: [],
    }),
  ]);

  /** Adds `value` to a list of choices or removes it, and writes only if that is a change. */
  function setChoice(
    listName: keyof v.InferOutput<typeof choicesSchema>,
    value: string,
    isIncluded: boolean,
  ) {
    const values = choiceStore.getState()[listName];
    if (values.includes(value) === isIncluded) return;
    const nextValues = isIncluded ? [...values, value] : values.filter((other) => other !== value);
    choiceStore.setState({ [listName]: nextValues });
  }

  return { recordStore, choiceStore, setChoice };
}
