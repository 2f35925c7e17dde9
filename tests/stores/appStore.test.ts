import { randomUUID } from 'node:crypto';

import { createFakeDevice, type FakeDevice } from '@/dev/device/createFakeDevice';
import { createAppStores, type AppStores } from '@/stores/createAppStores';
import { startApp } from '@/stores/startApp';

import { flushPromises } from '../support/startStores';

async function startOnDevice() {
  const device = createFakeDevice({
    apps: [{ packageName: 'org.alpha' }, { packageName: 'org.beta' }],
  });
  const stores = await createAppStores(device.services, randomUUID);
  startApp(stores);
  await flushPromises();
  device.calls.length = 0;
  return { device, stores };
}

function getCatalogPackageNames(stores: AppStores): string[] {
  return stores.appStore.getState().catalog.apps.map((app) => app.packageName);
}

function getCallArguments(device: FakeDevice, callName: string) {
  return device.calls.filter((call) => call.name === callName).map((call) => call.args);
}

describe('app store', () => {
  it('adds an app when a package event reports its install', async () => {
    const { device, stores } = await startOnDevice();
    device.installApp({ packageName: 'org.gamma' });
    await flushPromises();
    expect(getCatalogPackageNames(stores)).toEqual(['org.alpha', 'org.beta', 'org.gamma']);
  });

  it('queries only the changed package, once for a burst of events', async () => {
    const { device } = await startOnDevice();
    device.updateApp('org.beta');
    await flushPromises();
    expect(getCallArguments(device, 'listApps')).toEqual([]);
    expect(getCallArguments(device, 'getApp')).toEqual([['org.beta']]);
  });

  it('scans again when the app returns to the foreground', async () => {
    const { device } = await startOnDevice();
    device.moveToBackground();
    device.moveToForeground();
    await flushPromises();
    expect(getCallArguments(device, 'listApps')).toHaveLength(1);
  });

  it('does not restore a removed app when an older scan finishes later', async () => {
    const { device, stores } = await startOnDevice();
    const heldScan = device.faults.holdCall({ name: 'listApps', phase: 'AFTER' });
    void stores.appStore.getState().refreshApps();
    await heldScan.reached;
    device.removeApp('org.beta');
    await flushPromises();
    heldScan.release();
    await flushPromises();
    expect(getCatalogPackageNames(stores)).toEqual(['org.alpha']);
  });

  it('keeps the catalog and reports the cause when a later scan fails', async () => {
    const { device, stores } = await startOnDevice();
    device.faults.failCall({ name: 'listApps' }, 'PACKAGE_QUERY_FAILED');
    await stores.appStore.getState().refreshApps();
    expect(getCatalogPackageNames(stores)).toEqual(['org.alpha', 'org.beta']);
    expect(stores.noticeStore.getState().pendingNotice).toEqual({
      kind: 'ERROR',
      errorCode: 'PACKAGE_QUERY_FAILED',
    });
  });

  it('keeps the same catalog when a scan finds no change', async () => {
    const { stores } = await startOnDevice();
    const { catalog, refreshApps } = stores.appStore.getState();
    await refreshApps();
    expect(stores.appStore.getState().catalog).toBe(catalog);
  });
});
