import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { DISABLED_OPACITY, MIN_TOUCH_SIZE } from '@/config/theme';
import { usePalette } from '@/providers/useAppTheme';

import type { IconComponent } from './IconDisc';

interface IconButtonProps {
  icon: IconComponent;
  accessibilityLabel: string;
  onPress(): void;
  isDisabled?: boolean;
  color?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function IconButton({
  icon: Icon,
  accessibilityLabel,
  onPress,
  isDisabled = false,
  color,
  style,
  testID,
}: IconButtonProps) {
  const palette = usePalette();
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      testID={testID}
      style={[styles.button, isDisabled && styles.disabled, style]}
    >
      <Icon size={22} color={color ?? palette.text} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: DISABLED_OPACITY },
});
