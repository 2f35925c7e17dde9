import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppListCaption } from '@/app/apps/AppListCaption';
import { SortButton } from '@/app/apps/SortButton';
import { EmptyState, NoMatchesState } from '@/components/EmptyState';
import { FilterPills } from '@/components/FilterPills';
import { CatalogList } from '@/components/list/CatalogList';
import { BottomBar, Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { SelectAllButton, SelectionHeader } from '@/components/selection/SelectionHeader';
import { useSelectedItems, useSelection } from '@/components/selection/useSelection';
import { getPackageName } from '@/domain/apps/appFacts';
import { filterByQuery } from '@/domain/apps/search';
import { sortApps } from '@/domain/apps/sortApps';
import { filterUnusedApps } from '@/domain/apps/usage';
import { useSettingsStore, useStores } from '@/providers/StoresProvider';
import type { SelectionStore } from '@/stores/selectionStore';
import type { InstalledApp } from '@/types/app';
import type { ScreenProps } from '@/types/navigation';
import type { AppSort } from '@/types/settings';

import { LargestAppsCard } from './LargestAppsCard';
import { UninstallerRow } from './UninstallerRow';
import { UsageAccessCard } from './UsageAccessCard';
import { useRemovableApps } from './useRemovableApps';

const NO_FILTER = 0;
const UNUSED_DAY_COUNTS = [30, 90] as const;
const NAME_SORT: AppSort = { key: 'NAME', order: 'ASC' };

export function UninstallerScreen({ navigation }: ScreenProps<'Uninstaller'>) {
  const { t } = useTranslation();
  const { settingsStore } = useStores();
  const storedSort = useSettingsStore((settings) => settings.uninstallerSort);
  const { apps, usageMeasuredAtMs, includesAppData } = useRemovableApps();
  const [query, setQuery] = useState('');
  const [chosenDayCount, setChosenDayCount] = useState(NO_FILTER);
  const selection = useSelection(apps.map(getPackageName));

  const hasUsage = usageMeasuredAtMs !== null;
  const sort = storedSort.key === 'LAST_USED_AT' && !hasUsage ? NAME_SORT : storedSort;
  const dayCount = hasUsage ? chosenDayCount : NO_FILTER;
  const matchingApps = filterByQuery(sortApps(apps, sort), query);
  const getUnusedApps = (days: number) =>
    hasUsage && days !== NO_FILTER
      ? filterUnusedApps(matchingApps, days, usageMeasuredAtMs)
      : matchingApps;
  const visibleApps = getUnusedApps(dayCount);
  const visibleKeys = visibleApps.map(getPackageName);
  const isOverview = query === '' && dayCount === NO_FILTER && apps.length > 0;
  const sizeNote = t(includesAppData ? 'uninstaller.sizeWithData' : 'uninstaller.sizeWithoutData');
  const openDetails = (packageName: string) => navigation.navigate('AppDetails', { packageName });

  return (
    <Screen>
      <SelectionHeader
        selection={selection}
        visibleKeys={visibleKeys}
        title={t('uninstaller.title')}
        trailing={
          <>
            <SortButton
              sort={sort}
              hasUsage={hasUsage}
              onChange={(uninstallerSort) => settingsStore.setState({ uninstallerSort })}
            />
            <SelectAllButton
              selection={selection}
              visibleKeys={visibleKeys}
              minWindowWidthForText={380}
            />
          </>
        }
      >
        <SearchField placeholder={t('common.searchPlaceholder')} onQueryChange={setQuery} />
        {hasUsage && (
          <FilterPills
            accessibilityLabel={t('uninstaller.filter')}
            options={[NO_FILTER, ...UNUSED_DAY_COUNTS].map((days) => ({
              value: days,
              label:
                days === NO_FILTER
                  ? t('uninstaller.filterAll')
                  : t('uninstaller.filterUnused', { days }),
              count: getUnusedApps(days).length,
            }))}
            value={dayCount}
            onChange={setChosenDayCount}
          />
        )}
      </SelectionHeader>
      <CatalogList
        items={visibleApps}
        getKey={getPackageName}
        renderItem={(app) => (
          <UninstallerRow
            app={app}
            sortKey={sort.key}
            selection={selection}
            onOpenDetails={openDetails}
          />
        )}
        header={
          <>
            {isOverview && <LargestAppsCard apps={apps} sizeNote={sizeNote} />}
            {isOverview && (
              <UsageAccessCard onAccessRequest={() => setChosenDayCount(UNUSED_DAY_COUNTS[0])} />
            )}
            <AppListCaption
              selection={selection}
              apps={apps}
              visibleApps={visibleApps}
              hint={sizeNote}
            />
          </>
        }
        emptyState={
          <UninstallerEmptyState appCount={apps.length} matchCount={matchingApps.length} />
        }
        scrollResetKey={[query, dayCount, sort.key, sort.order].join()}
      />
      {apps.length > 0 && <UninstallBar selection={selection} apps={apps} />}
    </Screen>
  );
}

function UninstallerEmptyState({ appCount, matchCount }: { appCount: number; matchCount: number }) {
  const { t } = useTranslation();
  if (appCount === 0)
    return (
      <EmptyState
        icon={Trash2}
        title={t('uninstaller.emptyTitle')}
        message={t('uninstaller.emptyMessage')}
      />
    );
  if (matchCount === 0) return <NoMatchesState />;
  return (
    <EmptyState
      icon={CalendarCheck}
      tone="success"
      title={t('uninstaller.noUnusedTitle')}
      message={t('uninstaller.noUnusedMessage')}
    />
  );
}

function UninstallBar({ selection, apps }: { selection: SelectionStore; apps: InstalledApp[] }) {
  const { t } = useTranslation();
  const { jobActions } = useStores();
  const packageNames = useSelectedItems(selection, apps, getPackageName).map(getPackageName);
  return (
    <BottomBar
      buttons={[
        {
          label: t('uninstaller.uninstallCount', { selectedCount: packageNames.length }),
          icon: Trash2,
          isDisabled: packageNames.length === 0,
          onPress: () => jobActions.uninstallApps(packageNames),
        },
      ]}
    />
  );
}
