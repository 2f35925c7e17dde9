import { useLocales } from 'expo-localization';
import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '@/locales/createI18n';
import { LANGUAGES, type Language } from '@/types/settings';
import { getFormatters } from '@/utils/formatters';

const LocaleContext = createContext<ReturnType<typeof createLocale> | null>(null);

interface LanguageProviderProps {
  /** Null follows the device. */
  preference: Language | null;
  children: ReactNode;
}

export function LanguageProvider({ preference, children }: LanguageProviderProps) {
  const deviceLanguageCodes = useLocales().map((locale) => locale.languageCode);
  const language = preference ?? deviceLanguageCodes.find(isSupportedLanguage) ?? 'en';
  const locale = useMemo(() => createLocale(language), [language]);
  return (
    <LocaleContext value={locale}>
      <I18nextProvider i18n={locale.i18n}>{children}</I18nextProvider>
    </LocaleContext>
  );
}

export function useLanguage(): Language {
  return useLocale().language;
}

export function useFormatters() {
  return useLocale().formatters;
}

function useLocale() {
  const locale = useContext(LocaleContext);
  if (!locale) throw new Error('useLocale requires a LanguageProvider ancestor.');
  return locale;
}

function createLocale(language: Language) {
  const i18n = createI18n(language);

  /** "a, b and c". Hermes has no Intl.ListFormat. */
  function formatList(items: string[]): string {
    if (items.length < 2) return items.join('');
    const leadingItems = items.slice(0, -1).join(', ');
    return i18n.t('common.list', { leadingItems, lastItem: items.at(-1) });
  }

  return { language, i18n, formatters: { ...getFormatters(language), formatList } };
}

function isSupportedLanguage(languageCode: string | null): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}
