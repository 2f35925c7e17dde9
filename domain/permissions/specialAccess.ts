import type { CatalogApp } from '@/types/app';
import { SPECIAL_ACCESS_KINDS, type SpecialAccessKind } from '@/types/permission';

export function getHeldSpecialAccess(app: CatalogApp): SpecialAccessKind[] {
  return SPECIAL_ACCESS_KINDS.filter((kind) => app.specialAccess[kind] === 'GRANTED');
}
