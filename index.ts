import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { keyValueStorage } from '@/adapters/keyValueStorage';
import { packageGateway } from '@/adapters/packageGateway';
import { systemUi } from '@/adapters/systemUi';
import { App } from '@/app/App';
import type { AppServices } from '@/types/services';

const services: AppServices = { packageGateway, systemUi, keyValueStorage };

function Root() {
  return createElement(App, { services });
}

// App hides the splash screen once the stored theme and language are loaded.
preventAutoHideAsync();
registerRootComponent(Root);
