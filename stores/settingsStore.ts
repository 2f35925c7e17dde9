import * as v from 'valibot';
import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import {
  APP_SORT_KEYS,
  APP_TYPE_FILTERS,
  LANGUAGES,
  SORT_ORDERS,
  THEME_PREFERENCES,
  type Settings,
} from '@/types/settings';

import { createValidatedStorage, type PersistenceDependencies } from './createValidatedStorage';

const appSortSchema = v.object({ key: v.picklist(APP_SORT_KEYS), order: v.picklist(SORT_ORDERS) });

// Each field falls back on its own, so one invalid value does not reset the others.
const settingsSchema = v.object({
  sortOrder: v.fallback(v.picklist(SORT_ORDERS), 'ASC'),
  lastListFilter: v.fallback(v.picklist(APP_TYPE_FILTERS), 'USER'),
  warningAcknowledgedAt: v.fallback(v.nullable(v.string()), null),
  appListSort: v.fallback(appSortSchema, { key: 'NAME', order: 'ASC' }),
  uninstallerSort: v.fallback(appSortSchema, { key: 'NAME', order: 'ASC' }),
  savesSplitApks: v.fallback(v.boolean(), true),
  theme: v.fallback(v.picklist(THEME_PREFERENCES), 'SYSTEM'),
  language: v.fallback(v.nullable(v.picklist(LANGUAGES)), null),
});

export type SettingsStore = ReturnType<typeof createSettingsStore>;

export function createSettingsStore(dependencies: PersistenceDependencies) {
  return createStore<Settings>()(
    persist((): Settings => v.parse(settingsSchema, {}), {
      name: 'settings',
      version: 1,
      storage: createValidatedStorage<Settings>(dependencies, settingsSchema),
      skipHydration: true,
    }),
  );
}
