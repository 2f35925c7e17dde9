import type { CatalogApp } from '@/types/app';
import { SPECIAL_ACCESS_KINDS, type SpecialAccessKind } from '@/types/permission';

export function getHeldSpecialAccess(app: CatalogApp): SpecialAccessKind[] {
  return SPECIAL_ACCESS_KINDS.filter((kind) => app.specialAccess[kind] === 'GRANTED');
}

/** True when the app holds `kind`, or requests it and Android does not report the state. */
export function mayHoldSpecialAccess(app: CatalogApp, kind: SpecialAccessKind): boolean {
  const state = app.specialAccess[kind];
  return state === 'GRANTED' || state === 'UNKNOWN';
}
