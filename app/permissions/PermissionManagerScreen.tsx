import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import List from 'lucide-react-native/icons/list';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import ShieldUser from 'lucide-react-native/icons/shield-user';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { PressableCard } from '@/components/Card';
import { Grid } from '@/components/Grid';
import { IconDisc } from '@/components/IconDisc';
import { LinkCard } from '@/components/LinkCard';
import { CatalogBoundary } from '@/components/list/CatalogBoundary';
import { Screen, ScrollContent } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { VisibilityBanner } from '@/components/VisibilityBanner';
import { SPACING } from '@/config/theme';
import { useAppStore } from '@/providers/StoresProvider';
import { PERMISSION_AREAS, type PermissionArea } from '@/types/permission';

import { getAreaAppearance } from './areaAppearance';

const LINKS = [
  {
    route: 'AllPermissions',
    icon: List,
    title: 'permissions.allTitle',
    hint: 'permissions.allHint',
  },
  {
    route: 'SpecialAccess',
    icon: ShieldUser,
    title: 'specialAccess.title',
    hint: 'specialAccess.hint',
  },
  { route: 'WorthALook', icon: ScanEye, title: 'worthALook.title', hint: 'worthALook.hint' },
  { route: 'WhatChanged', icon: History, title: 'changes.title', hint: 'changes.hint' },
] as const;

export function PermissionManagerScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { appsByArea, unknownRiskApps } = useAppStore((state) => state.catalog);
  const refreshApps = useAppStore((state) => state.refreshApps);
  return (
    <Screen>
      <ScreenHeader title={t('permissions.managerTitle')} />
      <CatalogBoundary>
        <ScrollContent onRefresh={refreshApps}>
          <VisibilityBanner />
          <Grid minCellWidth={90} columnCounts={[6, 3, 2]} gap={SPACING.sm}>
            {PERMISSION_AREAS.map((area) => (
              <AreaTile key={area} area={area} appCount={appsByArea[area].length} />
            ))}
          </Grid>
          {unknownRiskApps.length > 0 && (
            <AppText variant="caption" color="secondary">
              {t('permissions.uncounted', { count: unknownRiskApps.length })}
            </AppText>
          )}
          {LINKS.map(({ route, icon, title, hint }) => (
            <LinkCard
              key={route}
              icon={icon}
              title={t(title)}
              details={[t(hint)]}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </ScrollContent>
      </CatalogBoundary>
    </Screen>
  );
}

function AreaTile({ area, appCount }: { area: PermissionArea; appCount: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PressableCard
      testID={`permission-area-${area}`}
      onPress={() => navigation.navigate('PermissionApps', { area })}
      style={styles.tile}
      contentStyle={styles.tileContent}
    >
      <IconDisc {...getAreaAppearance(area)} size={40} />
      <AppText variant="label" isCentered style={styles.tileTitle}>
        {t(`areas.title.${area}`)}
      </AppText>
      <AppText variant="caption" color="secondary" isCentered>
        {t('common.appCount', { count: appCount })}
      </AppText>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  tileContent: { alignItems: 'center', paddingHorizontal: 2, paddingVertical: SPACING.sm },
  tileTitle: { marginTop: SPACING.xs, maxWidth: '100%' },
});
