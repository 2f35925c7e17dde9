import { useTranslation } from 'react-i18next';

import { APP_TYPE_FILTERS, type AppTypeFilter } from '@/types/settings';

import { FilterPills } from '../FilterPills';

interface AppTypePillsProps {
  value: AppTypeFilter;
  onChange(value: AppTypeFilter): void;
}

export function AppTypePills({ value, onChange }: AppTypePillsProps) {
  const { t } = useTranslation();
  return (
    <FilterPills
      accessibilityLabel={t('risk.typeFilter.label')}
      options={APP_TYPE_FILTERS.map((filter) => ({
        value: filter,
        label: t(`risk.typeFilter.${filter}`),
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
