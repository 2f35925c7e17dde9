export const MAX_BATCH_ITEM_COUNT = 100;
export const FREE_SPACE_FACTOR = 1.1;
export const SEARCH_DEBOUNCE_MS = 200;
export const MAX_METADATA_BYTES = 1_000_000;
export const MAX_ARCHIVE_ENTRIES_PER_APP = 2_000;
