import type { ReactNode } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/config/theme';
import { createStyleHook } from '@/providers/useAppTheme';

import { ButtonRow, type ButtonProps } from './Button';
import { useContentInsets } from './useContentInsets';
import { useIsWindowShort } from './useIsWindowShort';
import { useRefreshControl } from './useRefreshControl';
import { useSlideTransition } from './useSlideTransition';

const BAR_SLIDE_DISTANCE = 96;
// Narrower buttons drop their icons, so that two still fit on one row.
const MIN_ICON_BUTTON_WIDTH = 175;

/** The root of a screen: a ScreenHeader, then a CardList or ScrollContent, then a BottomBar. */
export function Screen({ children }: { children: ReactNode }) {
  const styles = useStyles();
  // An edge-to-edge window is not resized for the keyboard.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {children}
    </KeyboardAvoidingView>
  );
}

interface ScrollContentProps {
  children: ReactNode;
  onRefresh?(): Promise<void>;
}

export function ScrollContent({ children, onRefresh }: ScrollContentProps) {
  const styles = useStyles();
  const { paddingHorizontal, paddingBottom } = useContentInsets();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.scrollContent, { paddingHorizontal, paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

interface BottomBarProps {
  buttons: ButtonProps[];
  /** Shown above the buttons, or beside them in a short window. */
  children?: ReactNode;
}

export function BottomBar({ buttons, children }: BottomBarProps) {
  const styles = useStyles();
  const { paddingHorizontal } = useContentInsets();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.md;
  const isWindowShort = useIsWindowShort();
  const { width, fontScale } = useWindowDimensions();
  const showsIcons = width / buttons.length >= MIN_ICON_BUTTON_WIDTH * fontScale;
  const { translateY } = useSlideTransition(BAR_SLIDE_DISTANCE);
  return (
    <Animated.View
      style={[
        styles.bottomBar,
        isWindowShort && styles.shortBottomBar,
        { paddingHorizontal, paddingBottom, transform: [{ translateY }] },
      ]}
    >
      {children && <View style={!isWindowShort && styles.barHeader}>{children}</View>}
      <View style={isWindowShort && styles.shortBarButtons}>
        <ButtonRow
          buttons={showsIcons ? buttons : buttons.map((button) => ({ ...button, icon: undefined }))}
        />
      </View>
    </Animated.View>
  );
}

const useStyles = createStyleHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  scrollContent: { flexGrow: 1, paddingTop: SPACING.lg, gap: SPACING.md },
  bottomBar: {
    paddingTop: SPACING.md,
    backgroundColor: palette.surface,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.outline,
  },
  barHeader: { marginTop: -SPACING.md },
  shortBottomBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxl,
    paddingTop: SPACING.sm,
  },
  shortBarButtons: { flex: 1 },
}));
