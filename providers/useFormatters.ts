import { useTranslation } from 'react-i18next';

import { getFormatters } from '@/utils/formatters';

import { useLanguage } from './LanguageProvider';

/** Formatters for the current language. */
export function useFormatters() {
  const { t } = useTranslation();
  const formatters = getFormatters(useLanguage());

  /** "a, b and c". Hermes has no Intl.ListFormat. */
  function formatList(items: string[]): string {
    if (items.length < 2) return items.join('');
    return t('common.list', {
      leadingItems: items.slice(0, -1).join(', '),
      lastItem: items.at(-1),
    });
  }

  return { ...formatters, formatList };
}
