import { useWindowDimensions } from 'react-native';

// Material Design's limit of a compact window height.
const MIN_REGULAR_HEIGHT = 480;

/** True for a phone in landscape, where pinned bars must leave room for the content. */
export function useIsWindowShort(): boolean {
  const { width, height } = useWindowDimensions();
  return height < MIN_REGULAR_HEIGHT && width > height;
}
