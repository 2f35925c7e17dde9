import Ban from 'lucide-react-native/icons/ban';
import PackageX from 'lucide-react-native/icons/package-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppBackupsSection } from '@/app/backups/AppBackupsSection';
import { AppPermissionSections } from '@/app/permissions/AppPermissionSections';
import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { PressableCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { CatalogBoundary } from '@/components/list/CatalogBoundary';
import { RiskCard } from '@/components/risk/RiskCard';
import { SpecialAccessBadge } from '@/components/risk/SpecialAccessBadge';
import { Screen, ScrollContent } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SPACING } from '@/config/theme';
import { getAppIconSource, getAppType } from '@/domain/apps/appFacts';
import { useAppStore } from '@/providers/StoresProvider';
import { usePalette } from '@/providers/useAppTheme';
import type { CatalogApp } from '@/types/app';
import type { ScreenProps } from '@/types/navigation';

import { AppFactsCard } from './AppFactsCard';
import { useAppActions } from './useAppActions';

const MIN_NAME_WIDTH = 180;

export function AppDetailsScreen({ route, navigation }: ScreenProps<'AppDetails'>) {
  const { packageName } = route.params;
  const { t } = useTranslation();
  const app = useAppStore((state) => state.catalog.appsByPackageName.get(packageName));
  const refreshPackage = useAppStore((state) => state.refreshPackage);
  return (
    <Screen>
      <ScreenHeader title={t('details.title')} />
      <CatalogBoundary>
        <ScrollContent onRefresh={() => refreshPackage(packageName)}>
          {app ? (
            <>
              <AppIdentity app={app} />
              <ActionTiles app={app} />
              <RiskCard risk={app.risk} />
              <AppFactsCard app={app} />
              <AppBackupsSection packageName={packageName} />
              <AppPermissionSections app={app} />
            </>
          ) : (
            <EmptyState
              icon={PackageX}
              title={t('details.missingTitle')}
              message={t('details.missingMessage')}
              buttons={[
                { label: t('details.openBackups'), onPress: () => navigation.replace('Backups') },
              ]}
            />
          )}
        </ScrollContent>
      </CatalogBoundary>
    </Screen>
  );
}

function AppIdentity({ app }: { app: CatalogApp }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.identity}>
      <AppIcon source={getAppIconSource(app)} size={64} />
      <View style={[styles.name, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
        <AppText variant="title">{app.label}</AppText>
        <AppText variant="caption" color="secondary" selectable>
          {app.packageName}
        </AppText>
        <View style={styles.tags}>
          <Badge label={t(`details.type.${getAppType(app)}`)} />
          {!app.isEnabled && <Badge icon={Ban} label={t('apps.disabled')} />}
          <SpecialAccessBadge app={app} />
        </View>
      </View>
    </View>
  );
}

function ActionTiles({ app }: { app: CatalogApp }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const actions = useAppActions(app, t('common.openSettings')).filter(
    (action) => action.isAvailable,
  );
  return (
    <View style={styles.actionRow}>
      {actions.map(({ icon: Icon, label, onPress }) => (
        <PressableCard
          key={label}
          onPress={onPress}
          style={styles.actionTile}
          contentStyle={styles.action}
        >
          <Icon size={22} color={palette.primary} />
          <AppText variant="badge" isCentered>
            {label}
          </AppText>
        </PressableCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  identity: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.lg,
    rowGap: SPACING.sm,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: SPACING.xs },
  // Each tile is as wide as its label needs, so that no label breaks in any language.
  actionRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  actionTile: { flexGrow: 1, minWidth: '19%', maxWidth: '100%' },
  action: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 10,
  },
});
