import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';

import { createAppStores, type AppStores } from '@/stores/createAppStores';
import { startApp } from '@/stores/startApp';
import type { AppServices } from '@/types/services';

type Startup =
  | { status: 'LOADING' }
  | { status: 'READY'; stores: AppStores }
  | { status: 'FAILED'; retry(): void };

// Android can recreate the activity, and so remount the app, while a job keeps running. A second
// set of stores would not share that job's mutex and would discard its staging directory.
const storesByServices = new WeakMap<AppServices, Promise<AppStores>>();

async function getAppStores(services: AppServices): Promise<AppStores> {
  const pendingStores = storesByServices.get(services) ?? createAppStores(services, randomUUID);
  storesByServices.set(services, pendingStores);
  try {
    return await pendingStores;
  } catch (error) {
    storesByServices.delete(services);
    throw error;
  }
}

/** Loads stored state behind the splash screen, then starts reading the device. */
export function useStartup(services: AppServices): Startup {
  const [startup, setStartup] = useState<Startup>({ status: 'LOADING' });

  useEffect(() => {
    function loadStores() {
      getAppStores(services).then(
        (stores) => setStartup({ status: 'READY', stores }),
        () => setStartup({ status: 'FAILED', retry: loadStores }),
      );
    }
    loadStores();
  }, [services]);

  useEffect(() => {
    if (startup.status !== 'LOADING') services.systemUi.hideSplashScreen();
    return startup.status === 'READY' ? startApp(startup.stores) : undefined;
  }, [services, startup]);

  return startup;
}
