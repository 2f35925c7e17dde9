import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, type Tone } from '@/config/theme';
import { usePalette } from '@/providers/useAppTheme';

import { AppText } from './AppText';
import type { IconComponent } from './IconDisc';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function Badge({ label, tone = 'neutral', icon: Icon }: BadgeProps) {
  const { foreground, background } = usePalette().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      {Icon && <Icon size={14} color={foreground} />}
      <AppText variant="badge" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
});
