import * as v from 'valibot';
import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { compareWithSnapshot, type PermissionSnapshot } from '@/domain/risk/permissionSnapshot';
import {
  PERMISSION_AREAS,
  RISK_LEVELS,
  SPECIAL_ACCESS_KINDS,
  type PermissionChange,
} from '@/types/permission';

import type { AppStore } from './appStore';
import { createValidatedStorage, type PersistenceDependencies } from './createValidatedStorage';

export const MAX_CHANGE_COUNT = 100;

interface PersistedState {
  snapshot: PermissionSnapshot;
  /** Newest first. */
  changes: PermissionChange[];
  /** Number of leading `changes` that the user has not opened. */
  unseenCount: number;
}

interface PermissionChangeState extends PersistedState {
  markChangesSeen(): void;
  clearChanges(): void;
}

const specialAccessSchema = v.array(v.picklist(SPECIAL_ACCESS_KINDS));

const appSnapshotSchema = v.object({
  packageName: v.string(),
  installedAt: v.string(),
  permissions: v.nullable(v.array(v.string())),
  specialAccess: specialAccessSchema,
});

const changeSchema = v.object({
  packageName: v.string(),
  label: v.string(),
  detectedAt: v.pipe(v.string(), v.isoTimestamp()),
  detail: v.variant('kind', [
    v.object({
      kind: v.literal('PERMISSIONS_ADDED'),
      addedPermissions: v.array(v.string()),
      addedAreas: v.array(v.picklist(PERMISSION_AREAS)),
      previousLevel: v.picklist(RISK_LEVELS),
      level: v.picklist(RISK_LEVELS),
    }),
    v.object({ kind: v.literal('SPECIAL_ACCESS_GAINED'), gainedKinds: specialAccessSchema }),
    v.object({ kind: v.literal('HIGH_RISK_APP_INSTALLED') }),
  ]),
});

const persistedStateSchema = v.object({
  snapshot: v.object({ isComplete: v.boolean(), apps: v.array(appSnapshotSchema) }),
  changes: v.array(changeSchema),
  unseenCount: v.number(),
});

/** Records changes from each catalog of `appStore`, once this store has hydrated. */
export function createPermissionChangeStore(
  dependencies: PersistenceDependencies,
  appStore: AppStore,
  ownPackageName: string,
) {
  const store = createStore<PermissionChangeState>()(
    persist(
      (set): PermissionChangeState => ({
        snapshot: { isComplete: false, apps: [] },
        changes: [],
        unseenCount: 0,
        markChangesSeen: () => set({ unseenCount: 0 }),
        clearChanges: () => set({ changes: [], unseenCount: 0 }),
      }),
      {
        name: 'permission-changes',
        version: 1,
        storage: createValidatedStorage<PersistedState>(dependencies, persistedStateSchema),
        skipHydration: true,
      },
    ),
  );

  function recordChanges() {
    const { status, catalog, isVisibilityLimited } = appStore.getState();
    if (status !== 'READY' || !store.persist.hasHydrated()) return;
    const previous = store.getState();
    const { snapshot, changes } = compareWithSnapshot(previous.snapshot, {
      userApps: catalog.userApps.filter((app) => app.packageName !== ownPackageName),
      isVisibilityLimited,
      scannedAt: new Date().toISOString(),
      ownPackageName,
    });
    // Every setState call writes to storage, and most scans find nothing new.
    if (JSON.stringify(snapshot) === JSON.stringify(previous.snapshot)) return;
    store.setState({
      snapshot,
      changes: [...changes, ...previous.changes].slice(0, MAX_CHANGE_COUNT),
      unseenCount: Math.min(previous.unseenCount + changes.length, MAX_CHANGE_COUNT),
    });
  }

  appStore.subscribe(recordChanges);
  store.persist.onFinishHydration(recordChanges);
  return store;
}
