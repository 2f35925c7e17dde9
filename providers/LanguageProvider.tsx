import { useLocales } from 'expo-localization';
import { useMemo, type ReactNode } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';

import { createI18n } from '@/locales/createI18n';
import { LANGUAGES, type Language } from '@/types/settings';

interface LanguageProviderProps {
  /** Null follows the device. */
  preference: Language | null;
  children: ReactNode;
}

export function LanguageProvider({ preference, children }: LanguageProviderProps) {
  const deviceLanguageCodes = useLocales().map((locale) => locale.languageCode);
  const language = preference ?? findSupportedLanguage(deviceLanguageCodes);
  const i18n = useMemo(() => createI18n(language), [language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}

export function useLanguage(): Language {
  return findSupportedLanguage([useTranslation().i18n.language]);
}

function findSupportedLanguage(languageCodes: (string | null)[]): Language {
  return languageCodes.find(isSupportedLanguage) ?? 'en';
}

function isSupportedLanguage(languageCode: string | null): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}
