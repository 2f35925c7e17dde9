import type { ReactNode } from 'react';
import { View, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { RADIUS, SPACING } from '@/config/theme';
import { createStyleHook } from '@/providers/useAppTheme';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ children, style, testID }: CardProps) {
  const styles = useStyles();
  return (
    <View testID={testID} style={[styles.card, styles.content, style]}>
      {children}
    </View>
  );
}

interface PressableCardProps extends CardProps, AccessibilityProps {
  onPress(): void;
  onLongPress?(): void;
  contentStyle?: StyleProp<ViewStyle>;
}

/** TalkBack reads the card's text unless `aria-label` replaces it. */
export function PressableCard({
  children,
  style,
  contentStyle,
  ...touchableProps
}: PressableCardProps) {
  const styles = useStyles();
  return (
    <TouchableRipple borderless role="button" {...touchableProps} style={[styles.card, style]}>
      <View style={[styles.content, styles.pressableContent, contentStyle]}>{children}</View>
    </TouchableRipple>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: {
    backgroundColor: palette.surface,
    borderRadius: RADIUS.card,
    // Android draws boxShadow from API 28; below that the border alone marks the edge.
    borderWidth: 1,
    borderColor: palette.muted,
    boxShadow: palette.cardShadow,
  },
  content: { padding: SPACING.lg },
  pressableContent: { flexGrow: 1 },
}));
