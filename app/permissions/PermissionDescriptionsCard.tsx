import { StackActions, useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { Card } from '@/components/Card';
import { SPACING } from '@/config/theme';
import { usePalette } from '@/providers/useAppTheme';

import { CollapsibleRows } from './CollapsibleRows';
import { PermissionSummary } from './PermissionSummary';

const COLLAPSED_PERMISSION_COUNT = 3;

/** With several permissions, each row opens the apps that request that one. */
export function PermissionDescriptionsCard({ permissionNames }: { permissionNames: string[] }) {
  const Row = permissionNames.length > 1 ? LinkRow : StaticRow;
  return (
    <Card style={styles.card}>
      <CollapsibleRows
        permissionNames={permissionNames}
        collapsedCount={COLLAPSED_PERMISSION_COUNT}
        renderRow={(name) => <Row permissionName={name} />}
      />
    </Card>
  );
}

function StaticRow({ permissionName }: { permissionName: string }) {
  return (
    <View accessible style={styles.row}>
      <PermissionSummary permissionName={permissionName} />
    </View>
  );
}

function LinkRow({ permissionName }: { permissionName: string }) {
  const palette = usePalette();
  const navigation = useNavigation();

  function openPermissionApps() {
    // Unlike navigate, push would open the screen twice on a double tap.
    if (!navigation.isFocused()) return;
    navigation.dispatch(StackActions.push('PermissionApps', { permissionName }));
  }

  return (
    <TouchableRipple
      role="button"
      testID={`permission-row-${permissionName}`}
      onPress={openPermissionApps}
      style={styles.touchable}
    >
      <View style={styles.row}>
        <PermissionSummary permissionName={permissionName} />
        <ChevronRight size={20} color={palette.secondaryText} />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
  touchable: { marginHorizontal: -SPACING.lg, paddingHorizontal: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
});
