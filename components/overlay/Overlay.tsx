import { useEffect, useId, type ReactNode } from 'react';
import { Animated, Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useStore } from 'zustand';

import { useStores } from '@/providers/StoresProvider';
import { createStyleHook } from '@/providers/useAppTheme';

import type { Transition } from '../useSlideTransition';

interface OverlayProps {
  accessibilityLabel: string;
  transition: Transition;
  children: ReactNode;
}

/**
 * The layer of a dialog or sheet. Stacked overlays share one backdrop, and only the top one shows.
 * It renders outside the navigator, so `children` navigate through callbacks.
 */
export function Overlay({ accessibilityLabel, transition, children }: OverlayProps) {
  const overlayId = useId();
  const { overlayStore } = useStores();
  const isCovered = useStore(overlayStore, (state) => state.overlayIds.at(-1) !== overlayId);
  const isLowest = useStore(overlayStore, (state) => state.overlayIds[0] === overlayId);
  const styles = useStyles();

  useEffect(() => {
    Keyboard.dismiss();
    return overlayStore.getState().addOverlay(overlayId);
  }, [overlayStore, overlayId]);

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={accessibilityLabel}
        aria-hidden={isCovered}
        style={[StyleSheet.absoluteFill, { opacity: transition.progress }]}
      >
        {isLowest && <View style={styles.backdrop} />}
        <View collapsable={false} style={[styles.fill, isCovered && styles.covered]}>
          {children}
        </View>
      </Animated.View>
      {/* Absorbs the second tap of a double tap, which would otherwise answer the new overlay. */}
      {transition.isAnimating && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </Portal>
  );
}

/** Hides the screens from TalkBack while a dialog or sheet covers them. */
export function OverlayBackground({ children }: { children: ReactNode }) {
  const isCovered = useStore(useStores().overlayStore, (state) => state.overlayIds.length > 0);
  const styles = useStyles();
  return (
    <View collapsable={false} aria-hidden={isCovered} style={styles.fill}>
      {children}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  fill: { flex: 1 },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: palette.backdrop },
  covered: { opacity: 0 },
}));
