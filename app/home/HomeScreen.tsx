import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RiskSummaryCard } from '@/app/risk/RiskSummaryCard';
import { WhatChangedCard } from '@/app/risk/WhatChangedCard';
import { WorthALookCard } from '@/app/risk/WorthALookCard';
import { Callout } from '@/components/Callout';
import { useContentInsets } from '@/components/useContentInsets';
import { useRefreshControl } from '@/components/useRefreshControl';
import { VisibilityBanner } from '@/components/VisibilityBanner';
import { RADIUS, SPACING } from '@/config/theme';
import { useAppStore, useStores } from '@/providers/StoresProvider';
import { createStyleHook } from '@/providers/useAppTheme';

import { HomeHeader } from './HomeHeader';
import { HomeTiles } from './HomeTiles';

export function HomeScreen() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { paddingHorizontal, paddingBottom } = useContentInsets();
  const refreshControl = useRefreshControl(useStores().refreshDeviceState);
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.scrollContent}>
        <HomeHeader />
        <View style={[styles.sheet, { paddingHorizontal, paddingBottom }]}>
          <ScanFailure />
          <VisibilityBanner />
          <RiskSummaryCard />
          <WhatChangedCard />
          <WorthALookCard />
          <HomeTiles />
        </View>
      </ScrollView>
    </View>
  );
}

function ScanFailure() {
  const { t } = useTranslation();
  const errorCode = useAppStore((state) => state.errorCode);
  const refreshApps = useAppStore((state) => state.refreshApps);
  if (!errorCode) return null;
  return (
    <Callout
      icon={CircleAlert}
      tone="error"
      title={t('apps.loadFailed')}
      message={t(`errors.${errorCode}`)}
      actions={[{ label: t('common.retry'), onPress: refreshApps }]}
    />
  );
}

const useStyles = createStyleHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.homeHeader },
  scrollContent: { flexGrow: 1 },
  sheet: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingTop: SPACING.xl,
    backgroundColor: palette.background,
    borderTopLeftRadius: RADIUS.homeSheet,
    borderTopRightRadius: RADIUS.homeSheet,
  },
}));
