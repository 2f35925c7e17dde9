import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { IconDisc } from '@/components/IconDisc';
import { AppLinkRow } from '@/components/list/AppLinkRow';
import { AppTypePills } from '@/components/list/AppTypePills';
import { CatalogList } from '@/components/list/CatalogList';
import { SPECIAL_ACCESS_ICONS } from '@/components/risk/specialAccessIcons';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useHasRoomForRowIcon } from '@/components/useHasRoomForRowIcon';
import { SPACING } from '@/config/theme';
import { filterByAppType } from '@/domain/apps/appFacts';
import { mayHoldSpecialAccess } from '@/domain/permissions/specialAccess';
import { useAppStore } from '@/providers/StoresProvider';
import type { CatalogApp } from '@/types/app';
import { SPECIAL_ACCESS_KINDS, type SpecialAccessKind } from '@/types/permission';
import type { AppTypeFilter } from '@/types/settings';

import { GrantBadge } from './GrantBadge';

interface HeadingItem {
  key: string;
  kind: SpecialAccessKind;
  appCount: number;
}

interface AppItem {
  key: string;
  kind: SpecialAccessKind;
  app: CatalogApp;
}

export function SpecialAccessScreen() {
  const { t } = useTranslation();
  const apps = useAppStore((state) => state.catalog.apps);
  const [typeFilter, setTypeFilter] = useState<AppTypeFilter>('USER');
  return (
    <Screen>
      <ScreenHeader title={t('specialAccess.title')}>
        <AppTypePills value={typeFilter} onChange={setTypeFilter} />
      </ScreenHeader>
      <CatalogList
        items={createListItems(filterByAppType(apps, typeFilter))}
        getKey={({ key }) => key}
        renderItem={(item) => ('app' in item ? <HolderRow item={item} /> : <Heading item={item} />)}
        scrollResetKey={typeFilter}
        caption={t('specialAccess.intro')}
      />
    </Screen>
  );
}

function createListItems(apps: CatalogApp[]): (HeadingItem | AppItem)[] {
  return SPECIAL_ACCESS_KINDS.flatMap((kind) => {
    const appItems = apps
      .filter((app) => mayHoldSpecialAccess(app, kind))
      .map((app) => ({ key: `${kind} ${app.packageName}`, kind, app }));
    return [{ key: kind, kind, appCount: appItems.length }, ...appItems];
  });
}

function Heading({ item: { kind, appCount } }: { item: HeadingItem }) {
  const showsIcon = useHasRoomForRowIcon();
  const { t } = useTranslation();
  return (
    <View accessible role="heading" testID={`special-access-${kind}`} style={styles.heading}>
      {showsIcon && <IconDisc icon={SPECIAL_ACCESS_ICONS[kind]} size={40} />}
      <View style={styles.headingText}>
        <View style={styles.titleRow}>
          <AppText variant="rowTitle" style={styles.title}>
            {t(`specialAccess.name.${kind}`)}
          </AppText>
          <Badge label={t('common.appCount', { count: appCount })} />
        </View>
        <AppText variant="caption" color="secondary">
          {t(`specialAccess.description.${kind}`)}
        </AppText>
      </View>
    </View>
  );
}

function HolderRow({ item: { kind, app } }: { item: AppItem }) {
  return (
    <AppLinkRow
      app={app}
      packageName={app.packageName}
      badge={<GrantBadge state={app.specialAccess[kind] ?? 'UNKNOWN'} />}
    />
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  headingText: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  title: { flexShrink: 1 },
});
