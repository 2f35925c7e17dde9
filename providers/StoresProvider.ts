import { createContext, useContext } from 'react';
import { useStore, type ExtractState } from 'zustand';

import type { AppStores } from '@/stores/createAppStores';

const StoresContext = createContext<AppStores | null>(null);

export const StoresProvider = StoresContext.Provider;

export function useStores(): AppStores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('useStores requires a StoresProvider ancestor.');
  return stores;
}

type Selector<StoreName extends keyof AppStores, Value> = (
  state: ExtractState<AppStores[StoreName]>,
) => Value;

export function useAppStore<Value>(selector: Selector<'appStore', Value>): Value {
  return useStore(useStores().appStore, selector);
}

export function useAccessStore<Value>(selector: Selector<'accessStore', Value>): Value {
  return useStore(useStores().accessStore, selector);
}

export function useSettingsStore<Value>(selector: Selector<'settingsStore', Value>): Value {
  return useStore(useStores().settingsStore, selector);
}

export function useBackupStore<Value>(selector: Selector<'backupStore', Value>): Value {
  return useStore(useStores().backupStore, selector);
}

export function useJobStore<Value>(selector: Selector<'jobStore', Value>): Value {
  return useStore(useStores().jobStore, selector);
}

export function usePermissionChangeStore<Value>(
  selector: Selector<'permissionChangeStore', Value>,
): Value {
  return useStore(useStores().permissionChangeStore, selector);
}
