import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppThemeProvider } from '@/providers/AppThemeProvider';
import { LanguageProvider } from '@/providers/LanguageProvider';
import { StoresProvider } from '@/providers/StoresProvider';
import type { AppStores } from '@/stores/createAppStores';
import type { AppServices } from '@/types/services';
import type { Settings } from '@/types/settings';

import { AppShell } from './root/AppShell';
import { ErrorBoundary } from './root/ErrorBoundary';
import { RecoveryScreen } from './root/RecoveryScreen';
import { useStartup } from './root/useStartup';

export function App({ services }: { services: AppServices }) {
  const startup = useStartup(services);
  return (
    <SafeAreaProvider>
      {startup.status === 'READY' && <StartedApp stores={startup.stores} />}
      {startup.status === 'FAILED' && (
        <AppearanceProviders theme="SYSTEM" language={null}>
          <RecoveryScreen onRetry={startup.retry} />
        </AppearanceProviders>
      )}
    </SafeAreaProvider>
  );
}

function StartedApp({ stores }: { stores: AppStores }) {
  const theme = useStore(stores.settingsStore, (settings) => settings.theme);
  const language = useStore(stores.settingsStore, (settings) => settings.language);
  // The boundary is outside the providers because dialogs and sheets render in Paper's provider.
  return (
    <StoresProvider value={stores}>
      <ErrorBoundary
        renderFallback={(retry) => (
          <AppearanceProviders theme={theme} language={language}>
            <RecoveryScreen onRetry={retry} />
          </AppearanceProviders>
        )}
      >
        <AppearanceProviders theme={theme} language={language}>
          <AppShell />
        </AppearanceProviders>
      </ErrorBoundary>
    </StoresProvider>
  );
}

interface AppearanceProvidersProps extends Pick<Settings, 'theme' | 'language'> {
  children: ReactNode;
}

function AppearanceProviders({ theme, language, children }: AppearanceProvidersProps) {
  return (
    <LanguageProvider preference={language}>
      <AppThemeProvider preference={theme}>{children}</AppThemeProvider>
    </LanguageProvider>
  );
}
