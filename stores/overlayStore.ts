import { createStore } from 'zustand/vanilla';

interface OverlayState {
  /** Open dialogs and sheets; the last one is on top. */
  overlayIds: string[];
  /** Returns the function that removes the overlay again. */
  addOverlay(overlayId: string): () => void;
}

export function createOverlayStore() {
  return createStore<OverlayState>()((set, get) => ({
    overlayIds: [],
    addOverlay(overlayId) {
      set({ overlayIds: [...get().overlayIds, overlayId] });
      return () => set({ overlayIds: get().overlayIds.filter((id) => id !== overlayId) });
    },
  }));
}
