import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useIsMotionReduced } from '@/providers/useAppTheme';

const TRANSITION_DURATION_MS = 220;

export interface Transition {
  /** 0 when hidden and 1 when shown. */
  progress: Animated.Value;
  /** Slides by `slideDistance`, or stays at 0 when motion is reduced. */
  translateY: Animated.AnimatedInterpolation<number>;
  isAnimating: boolean;
  startExit(onHidden: () => void): void;
}

/** Starts the entry animation on mount. */
export function useSlideTransition(slideDistance: number): Transition {
  const [progress] = useState(() => new Animated.Value(0));
  const [isAnimating, setIsAnimating] = useState(true);
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [useIsMotionReduced() ? 0 : slideDistance, 0],
  });

  useEffect(() => {
    animateProgress(progress, 1, () => setIsAnimating(false));
    return () => progress.stopAnimation();
  }, [progress]);

  function startExit(onHidden: () => void) {
    setIsAnimating(true);
    animateProgress(progress, 0, onHidden);
  }

  return { progress, translateY, isAnimating, startExit };
}

function animateProgress(progress: Animated.Value, toValue: number, onFinished: () => void) {
  Animated.timing(progress, {
    toValue,
    duration: TRANSITION_DURATION_MS,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: true,
  }).start(({ finished }) => finished && onFinished());
}
