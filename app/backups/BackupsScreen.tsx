import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterPills } from '@/components/FilterPills';
import { IconButton } from '@/components/IconButton';
import { SearchField } from '@/components/SearchField';
import { SelectionHeader } from '@/components/selection/SelectionHeader';
import { useSelection } from '@/components/selection/useSelection';
import { filterByQuery } from '@/domain/apps/search';
import { useBackupStore } from '@/providers/StoresProvider';

import { BackupList } from './BackupList';
import { BackupsBoundary } from './BackupsBoundary';
import { BackupSelectionBar } from './BackupSelectionBar';
import { BackupSheet } from './BackupSheet';
import { BackupsMenu } from './BackupsMenu';
import { getStem } from './getStem';
import { useStateFilter } from './useStateFilter';

/** A list of up to this many rows fits on one screen, so its search starts collapsed. */
const MAX_SHORT_LIST_LENGTH = 5;

export function BackupsScreen() {
  const { t } = useTranslation();
  return (
    <BackupsBoundary title={t('backups.title')}>
      <BackupsContent />
    </BackupsBoundary>
  );
}

function BackupsContent() {
  const { t } = useTranslation();
  const backups = useBackupStore((state) => state.entries);
  const [query, setQuery] = useState('');
  const [isSearchRequested, setIsSearchRequested] = useState(false);
  const [openStem, setOpenStem] = useState<string | null>(null);
  const selection = useSelection(backups.map(getStem));
  const { stateFilter, setStateFilter, filterOptions, hasMultipleStates, visibleBackups } =
    useStateFilter(backups, filterByQuery(backups, query));
  const openBackup = backups.find((backup) => backup.stem === openStem);
  const isFiltered = query !== '' || stateFilter !== 'ALL';
  const isSearchShown = isSearchRequested || isFiltered || backups.length > MAX_SHORT_LIST_LENGTH;

  return (
    <>
      <SelectionHeader
        selection={selection}
        visibleKeys={visibleBackups.map(getStem)}
        title={t('backups.title')}
        trailing={
          <>
            {!isSearchShown && backups.length > 0 && (
              <IconButton
                icon={Search}
                accessibilityLabel={t('backups.search')}
                onPress={() => setIsSearchRequested(true)}
              />
            )}
            <BackupsMenu />
          </>
        }
      >
        {isSearchShown && (
          <SearchField
            placeholder={t('common.searchPlaceholder')}
            autoFocus={isSearchRequested}
            onQueryChange={setQuery}
          />
        )}
        {isSearchShown && hasMultipleStates && (
          <FilterPills
            accessibilityLabel={t('backups.filter')}
            options={filterOptions}
            value={stateFilter}
            onChange={setStateFilter}
          />
        )}
      </SelectionHeader>
      <BackupList
        backups={backups}
        visibleBackups={visibleBackups}
        selection={selection}
        scrollResetKey={[query, stateFilter].join()}
        onOpen={setOpenStem}
      />
      <BackupSelectionBar selection={selection} backups={backups} />
      {openBackup && <BackupSheet backup={openBackup} onDismiss={() => setOpenStem(null)} />}
    </>
  );
}
