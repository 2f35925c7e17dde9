import { getTextDigest } from './digest';
import iconData from './icons.json';

// PNG data URIs of the sample device's apps, drawn from Lucide icons (ISC licence).
const ICON_URIS = new Map(Object.entries(iconData));
const ALL_ICON_URIS = [...ICON_URIS.values()];

/** A package that is not on the sample device gets one of its icons, always the same one. */
export function getIconUri(packageName: string): string | null {
  const index = parseInt(getTextDigest(packageName).slice(0, 8), 16) % ALL_ICON_URIS.length;
  return ICON_URIS.get(packageName) ?? ALL_ICON_URIS[index] ?? null;
}
