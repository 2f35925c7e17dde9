import ListChecks from 'lucide-react-native/icons/list-checks';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { usePalette } from '@/providers/useAppTheme';
import type { SelectionStore } from '@/stores/selectionStore';

import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { ScreenHeader } from '../ScreenHeader';

interface SelectionProps {
  selection: SelectionStore;
  /** The rows that the search and filters leave. Select All selects exactly these. */
  visibleKeys: string[];
}

interface SelectAllButtonProps extends SelectionProps {
  /** At a font scale of 1. A narrower window gets an icon, which leaves room for the title. */
  minWindowWidthForText?: number;
}

interface SelectionHeaderProps extends SelectionProps {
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

export function SelectAllButton({
  selection,
  visibleKeys,
  minWindowWidthForText = 320,
}: SelectAllButtonProps) {
  const { t } = useTranslation();
  const { primary } = usePalette();
  const { width, fontScale } = useWindowDimensions();
  const label = t('selection.selectAll');
  const buttonProps = {
    isDisabled: visibleKeys.length === 0,
    onPress: () => selection.getState().selectKeys(visibleKeys),
  };
  return width < minWindowWidthForText * fontScale ? (
    <IconButton icon={ListChecks} color={primary} accessibilityLabel={label} {...buttonProps} />
  ) : (
    <Button variant="text" label={label} {...buttonProps} />
  );
}
