import { useWindowDimensions } from 'react-native';

const MIN_WINDOW_WIDTH = 240;

/** False when large text needs the space of a decorative icon to keep its words whole. */
export function useHasRoomForRowIcon(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width >= MIN_WINDOW_WIDTH * fontScale;
}
