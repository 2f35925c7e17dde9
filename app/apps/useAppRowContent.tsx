import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import type { RowContentProps } from '@/components/list/RowContent';
import { SpecialAccessBadge } from '@/components/risk/SpecialAccessBadge';
import { getAppIconSource, isPlaceholderDate } from '@/domain/apps/appFacts';
import type { AppWithUsage } from '@/domain/apps/usage';
import { useFormatters } from '@/providers/LanguageProvider';
import type { AppSortKey } from '@/types/settings';

/** What every app row shows. A list that is sorted by a date also shows that date. */
export function useAppRowContent(app: AppWithUsage, sortKey: AppSortKey = 'NAME'): RowContentProps {
  const { t } = useTranslation();
  const { formatSize, formatDate } = useFormatters();

  function describeDate(key: 'apps.installedOn' | 'apps.updatedOn', isoDate: string): string {
    return isPlaceholderDate(isoDate)
      ? t('apps.preinstalled')
      : t(key, { date: formatDate(isoDate) });
  }

  const details = [`${app.versionName} · ${formatSize(app.sizeBytes)}`];
  if (sortKey === 'INSTALLED_AT') details.push(describeDate('apps.installedOn', app.installedAt));
  if (sortKey === 'UPDATED_AT') details.push(describeDate('apps.updatedOn', app.updatedAt));
  if (app.lastUsedAt === null) details.push(t('uninstaller.noRecordedUse'));
  if (app.lastUsedAt)
    details.push(t('uninstaller.lastUsedOn', { date: formatDate(app.lastUsedAt) }));

  return {
    iconSource: getAppIconSource(app),
    title: app.label,
    packageName: app.packageName,
    details,
    tags: (
      <>
        {!app.isEnabled && <Badge icon={Ban} label={t('apps.disabled')} />}
        <SpecialAccessBadge app={app} />
      </>
    ),
  };
}
