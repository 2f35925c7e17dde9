import type { FakeDevice, FakeDeviceConfig } from '@/dev/device/createFakeDevice';
import type { FakeAppSpec } from '@/dev/device/fakeApp';
import { renderApp } from '@/tests/support/renderApp';
import { qualifyPermissions } from '@/tests/support/riskBuilders';
import { getListedPackageNames, pressButton, pressTestId } from '@/tests/support/userActions';

/** The package name is `org.example.` followed by `label` in lowercase. */
export function createAppSpec(
  label: string,
  shortPermissionNames: string[],
  overrides: Partial<FakeAppSpec> = {},
): FakeAppSpec {
  return {
    packageName: `org.example.${label.toLowerCase()}`,
    label,
    requestedPermissions: qualifyPermissions(...shortPermissionNames),
    ...overrides,
  };
}

export async function openRiskApps(config: FakeDeviceConfig): Promise<FakeDevice> {
  const device = await renderApp(config);
  await pressTestId('home-tile-risk');
  return device;
}

export async function openPermissionManager(config: FakeDeviceConfig): Promise<FakeDevice> {
  const device = await renderApp(config);
  await pressTestId('home-tile-permissions');
  return device;
}

export async function openAppDetails(
  app: FakeAppSpec,
  config: FakeDeviceConfig = {},
): Promise<FakeDevice> {
  const device = await renderApp({ ...config, apps: [app] });
  await pressTestId('home-tile-user-apps');
  await pressTestId(`app-row-${app.packageName}`);
  await pressButton('Details');
  return device;
}

/** The listed apps that a test created, without the `org.example.` prefix. */
export function getListedAppNames(): string[] {
  return getListedPackageNames()
    .filter((packageName) => packageName.startsWith('org.example.'))
    .map((packageName) => packageName.replace('org.example.', ''));
}
