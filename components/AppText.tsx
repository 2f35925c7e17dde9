import { Text, type TextProps } from 'react-native';

import { TYPOGRAPHY, type Palette, type Tone } from '@/config/theme';
import { usePalette } from '@/providers/useAppTheme';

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
  const palette = usePalette();
  // An explicit alignment keeps a right-to-left app label beside its icon.
  const textAlign = isCentered ? 'center' : 'left';
  const isHeading = variant === 'title' || variant === 'display';
  return (
    <Text
      maxFontSizeMultiplier={isHeading ? MAX_HEADING_FONT_SCALE : undefined}
      {...textProps}
      style={[TYPOGRAPHY[variant], { color: getTextColor(palette, color), textAlign }, style]}
    />
  );
}

function getTextColor(palette: Palette, color: TextColor): string {
  if (color === 'default') return palette.text;
  if (color === 'secondary') return palette.secondaryText;
  return palette.tones[color].foreground;
}
