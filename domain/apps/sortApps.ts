import type { InstalledApp } from '@/types/app';
import type { AppSort, AppSortKey } from '@/types/settings';

type SortableApp = InstalledApp & { lastUsedAt?: string | null };

// ISO 8601 dates sort as text. An app without a recorded use sorts as the least recently used.
const SORT_VALUE_GETTERS: Record<
  Exclude<AppSortKey, 'NAME'>,
  (app: SortableApp) => number | string
> = {
  SIZE: (app) => app.sizeBytes,
  INSTALLED_AT: (app) => app.installedAt,
  UPDATED_AT: (app) => app.updatedAt,
  LAST_USED_AT: (app) => app.lastUsedAt ?? '',
};

/** `appsInNameOrder` comes from the catalog, so equal values stay in name order. */
export function sortApps<App extends SortableApp>(
  appsInNameOrder: App[],
  { key, order }: AppSort,
): App[] {
  if (key === 'NAME') return order === 'ASC' ? appsInNameOrder : [...appsInNameOrder].reverse();
  const getValue = SORT_VALUE_GETTERS[key];
  const direction = order === 'ASC' ? 1 : -1;
  return appsInNameOrder
    .map((app, index) => ({ app, index, value: getValue(app) }))
    .sort((left, right) => {
      if (left.value === right.value) return left.index - right.index;
      return left.value < right.value ? -direction : direction;
    })
    .map(({ app }) => app);
}
