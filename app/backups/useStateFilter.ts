import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FilterOption } from '@/components/FilterPills';
import type { BackupEntry, BackupState } from '@/types/backup';

type StateFilter = BackupState | 'ALL';

// States that need attention come first, because the later pills are scrolled out of view.
const FILTER_STATES: BackupState[] = [
  'DAMAGED',
  'UNREADABLE',
  'INCOMPATIBLE',
  'OUTDATED',
  'BASE_ONLY',
  'SAVED',
  'NOT_INSTALLED',
  'UNCHECKED',
  'OLDER_VERSION',
];

/** One option for each state in `backups`. The counts are those of `searchResults`. */
export function useStateFilter(backups: BackupEntry[], searchResults: BackupEntry[]) {
  const { t } = useTranslation();
  const [stateFilter, setStateFilter] = useState<StateFilter>('ALL');
  const states = FILTER_STATES.filter((state) => filterByState(backups, state).length > 0);
  // A job can remove the last backup of the chosen state, and with it that state's pill.
  if (stateFilter !== 'ALL' && !states.includes(stateFilter)) setStateFilter('ALL');

  const filterOptions: FilterOption<StateFilter>[] = [
    { value: 'ALL', label: t('backups.all'), count: searchResults.length },
    ...states.map((state) => ({
      value: state,
      label: t(`backups.state.${state}`),
      count: filterByState(searchResults, state).length,
    })),
  ];
  return {
    stateFilter,
    setStateFilter,
    filterOptions,
    hasMultipleStates: states.length > 1,
    visibleBackups: filterByState(searchResults, stateFilter),
  };
}

function filterByState(backups: BackupEntry[], stateFilter: StateFilter): BackupEntry[] {
  return stateFilter === 'ALL' ? backups : backups.filter((backup) => backup.state === stateFilter);
}
