import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { SelectionStore } from '@/stores/selectionStore';

import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { ScreenHeader } from '../ScreenHeader';

interface SelectAllButtonProps {
  selection: SelectionStore;
  /** The rows that the search and filters leave. Select All selects exactly these. */
  visibleKeys: string[];
}

interface SelectionHeaderProps extends SelectAllButtonProps {
  title: string;
  trailing?: ReactNode;
  children?: ReactNode;
}

/** A ScreenHeader that shows the count, Close and Select All while rows are selected. */
export function SelectionHeader({
  selection,
  visibleKeys,
  title,
  trailing,
  children,
}: SelectionHeaderProps) {
  const { t } = useTranslation();
  const selectedCount = useStore(selection, (state) => state.selectedKeys.size);
  const { clearSelection } = selection.getState();

  if (selectedCount === 0) {
    return (
      <ScreenHeader title={title} trailing={trailing}>
        {children}
      </ScreenHeader>
    );
  }
  return (
    <ScreenHeader
      title={t('selection.count', { count: selectedCount })}
      leading={
        <IconButton icon={X} accessibilityLabel={t('selection.close')} onPress={clearSelection} />
      }
      trailing={<SelectAllButton selection={selection} visibleKeys={visibleKeys} />}
    >
      {children}
    </ScreenHeader>
  );
}

export function SelectAllButton({ selection, visibleKeys }: SelectAllButtonProps) {
  const { t } = useTranslation();
  return (
    <Button
      variant="text"
      label={t('selection.selectAll')}
      isDisabled={visibleKeys.length === 0}
      onPress={() => selection.getState().selectKeys(visibleKeys)}
      style={styles.selectAll}
    />
  );
}

const styles = StyleSheet.create({
  selectAll: { maxWidth: '45%' },
});
