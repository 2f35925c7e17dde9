import type { Unsubscribe } from '@/types/gateway';

import type { AppStores } from './createAppStores';

/** Reads the device, and keeps the stores current until the returned function is called. */
export function startApp(stores: AppStores): Unsubscribe {
  const { services, appStore, jobStore } = stores;
  void stores.refreshDeviceState();
  void stores.reportInterruptedJob();
  void stores.archiveActions.deleteStaleTemporaryFiles();

  const removePackageListener = services.packageGateway.addPackageChangeListener(
    (packageName) => void appStore.getState().refreshPackage(packageName),
  );
  // Every system prompt of a job ends with a return to the foreground, so one refresh follows it.
  let isRefreshDue = false;
  function refreshIfDue() {
    if (!isRefreshDue || jobStore.getState().isBusy) return;
    isRefreshDue = false;
    void stores.refreshDeviceState();
  }
  const removeJobListener = jobStore.subscribe(refreshIfDue);
  const removeForegroundListener = services.systemUi.addForegroundListener(() => {
    isRefreshDue = true;
    refreshIfDue();
  });

  return () => {
    removePackageListener();
    removeJobListener();
    removeForegroundListener();
  };
}
