import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppRowContent } from '@/app/apps/useAppRowContent';
import { CheckMark } from '@/components/CheckMark';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/list/ListRow';
import { useIsSelected } from '@/components/selection/useSelection';
import { MIN_TOUCH_SIZE, SPACING } from '@/config/theme';
import type { AppWithUsage } from '@/domain/apps/usage';
import { usePalette } from '@/providers/useAppTheme';
import type { SelectionStore } from '@/stores/selectionStore';
import type { AppSortKey } from '@/types/settings';

interface UninstallerRowProps {
  app: AppWithUsage;
  sortKey: AppSortKey;
  selection: SelectionStore;
  onOpenDetails(packageName: string): void;
}

export function UninstallerRow({ app, sortKey, selection, onOpenDetails }: UninstallerRowProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const content = useAppRowContent(app, sortKey);
  const isSelected = useIsSelected(selection, app.packageName);
  const toggleRow = () => selection.getState().toggleKey(app.packageName);
  // The info button lies over the row, not in it, so that TalkBack reaches both.
  return (
    <View>
      <ListRow
        {...content}
        testID={`app-row-${app.packageName}`}
        isSelected={isSelected}
        onPress={toggleRow}
        trailing={
          <View style={styles.checkMark}>
            <CheckMark isChecked={isSelected} />
          </View>
        }
      />
      <View style={styles.infoButton}>
        <IconButton
          icon={Info}
          color={palette.secondaryText}
          accessibilityLabel={t('uninstaller.detailsOf', { label: app.label })}
          onPress={() => onOpenDetails(app.packageName)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  checkMark: { marginLeft: -SPACING.sm, marginRight: MIN_TOUCH_SIZE - SPACING.sm },
  infoButton: {
    position: 'absolute',
    top: 0,
    right: SPACING.xs,
    bottom: SPACING.sm,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
