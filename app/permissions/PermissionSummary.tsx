import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SPACING } from '@/config/theme';

import { usePermissionText } from './usePermissionText';

interface PermissionSummaryProps {
  permissionName: string;
  /** Beside the title. */
  trailing?: ReactNode;
}

/** A permission's title, description and full name. */
export function PermissionSummary({ permissionName, trailing }: PermissionSummaryProps) {
  const { title, description } = usePermissionText(permissionName);
  return (
    <View style={styles.summary}>
      <View style={styles.titleRow}>
        <AppText variant="label" style={styles.title}>
          {title}
        </AppText>
        {trailing}
      </View>
      <AppText variant="caption">{description}</AppText>
      <AppText variant="caption" color="secondary" style={styles.name}>
        {permissionName}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: SPACING.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  name: { fontSize: 12 },
});
