import type { IconSource } from '@/types/app';
import type { PackageGateway } from '@/types/gateway';

export function getIconKey(source: IconSource): string {
  return `${source.kind === 'APP' ? source.packageName : source.path}@${source.revision}`;
}

/** Requests each icon once. A null URI stands for an icon that cannot be rendered. */
export function createIconCache(packageGateway: PackageGateway) {
  const requestsByKey = new Map<string, Promise<string | null>>();
  const urisByKey = new Map<string, string | null>();

  async function requestIconUri(source: IconSource): Promise<string | null> {
    const request =
      source.kind === 'APP'
        ? packageGateway.getAppIconUri(source.packageName)
        : packageGateway.getApkIconUri(source.path);
    const iconUri = await request.catch(() => null);
    urisByKey.set(getIconKey(source), iconUri);
    return iconUri;
  }

  return {
    /** Undefined until `loadIconUri` has resolved for `key`. */
    getCachedIconUri: (key: string) => urisByKey.get(key),
    loadIconUri(source: IconSource): Promise<string | null> {
      const key = getIconKey(source);
      const request = requestsByKey.get(key) ?? requestIconUri(source);
      requestsByKey.set(key, request);
      return request;
    },
  };
}
