import { useTranslation } from 'react-i18next';

import { useStores } from '@/providers/StoresProvider';
import type { SelectionStore } from '@/stores/selectionStore';

import { CheckMark } from '../CheckMark';
import { useIsSelected, useIsSelecting } from './useSelection';
import { ListRow, type ListRowProps } from '../list/ListRow';

interface SelectableRowProps extends ListRowProps {
  selection: SelectionStore;
  selectionKey: string;
}

/** A long press starts selection mode, in which a press toggles the row. */
export function SelectableRow({
  selection,
  selectionKey,
  onPress,
  badge,
  ...rowProps
}: SelectableRowProps) {
  const { t } = useTranslation();
  const { systemUi } = useStores().services;
  const isSelecting = useIsSelecting(selection);
  const isSelected = useIsSelected(selection, selectionKey);
  const toggleRow = () => selection.getState().toggleKey(selectionKey);

  function handleLongPress() {
    systemUi.playLongPressHaptic();
    toggleRow();
  }

  if (isSelecting) {
    return (
      <ListRow
        {...rowProps}
        isSelected={isSelected}
        trailing={<CheckMark isChecked={isSelected} />}
        onPress={toggleRow}
        onLongPress={handleLongPress}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      badge={badge}
      onPress={onPress}
      onLongPress={handleLongPress}
      accessibilityProps={{
        accessibilityActions: [{ name: 'longpress', label: t('selection.select') }],
        onAccessibilityAction: handleLongPress,
      }}
    />
  );
}
