import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';
import { PaperProvider, ThemeProvider } from 'react-native-paper';

import { createAppTheme } from '@/config/theme';
import type { ThemePreference } from '@/types/settings';

interface AppThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function AppThemeProvider({ preference, children }: AppThemeProviderProps) {
  const systemScheme = useColorScheme();
  const isDark = preference === 'SYSTEM' ? systemScheme === 'dark' : preference === 'DARK';
  const theme = createAppTheme(isDark, useReduceMotionSetting());
  // PaperProvider resets `animation.scale` of a custom theme; ThemeProvider passes it unchanged.
  return (
    <PaperProvider theme={theme}>
      <ThemeProvider theme={theme}>{children}</ThemeProvider>
    </PaperProvider>
  );
}

function useReduceMotionSetting(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);
  return isMotionReduced;
}
