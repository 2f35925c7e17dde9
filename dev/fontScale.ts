import { Dimensions } from 'react-native';

declare global {
  /** Set by the screenshot tooling, which also enlarges the text. */
  var emulatedFontScale: number | undefined;
}

/** A browser always reports a font scale of 1. Call this before the first render. */
export function reportEmulatedFontScale(): void {
  const fontScale = globalThis.emulatedFontScale;
  if (fontScale === undefined) return;
  const setFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  setFontScale();
  Dimensions.addEventListener('change', setFontScale);
}
