interface MessageTree {
  [key: string]: string | MessageTree;
}

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

/** Maps each dotted key path in `tree` to its message. */
export function flattenMessages(tree: MessageTree, keyPrefix = ''): Record<string, string> {
  return Object.fromEntries(
    Object.entries(tree).flatMap(([key, value]) =>
      typeof value === 'string'
        ? [[keyPrefix + key, value]]
        : Object.entries(flattenMessages(value, `${keyPrefix}${key}.`)),
    ),
  );
}

export function isPluralKey(key: string): boolean {
  return PLURAL_SUFFIX_PATTERN.test(key);
}

export function removePluralSuffix(key: string): string {
  return key.replace(PLURAL_SUFFIX_PATTERN, '');
}
