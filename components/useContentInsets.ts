import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '@/config/theme';

/** Padding that clears display cutouts and the gesture bar, and centres content on a tablet. */
export function useContentInsets() {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const paddingHorizontal = Math.max(
    (width - MAX_CONTENT_WIDTH) / 2,
    Math.max(insets.left, insets.right) + SPACING.lg,
  );
  return {
    paddingHorizontal,
    paddingBottom: insets.bottom + SPACING.lg,
    contentWidth: width - 2 * paddingHorizontal,
  };
}
