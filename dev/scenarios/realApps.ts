import { generateAppHistory } from './appHistory';
import { createRandom } from './random';
import realApps from './real-apps.json';
import type { FakeAppSpec } from '../device/fakeApp';

const SIGNAL_PACKAGE_NAME = 'org.thoughtcrime.securesms';

/** Open-source apps with the permissions of their manifests. Every other fact is invented. */
export function createRealApps(): FakeAppSpec[] {
  const random = createRandom(1);
  return realApps.map(({ label, packageName, requestedPermissions }) => ({
    ...generateAppHistory(random),
    ...(packageName === SIGNAL_PACKAGE_NAME && { splitApkCount: 3, sizeBytes: 104_500_000 }),
    label,
    packageName,
    requestedPermissions,
  }));
}
