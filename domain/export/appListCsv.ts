import { format } from 'date-fns/format';
import type { TFunction } from 'i18next';
import Papa from 'papaparse';

import { getAppType, isPlaceholderDate } from '@/domain/apps/appFacts';
import type { CatalogApp } from '@/types/app';
import { PERMISSION_AREAS } from '@/types/permission';

const DATE_PATTERN = 'yyyy-MM-dd';
// papaparse's default pattern misses a value that contains a line break. Some spreadsheets also
// evaluate the full-width forms.
const FORMULA_PATTERN = /^[=+\-@\t\r\n＝＋－＠]/;

const COLUMN_KEYS = [
  'name',
  'packageName',
  'version',
  'type',
  'size',
  'installedAt',
  'updatedAt',
  'risk',
  'permissionAreas',
] as const;

type Row = Record<(typeof COLUMN_KEYS)[number], string | number | null>;

function formatDateCell(isoDate: string): string | null {
  return isPlaceholderDate(isoDate) ? null : format(new Date(isoDate), DATE_PATTERN);
}

function createRow(app: CatalogApp, t: TFunction): Row {
  const areas = PERMISSION_AREAS.filter((area) => app.risk?.requestedAreas.includes(area));
  return {
    name: app.label,
    packageName: app.packageName,
    version: app.versionName,
    type: t(`apps.type.${getAppType(app)}`),
    size: app.sizeBytes,
    installedAt: formatDateCell(app.installedAt),
    updatedAt: formatDateCell(app.updatedAt),
    risk: t(`risk.badge.${app.risk?.level ?? 'UNKNOWN'}`),
    permissionAreas: areas.map((area) => t(`areas.title.${area}`)).join(', '),
  };
}

export function createAppListFileName(date: Date): string {
  return `sparekeep-apps-${format(date, DATE_PATTERN)}.csv`;
}

/** Starts with a byte order mark, without which Excel decodes the file in a legacy code page. */
export function createAppListCsv(apps: CatalogApp[], t: TFunction): string {
  const fields = COLUMN_KEYS.map((key) => t(`appListCsv.${key}`));
  const data = apps
    .map((app) => createRow(app, t))
    .map((row) => COLUMN_KEYS.map((key) => row[key]));
  const csv = Papa.unparse(
    { fields, data },
    { escapeFormulae: FORMULA_PATTERN, quotes: (value) => typeof value === 'string' },
  );
  return Papa.BYTE_ORDER_MARK + csv;
}
