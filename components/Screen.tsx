import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '@/config/theme';
import { createStyleHook } from '@/providers/useAppTheme';

import { ButtonRow, type ButtonProps } from './Button';
import { useContentInsets } from './useContentInsets';
import { useRefreshControl } from './useRefreshControl';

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

export function BottomBar({ buttons }: { buttons: ButtonProps[] }) {
  const styles = useStyles();
  const { paddingHorizontal, paddingBottom } = useContentInsets();
  return (
    <View style={[styles.bottomBar, { paddingHorizontal, paddingBottom }]}>
      <ButtonRow buttons={buttons} />
    </View>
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
}));
