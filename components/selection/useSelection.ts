import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { BackHandler } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '@/providers/StoresProvider';
import { createSelectionStore, type SelectionStore } from '@/stores/selectionStore';

/**
 * The selection of one screen. Keys that leave `selectableKeys` are deselected, and Back or the end
 * of a job clears the selection. The screen does not render again when the selection changes.
 */
export function useSelection(selectableKeys: string[]): SelectionStore {
  const { jobStore } = useStores();
  const [selection] = useState(() => createSelectionStore());

  useEffect(() => selection.getState().retainKeys(selectableKeys), [selection, selectableKeys]);

  useEffect(
    () =>
      jobStore.subscribe((state, previousState) => {
        const hasJobEnded =
          previousState.job?.state === 'RUNNING' && state.job?.state !== 'RUNNING';
        if (hasJobEnded) selection.getState().clearSelection();
      }),
    [jobStore, selection],
  );

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        const { selectedKeys, clearSelection } = selection.getState();
        if (selectedKeys.size === 0) return false;
        clearSelection();
        return true;
      });
      return () => subscription.remove();
    }, [selection]),
  );

  return selection;
}

export function useIsSelecting(selection: SelectionStore): boolean {
  return useStore(selection, (state) => state.selectedKeys.size > 0);
}

export function useIsSelected(selection: SelectionStore, key: string): boolean {
  return useStore(selection, (state) => state.selectedKeys.has(key));
}

/** Renders the caller on every change, so call it from a bar or a caption, not from a screen. */
export function useSelectedItems<Item>(
  selection: SelectionStore,
  items: Item[],
  getKey: (item: Item) => string,
): Item[] {
  const selectedKeys = useStore(selection, (state) => state.selectedKeys);
  return items.filter((item) => selectedKeys.has(getKey(item)));
}
