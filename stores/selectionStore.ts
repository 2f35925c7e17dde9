import { createStore } from 'zustand/vanilla';

interface SelectionState {
  /** A list is in selection mode while this set is not empty. */
  selectedKeys: ReadonlySet<string>;
  toggleKey(key: string): void;
  /** Replaces the selection. */
  selectKeys(keys: string[]): void;
  /** Deselects every key that is not in `keys`. */
  retainKeys(keys: string[]): void;
  clearSelection(): void;
}

export type SelectionStore = ReturnType<typeof createSelectionStore>;

export function createSelectionStore(initialKeys: string[] = []) {
  return createStore<SelectionState>()((set, get) => ({
    selectedKeys: new Set(initialKeys),
    toggleKey(key) {
      const selectedKeys = new Set(get().selectedKeys);
      if (!selectedKeys.delete(key)) selectedKeys.add(key);
      set({ selectedKeys });
    },
    selectKeys: (keys) => set({ selectedKeys: new Set(keys) }),
    retainKeys(keys) {
      const { selectedKeys, selectKeys } = get();
      const retainedKeys = keys.filter((key) => selectedKeys.has(key));
      if (retainedKeys.length < selectedKeys.size) selectKeys(retainedKeys);
    },
    clearSelection: () => set({ selectedKeys: new Set() }),
  }));
}
