const COMBINING_MARKS = /[\u0300-\u036f]/g;

function normalizeText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();
}

/** Joins `fields` with a line break, so that a query cannot match across two of them. */
export function createSearchText(...fields: string[]): string {
  return normalizeText(fields.join('\n'));
}

/** Ignores case, accents and surrounding spaces. A blank `query` matches every item. */
export function filterByQuery<Item extends { searchText: string }>(
  items: Item[],
  query: string,
): Item[] {
  const normalizedQuery = normalizeText(query.trim());
  if (normalizedQuery === '') return items;
  return items.filter((item) => item.searchText.includes(normalizedQuery));
}
