import { useEffect, useId, useState, type ReactNode } from 'react';
import { Animated, Easing, Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useStore } from 'zustand';

import { useStores } from '@/providers/StoresProvider';

const TRANSITION_DURATION_MS = 220;

interface OverlayTransition {
  /** 0 when hidden and 1 when shown. */
  progress: Animated.Value;
  isAnimating: boolean;
  hideOverlay(onHidden: () => void): void;
}

/** Starts the entry animation on mount. */
export function useOverlayTransition(): OverlayTransition {
  const [progress] = useState(() => new Animated.Value(0));
  const [isAnimating, setIsAnimating] = useState(true);

  useEffect(() => {
    animateProgress(progress, 1, () => setIsAnimating(false));
    return () => progress.stopAnimation();
  }, [progress]);

  function hideOverlay(onHidden: () => void) {
    setIsAnimating(true);
    animateProgress(progress, 0, onHidden);
  }

  return { progress, isAnimating, hideOverlay };
}

function animateProgress(progress: Animated.Value, toValue: number, onFinished: () => void) {
  Animated.timing(progress, {
    toValue,
    duration: TRANSITION_DURATION_MS,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: true,
  }).start(({ finished }) => finished && onFinished());
}

interface OverlayProps {
  accessibilityLabel: string;
  transition: OverlayTransition;
  children: ReactNode;
}

/** The layer of a dialog or sheet. It renders outside the navigator, so `useNavigation` fails in it. */
export function Overlay({ accessibilityLabel, transition, children }: OverlayProps) {
  const overlayId = useId();
  const { overlayStore } = useStores();
  const isCovered = useStore(overlayStore, (state) => state.overlayIds.at(-1) !== overlayId);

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
        {children}
      </Animated.View>
      {/* Absorbs the second tap of a double tap, which would otherwise answer the new overlay. */}
      {transition.isAnimating && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </Portal>
  );
}

/** Hides the screens from TalkBack while a dialog or sheet covers them. */
export function OverlayBackground({ children }: { children: ReactNode }) {
  const isCovered = useStore(useStores().overlayStore, (state) => state.overlayIds.length > 0);
  return (
    <View collapsable={false} aria-hidden={isCovered} style={styles.background}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1 },
});
