import { createStore } from 'zustand/vanilla';

import type { Notice, ShowNotice } from '@/types/notice';

interface NoticeState {
  /** Held until the screen has shown it, so a notice from startup is not lost. */
  pendingNotice: Notice | null;
  showNotice: ShowNotice;
}

export function createNoticeStore() {
  return createStore<NoticeState>()((set) => ({
    pendingNotice: null,
    showNotice: (notice) => set({ pendingNotice: notice }),
  }));
}
