export const SORT_ORDERS = ['ASC', 'DESC'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export const APP_TYPE_FILTERS = ['USER', 'SYSTEM', 'ALL'] as const;
export type AppTypeFilter = (typeof APP_TYPE_FILTERS)[number];

export const APP_SORT_KEYS = [
  'NAME',
  'SIZE',
  'INSTALLED_AT',
  'UPDATED_AT',
  'LAST_USED_AT',
] as const;
export type AppSortKey = (typeof APP_SORT_KEYS)[number];

export interface AppSort {
  key: AppSortKey;
  order: SortOrder;
}

export const THEME_PREFERENCES = ['SYSTEM', 'LIGHT', 'DARK'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const LANGUAGES = ['en', 'es', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

export interface Settings {
  /** Name order of Risk Apps. */
  sortOrder: SortOrder;
  /** App type filter of Risk Apps. */
  lastListFilter: AppTypeFilter;
  /** Last confirmation of the overwrite warning. It never suppresses that warning. */
  warningAcknowledgedAt: string | null;
  appListSort: AppSort;
  uninstallerSort: AppSort;
  savesSplitApks: boolean;
  theme: ThemePreference;
  /** Null follows the device. */
  language: Language | null;
}
