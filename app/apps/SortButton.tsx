import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { ChoiceSheet } from '@/components/overlay/ChoiceSheet';
import type { AppSort } from '@/types/settings';

const SORTS: AppSort[] = [
  { key: 'NAME', order: 'ASC' },
  { key: 'NAME', order: 'DESC' },
  { key: 'SIZE', order: 'DESC' },
  { key: 'SIZE', order: 'ASC' },
  { key: 'INSTALLED_AT', order: 'DESC' },
  { key: 'INSTALLED_AT', order: 'ASC' },
  { key: 'UPDATED_AT', order: 'DESC' },
  { key: 'UPDATED_AT', order: 'ASC' },
  { key: 'LAST_USED_AT', order: 'DESC' },
  { key: 'LAST_USED_AT', order: 'ASC' },
];

interface SortButtonProps {
  sort: AppSort;
  hasUsage?: boolean;
  onChange(sort: AppSort): void;
}

export function SortButton({ sort, hasUsage = false, onChange }: SortButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const sorts = SORTS.filter(({ key }) => hasUsage || key !== 'LAST_USED_AT');
  return (
    <>
      <IconButton
        icon={ArrowUpDown}
        accessibilityLabel={t('sort.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={t('sort.title')}
          choices={sorts.map((value) => ({ value, label: t(`sort.${value.key}.${value.order}`) }))}
          value={sorts.find(({ key, order }) => key === sort.key && order === sort.order)}
          onChange={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
