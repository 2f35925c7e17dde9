import { createI18n } from '@/locales/createI18n';
import { ERROR_CODES } from '@/types/errors';
import { LANGUAGES, type Language } from '@/types/settings';

import { flattenMessages, isPluralKey, removePluralSuffix } from './messages';

const TOKEN_PATTERN = /\{\{.*?\}\}|<.*?>/g;

const englishMessages = getMessages('en');

/** Reads the registered resources, so that an unregistered locale file also fails. */
function getMessages(language: Language): Record<string, string> {
  return flattenMessages(createI18n(language).getResourceBundle(language, 'translation'));
}

/** The English keys, with one plural form for each plural category of `language`. */
function getExpectedKeys(language: Language): string[] {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = Object.keys(englishMessages).flatMap((key) =>
    isPluralKey(key)
      ? pluralCategories.map((category) => `${removePluralSuffix(key)}_${category}`)
      : [key],
  );
  return [...new Set(keys)];
}

/** A plural category that English lacks corresponds to the English `_other` form. */
function getEnglishMessage(key: string): string | undefined {
  return englishMessages[key] ?? englishMessages[`${removePluralSuffix(key)}_other`];
}

function getSortedTokens(message = ''): string[] {
  return [...(message.match(TOKEN_PATTERN) ?? [])].sort();
}

describe.each(LANGUAGES)('the %s locale', (language) => {
  const messages = getMessages(language);
  const keys = Object.keys(messages);
  const expectedKeys = getExpectedKeys(language);

  it('has every English key, in each of its plural categories', () => {
    expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([]);
  });

  it('has no extra key', () => {
    expect(keys.filter((key) => !expectedKeys.includes(key))).toEqual([]);
  });

  it('has no empty message', () => {
    expect(keys.filter((key) => !messages[key]?.trim())).toEqual([]);
  });

  it('has one message for each error code', () => {
    const errorKeys = keys.filter((key) => key.startsWith('errors.'));
    expect(new Set(errorKeys)).toEqual(new Set(ERROR_CODES.map((code) => `errors.${code}`)));
  });
});

it.each(LANGUAGES.filter((language) => language !== 'en'))(
  'uses the English placeholders and tags in every %s message',
  (language) => {
    const mismatches = Object.entries(getMessages(language))
      .map(([key, message]) => ({
        key,
        actualTokens: getSortedTokens(message).join(' '),
        expectedTokens: getSortedTokens(getEnglishMessage(key)).join(' '),
      }))
      .filter(({ actualTokens, expectedTokens }) => actualTokens !== expectedTokens);

    expect(mismatches).toEqual([]);
  },
);

it.each([
  ['es', 0, '0 guardadas'],
  ['es', 1, '1 guardada'],
  ['es', 1_000_000, '1000000 guardadas'],
  ['de', 1_000_000, '1000000 gesichert'],
] as const)('selects the %s plural form for count %d', (language, count, expectedText) => {
  expect(createI18n(language).t('job.count.saved', { count })).toBe(expectedText);
});
