import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { PressableCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconDisc } from '@/components/IconDisc';
import { CatalogList } from '@/components/list/CatalogList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SearchField } from '@/components/SearchField';
import { SPACING } from '@/config/theme';
import { createSearchText, filterByQuery } from '@/domain/apps/search';
import { countAppsByPermission, sortPermissionNames } from '@/domain/permissions/permissionLists';
import { getPermissionInfo } from '@/domain/permissions/permissionTable';
import {
  formatPermissionName,
  getBundledPermissionText,
} from '@/domain/permissions/permissionText';
import { useLanguage } from '@/providers/LanguageProvider';
import { useAppStore } from '@/providers/StoresProvider';

import { getPermissionAppearance } from './areaAppearance';
import { PermissionSummary } from './PermissionSummary';

interface PermissionEntry {
  name: string;
  appCount: number;
  searchText: string;
}

export function AllPermissionsScreen() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const entries = filterByQuery(usePermissionEntries(), query);
  return (
    <Screen>
      <ScreenHeader title={t('permissions.allTitle')}>
        <SearchField placeholder={t('permissions.searchPlaceholder')} onQueryChange={setQuery} />
      </ScreenHeader>
      <CatalogList
        items={entries}
        getKey={({ name }) => name}
        renderItem={(entry) => <PermissionEntryRow entry={entry} />}
        scrollResetKey={query}
        caption={t('permissions.permissionCount', { count: entries.length })}
        emptyState={
          <EmptyState
            icon={SearchX}
            title={t('permissions.noMatches')}
            message={t('permissions.noMatchesHint')}
          />
        }
      />
    </Screen>
  );
}

function usePermissionEntries(): PermissionEntry[] {
  const { t } = useTranslation();
  const language = useLanguage();
  const appCounts = countAppsByPermission(useAppStore((state) => state.catalog.apps));
  return sortPermissionNames(appCounts.keys()).map((name) => {
    const text = getBundledPermissionText(name, language);
    const area = getPermissionInfo(name)?.area;
    const searchText = createSearchText(
      name,
      text?.title ?? formatPermissionName(name),
      text?.description ?? '',
      area ? t(`areas.title.${area}`) : '',
    );
    return { name, appCount: appCounts.get(name) ?? 0, searchText };
  });
}

function PermissionEntryRow({ entry: { name, appCount } }: { entry: PermissionEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PressableCard
      testID={`permission-row-${name}`}
      onPress={() => navigation.navigate('PermissionApps', { permissionName: name })}
      style={styles.row}
      contentStyle={styles.rowContent}
    >
      <IconDisc {...getPermissionAppearance(name)} size={40} />
      <PermissionSummary
        permissionName={name}
        trailing={<Badge label={t('common.appCount', { count: appCount })} />}
      />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: SPACING.sm },
  rowContent: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md },
});
