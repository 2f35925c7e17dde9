import Archive from 'lucide-react-native/icons/archive';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/Button';
import { EmptyState, NoMatchesState } from '@/components/EmptyState';
import { CatalogList } from '@/components/list/CatalogList';
import { BottomBar, Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { SelectionHeader } from '@/components/selection/SelectionHeader';
import { useSelectedItems, useSelection } from '@/components/selection/useSelection';
import { canUninstallApp, getPackageName } from '@/domain/apps/appFacts';
import { filterByQuery } from '@/domain/apps/search';
import { sortApps } from '@/domain/apps/sortApps';
import { useAppStore, useSettingsStore, useStores } from '@/providers/StoresProvider';
import type { SelectionStore } from '@/stores/selectionStore';
import type { CatalogApp } from '@/types/app';
import type { ScreenProps } from '@/types/navigation';

import { AppListCaption } from './AppListCaption';
import { AppListRow } from './AppListRow';
import { AppOptionsSheet } from './AppOptionsSheet';
import { SortButton } from './SortButton';

export function AppListScreen({ route, navigation }: ScreenProps<'AppList'>) {
  const { appType } = route.params;
  const { t } = useTranslation();
  const { settingsStore } = useStores();
  const apps = useAppStore((state) =>
    appType === 'USER' ? state.catalog.userApps : state.catalog.systemApps,
  );
  const sort = useSettingsStore((settings) => settings.appListSort);
  const [query, setQuery] = useState('');
  const [openPackageName, setOpenPackageName] = useState<string | null>(null);
  const selection = useSelection(apps.map(getPackageName));
  const visibleApps = filterByQuery(sortApps(apps, sort), query);
  const openApp = apps.find((app) => app.packageName === openPackageName);

  return (
    <Screen>
      <SelectionHeader
        selection={selection}
        visibleKeys={visibleApps.map(getPackageName)}
        title={t(`apps.title.${appType}`)}
        trailing={
          <SortButton
            sort={sort}
            onChange={(appListSort) => settingsStore.setState({ appListSort })}
          />
        }
      >
        <SearchField placeholder={t('common.searchPlaceholder')} onQueryChange={setQuery} />
      </SelectionHeader>
      <CatalogList
        items={visibleApps}
        getKey={getPackageName}
        renderItem={(app) => (
          <AppListRow
            app={app}
            sortKey={sort.key}
            selection={selection}
            onOpen={setOpenPackageName}
          />
        )}
        header={
          <AppListCaption
            selection={selection}
            apps={apps}
            visibleApps={visibleApps}
            hint={t('selection.hint')}
          />
        }
        emptyState={
          query === '' ? (
            <EmptyState
              icon={LayoutGrid}
              title={t(`apps.empty.${appType}`)}
              message={t(`apps.emptyHint.${appType}`)}
            />
          ) : (
            <NoMatchesState />
          )
        }
        scrollResetKey={[query, sort.key, sort.order].join()}
      />
      <SelectionBar selection={selection} apps={apps} />
      {openApp && (
        <AppOptionsSheet
          app={openApp}
          onOpenDetails={() =>
            navigation.navigate('AppDetails', { packageName: openApp.packageName })
          }
          onDismiss={() => setOpenPackageName(null)}
        />
      )}
    </Screen>
  );
}

function SelectionBar({ selection, apps }: { selection: SelectionStore; apps: CatalogApp[] }) {
  const { t } = useTranslation();
  const { jobActions, deviceInfo } = useStores();
  const selectedApps = useSelectedItems(selection, apps, getPackageName);
  if (selectedApps.length === 0) return null;

  const removableApps = selectedApps.filter((app) =>
    canUninstallApp(app, deviceInfo.ownPackageName),
  );
  const uninstallButton: ButtonProps = {
    label: t('common.uninstall'),
    icon: Trash2,
    variant: 'secondary',
    onPress: () => jobActions.uninstallApps(removableApps.map(getPackageName)),
  };
  const saveButton: ButtonProps = {
    label: t('common.save'),
    icon: Archive,
    onPress: () => jobActions.backUpApps(selectedApps.map(getPackageName)),
  };
  return (
    <BottomBar buttons={removableApps.length > 0 ? [uninstallButton, saveButton] : [saveButton]} />
  );
}
