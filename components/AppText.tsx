import { StyleSheet, Text, type TextProps } from 'react-native';

import { TYPOGRAPHY, type Tone } from '@/config/theme';
import { createStyleHook } from '@/providers/useAppTheme';

type TextColor = 'default' | 'secondary' | Tone;

// Android 14 and later also enlarge headings less than body text.
const MAX_HEADING_FONT_SCALE = 1.6;

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: TextColor;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'default',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps) {
  const colorStyles = useColorStyles();
  const isHeading = variant === 'title' || variant === 'display';
  return (
    <Text
      maxFontSizeMultiplier={isHeading ? MAX_HEADING_FONT_SCALE : undefined}
      {...textProps}
      style={[
        styles[variant],
        colorStyles[color],
        isCentered ? styles.centered : styles.leading,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  centered: { textAlign: 'center' },
  // An explicit alignment keeps a right-to-left app label beside its icon.
  leading: { textAlign: 'left' },
});

const useColorStyles = createStyleHook(({ text, secondaryText, tones }) => ({
  default: { color: text },
  secondary: { color: secondaryText },
  primary: { color: tones.primary.foreground },
  success: { color: tones.success.foreground },
  info: { color: tones.info.foreground },
  warning: { color: tones.warning.foreground },
  error: { color: tones.error.foreground },
  neutral: { color: tones.neutral.foreground },
}));
