import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Portal } from 'react-native-paper';

import { JobSheet } from '@/app/jobs/JobSheet';
import { RootNavigator } from '@/app/navigation/RootNavigator';
import { PromptHost } from '@/app/prompts/PromptHost';
import { OverlayBackground } from '@/components/overlay/Overlay';
import { createNavigationTheme } from '@/config/theme';
import { useLanguage } from '@/providers/LanguageProvider';
import { useSettingsStore, useStores } from '@/providers/StoresProvider';
import { useAppTheme } from '@/providers/useAppTheme';

import { NoticeHost } from './NoticeHost';

/** The screens, and the sheets, dialogs and notices that appear above any of them. */
export function AppShell() {
  const { services, appStore } = useStores();
  const theme = useAppTheme();
  const themePreference = useSettingsStore((settings) => settings.theme);
  const language = useLanguage();

  useEffect(() => services.systemUi.setColorScheme(themePreference), [services, themePreference]);
  useEffect(() => appStore.getState().setLocale(language), [appStore, language]);

  return (
    <NavigationContainer theme={createNavigationTheme(theme)}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      {/* This host keeps dialogs and sheets below the notices. */}
      <Portal.Host>
        <OverlayBackground>
          <RootNavigator />
        </OverlayBackground>
        <JobSheet />
        <PromptHost />
      </Portal.Host>
      <NoticeHost />
    </NavigationContainer>
  );
}
