import { Text, type TextProps } from 'react-native';

import { TYPOGRAPHY, type Palette, type Tone } from '@/config/theme';
import { usePalette } from '@/providers/useAppTheme';

type TextColor = 'default' | 'secondary' | Tone;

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
  return (
    <Text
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
