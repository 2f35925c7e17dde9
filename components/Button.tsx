import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import {
  DISABLED_OPACITY,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  type Palette,
  type Tone,
} from '@/config/theme';
import { usePalette } from '@/providers/useAppTheme';

import { AppText } from './AppText';
import type { IconComponent } from './IconDisc';
import { useIsWindowShort } from './useIsWindowShort';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  /** Colours a text button that lies on the tint of that tone. */
  tone?: Tone;
  icon?: IconComponent;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** Unlike Paper's Button, the label wraps at large font scales. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  tone = 'primary',
  icon: Icon,
  isDisabled = false,
  accessibilityLabel,
  style,
  testID,
}: ButtonProps) {
  const { foreground, background } = getButtonColors(usePalette(), variant, tone);
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      testID={testID}
      style={[styles.button, { backgroundColor: background }, isDisabled && styles.disabled, style]}
    >
      <View style={[styles.content, variant === 'text' && styles.textContent]}>
        {Icon && <Icon size={18} color={foreground} />}
        <AppText variant="label" isCentered style={[styles.label, { color: foreground }]}>
          {label}
        </AppText>
      </View>
    </TouchableRipple>
  );
}

interface ButtonRowProps {
  buttons: ButtonProps[];
}

/** Buttons side by side, stacked when their labels do not fit on one line. */
export function ButtonRow({ buttons }: ButtonRowProps) {
  const minWidth = useIsWindowShort() ? '30%' : '44%';
  return (
    <View style={styles.row}>
      {buttons.map((button, index) => (
        <Button key={index} {...button} style={[styles.rowButton, { minWidth }]} />
      ))}
    </View>
  );
}

function getButtonColors(palette: Palette, variant: ButtonVariant, tone: Tone) {
  switch (variant) {
    case 'primary':
      return { foreground: palette.onPrimary, background: palette.primary };
    case 'secondary':
      return palette.tones.neutral;
    case 'danger':
      return { foreground: palette.onPrimary, background: palette.tones.error.foreground };
    case 'text':
      return { foreground: palette.tones[tone].foreground, background: 'transparent' };
  }
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  disabled: { opacity: DISABLED_OPACITY },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  textContent: { paddingHorizontal: SPACING.md },
  label: { flexShrink: 1, fontSize: 15 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  rowButton: { flexGrow: 1 },
});
