import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';

import { createAppStores, type AppStores } from '@/stores/createAppStores';
import { startApp } from '@/stores/startApp';
import type { AppServices } from '@/types/services';

type Startup =
  | { status: 'LOADING' }
  | { status: 'READY'; stores: AppStores }
  | { status: 'FAILED'; retry(): void };

/** Loads stored state behind the splash screen, then starts reading the device. */
export function useStartup(services: AppServices): Startup {
  const [startup, setStartup] = useState<Startup>({ status: 'LOADING' });

  useEffect(() => {
    function loadStores() {
      createAppStores(services, randomUUID).then(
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
