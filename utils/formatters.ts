import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';

import type { Language } from '@/types/settings';

// Decimal units, as in Android's storage settings.
const KILOBYTE = 1e3;
const MEGABYTE = 1e6;
const GIGABYTE = 1e9;

const DATE_LOCALES = { en: enGB, es, de };

export interface Formatters {
  formatSize(sizeBytes: number): string;
  formatMegabytes(sizeBytes: number): string;
  formatDate(isoDate: string): string;
}

function createFormatters(language: Language): Formatters {
  const decimalFormat = new Intl.NumberFormat(language, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });

  function formatMegabytes(sizeBytes: number): string {
    return `${decimalFormat.format(sizeBytes / MEGABYTE)} MB`;
  }

  function formatSize(sizeBytes: number): string {
    if (sizeBytes >= GIGABYTE) return `${decimalFormat.format(sizeBytes / GIGABYTE)} GB`;
    if (sizeBytes >= MEGABYTE || sizeBytes === 0) return formatMegabytes(sizeBytes);
    return `${Math.ceil(sizeBytes / KILOBYTE)} kB`;
  }

  function formatDate(isoDate: string): string {
    return format(new Date(isoDate), 'PP', { locale: DATE_LOCALES[language] });
  }

  return { formatSize, formatMegabytes, formatDate };
}

const formattersByLanguage = new Map<Language, Formatters>();

/** Cached, because constructing an Intl.NumberFormat is slow on Hermes. */
export function getFormatters(language: Language): Formatters {
  const formatters = formattersByLanguage.get(language) ?? createFormatters(language);
  formattersByLanguage.set(language, formatters);
  return formatters;
}
