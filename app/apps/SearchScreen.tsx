import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { EmptyState, NoMatchesState } from '@/components/EmptyState';
import { CatalogList } from '@/components/list/CatalogList';
import { ListRow } from '@/components/list/ListRow';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SearchField } from '@/components/SearchField';
import { getPackageName } from '@/domain/apps/appFacts';
import { filterByQuery } from '@/domain/apps/search';
import { useAppStore } from '@/providers/StoresProvider';
import type { CatalogApp } from '@/types/app';
import type { ScreenProps } from '@/types/navigation';

import { AppTypeChip } from './AppTypeChip';
import { useAppRowContent } from './useAppRowContent';

export function SearchScreen({ navigation }: ScreenProps<'Search'>) {
  const { t } = useTranslation();
  const apps = useAppStore((state) => state.catalog.apps);
  const [query, setQuery] = useState('');
  const results = query === '' ? [] : filterByQuery(apps, query);
  const openDetails = (packageName: string) => navigation.navigate('AppDetails', { packageName });

  return (
    <Screen>
      <ScreenHeader title={t('search.title')}>
        <SearchField
          autoFocus
          placeholder={t('common.searchPlaceholder')}
          onQueryChange={setQuery}
        />
      </ScreenHeader>
      <CatalogList
        items={results}
        getKey={getPackageName}
        renderItem={(app) => <SearchResultRow app={app} onOpen={openDetails} />}
        header={
          results.length > 0 && (
            <AppText variant="caption" color="secondary" accessibilityLiveRegion="polite">
              {t('search.resultCount', { count: results.length })}
            </AppText>
          )
        }
        emptyState={
          query === '' ? (
            <EmptyState
              icon={Search}
              title={t('search.introTitle')}
              message={t('search.introMessage')}
            />
          ) : (
            <NoMatchesState />
          )
        }
        scrollResetKey={query}
      />
    </Screen>
  );
}

interface SearchResultRowProps {
  app: CatalogApp;
  onOpen(packageName: string): void;
}

function SearchResultRow({ app, onOpen }: SearchResultRowProps) {
  const content = useAppRowContent(app);
  return (
    <ListRow
      {...content}
      testID={`app-row-${app.packageName}`}
      badge={<AppTypeChip app={app} />}
      onPress={() => onOpen(app.packageName)}
    />
  );
}
