import type { Unsubscribe } from '@/types/gateway';

export function createEmitter<Event = void>() {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe(listener: (event: Event) => void): Unsubscribe {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(event: Event): void {
      [...listeners].forEach((listener) => listener(event));
    },
    clear: () => listeners.clear(),
  };
}
