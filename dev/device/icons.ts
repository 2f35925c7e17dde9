import { getTextDigest } from './digest';
import type { ApkManifest } from './fakeApp';
import iconData from './icons.json';

const ICON_URIS: Record<string, string> = iconData;
const ALL_ICON_URIS = Object.values(ICON_URIS);

export function getIconUri({ iconName, packageName }: ApkManifest): string | null {
  const index = parseInt(getTextDigest(packageName).slice(0, 8), 16) % ALL_ICON_URIS.length;
  return (iconName ? ICON_URIS[iconName] : ALL_ICON_URIS[index]) ?? null;
}
