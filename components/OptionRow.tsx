import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { RADIUS, SPACING, type Tone } from '@/config/theme';

import { AppText } from './AppText';
import { IconDisc, type IconComponent } from './IconDisc';
import { useHasRoomForRowIcon } from './useHasRoomForRowIcon';

interface OptionRowProps extends AccessibilityProps {
  icon?: IconComponent;
  tone?: Tone;
  label: string;
  description?: string;
  trailing?: ReactNode;
  onPress(): void;
  testID?: string;
}

/** A pressable row of a sheet or a card. */
export function OptionRow({
  icon,
  tone,
  label,
  description,
  trailing,
  ...touchableProps
}: OptionRowProps) {
  const showsIcon = useHasRoomForRowIcon();
  return (
    <TouchableRipple borderless role="button" {...touchableProps} style={styles.touchable}>
      <View style={styles.row}>
        {icon && showsIcon && <IconDisc icon={icon} tone={tone} size={40} />}
        <View style={styles.text}>
          <AppText variant="rowTitle" color={tone === 'error' ? 'error' : 'default'}>
            {label}
          </AppText>
          {description && (
            <AppText variant="caption" color="secondary">
              {description}
            </AppText>
          )}
        </View>
        {trailing}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  touchable: { marginHorizontal: -SPACING.sm, borderRadius: RADIUS.control },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    padding: SPACING.sm,
  },
  text: { flex: 1 },
});
