import { subDays } from 'date-fns/subDays';

import systemApps from './sample-system-apps.json';
import userApps from './sample-user-apps.json';
import { type FakeAppSpec, OWN_PACKAGE_NAME } from '../device/fakeApp';

const PLACEHOLDER_DATES = ['2009-01-01T00:00:00.000Z', '1970-01-01T00:00:00.000Z'];

/** Permission lists are separated by spaces and omit the prefix `android.permission.`. */
interface SampleApp extends FakeAppSpec {
  permissions: string;
  deniedPermissions?: string;
  daysSinceUse?: number | null;
}

export function parsePermissionNames(names: string): string[] {
  return (names.match(/\S+/g) ?? []).map((name) =>
    name.includes('.') ? name : `android.permission.${name}`,
  );
}

function toAppSpec({ permissions, deniedPermissions, daysSinceUse, ...spec }: SampleApp) {
  const requestedPermissions = parsePermissionNames(permissions);
  const deniedNames = parsePermissionNames(deniedPermissions ?? '');
  return {
    ...spec,
    requestedPermissions,
    ...(deniedPermissions && {
      grantedPermissions: requestedPermissions.filter((name) => !deniedNames.includes(name)),
    }),
    ...(typeof daysSinceUse === 'number' && {
      lastUsedAt: subDays(Date.now(), daysSinceUse).toISOString(),
    }),
  };
}

function createSystemApps(): FakeAppSpec[] {
  return systemApps.map((app, index) =>
    toAppSpec({
      isSystem: true,
      versionName: '15',
      versionCode: 35,
      installedAt: PLACEHOLDER_DATES[index % PLACEHOLDER_DATES.length],
      baseApkFileName: `${app.label.replaceAll(' ', '')}.apk`,
      ...app,
    }),
  );
}

export function createSampleApps(): FakeAppSpec[] {
  // The cast narrows the JSON's strings to GrantState.
  return [...(userApps as SampleApp[]).map(toAppSpec), ...createSystemApps()];
}

/** The system apps and this app. */
export function createPreinstalledApps(): FakeAppSpec[] {
  return createSampleApps().filter((app) => app.isSystem || app.packageName === OWN_PACKAGE_NAME);
}
