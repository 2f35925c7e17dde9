import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { EmptyState } from '@/components/EmptyState';
import { FilterPills } from '@/components/FilterPills';
import type { IconComponent } from '@/components/IconDisc';
import { AppLinkRow } from '@/components/list/AppLinkRow';
import { AppTypePills } from '@/components/list/AppTypePills';
import { CatalogList } from '@/components/list/CatalogList';
import { SpecialAccessBadge } from '@/components/risk/SpecialAccessBadge';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { filterByAppType } from '@/domain/apps/appFacts';
import { getCombinedGrantState } from '@/domain/permissions/grantState';
import { getAreaPermissions } from '@/domain/permissions/permissionTable';
import { useAppStore } from '@/providers/StoresProvider';
import type { CatalogApp } from '@/types/app';
import type { ScreenProps } from '@/types/navigation';
import type { GrantState, PermissionArea } from '@/types/permission';
import type { AppTypeFilter } from '@/types/settings';

import { getAreaAppearance, getPermissionAppearance } from './areaAppearance';
import { GrantBadge } from './GrantBadge';
import { PermissionDescriptionsCard } from './PermissionDescriptionsCard';
import { usePermissionText } from './usePermissionText';

type GrantFilter = 'REQUESTED' | 'GRANTED' | 'UNKNOWN';

interface PermissionRequest {
  app: CatalogApp;
  state: GrantState;
}

export function PermissionAppsScreen({ route: { params } }: ScreenProps<'PermissionApps'>) {
  if ('area' in params) return <AreaApps area={params.area} />;
  return <SinglePermissionApps permissionName={params.permissionName} />;
}

function AreaApps({ area }: { area: PermissionArea }) {
  const { t } = useTranslation();
  const apps = useAppStore((state) => state.catalog.appsByArea[area]);
  return (
    <RequestList
      title={t(`areas.title.${area}`)}
      icon={getAreaAppearance(area).icon}
      permissionNames={getAreaPermissions(area).map(({ name }) => name)}
      apps={apps}
    />
  );
}

function SinglePermissionApps({ permissionName }: { permissionName: string }) {
  const { title } = usePermissionText(permissionName);
  const apps = useAppStore((state) => state.catalog.apps);
  return (
    <RequestList
      title={title}
      icon={getPermissionAppearance(permissionName).icon}
      permissionNames={[permissionName]}
      apps={apps.filter((app) => app.requestedPermissions.includes(permissionName))}
    />
  );
}

interface RequestListProps {
  title: string;
  icon: IconComponent;
  permissionNames: string[];
  /** The apps that request any of `permissionNames`. */
  apps: CatalogApp[];
}

function RequestList({ title, icon, permissionNames, apps }: RequestListProps) {
  const { t } = useTranslation();
  const [typeFilter, setTypeFilter] = useState<AppTypeFilter>('ALL');
  const [grantFilter, setGrantFilter] = useState<GrantFilter>('REQUESTED');
  const allRequests = filterByAppType(apps, typeFilter).map((app) => ({
    app,
    state: getCombinedGrantState(app, permissionNames),
  }));
  const requests = filterByGrant(allRequests, grantFilter);
  const hasApps = apps.length > 0;
  return (
    <Screen>
      <ScreenHeader title={title}>
        <AppTypePills value={typeFilter} onChange={setTypeFilter} />
      </ScreenHeader>
      <CatalogList
        items={requests}
        getKey={({ app }) => app.packageName}
        renderItem={(request) => <RequestRow request={request} />}
        scrollResetKey={typeFilter}
        header={
          <>
            <PermissionDescriptionsCard permissionNames={permissionNames} />
            {hasApps && (
              <GrantPills requests={allRequests} value={grantFilter} onChange={setGrantFilter} />
            )}
          </>
        }
        emptyState={
          <EmptyState
            icon={icon}
            title={t(hasApps ? 'common.noAppsMatch' : 'permissions.noApps')}
            message={t(hasApps ? 'permissions.noFilteredAppsHint' : 'permissions.noAppsHint')}
          />
        }
      />
    </Screen>
  );
}

function filterByGrant(requests: PermissionRequest[], filter: GrantFilter): PermissionRequest[] {
  return filter === 'REQUESTED' ? requests : requests.filter(({ state }) => state === filter);
}

interface GrantPillsProps {
  requests: PermissionRequest[];
  value: GrantFilter;
  onChange(value: GrantFilter): void;
}

function GrantPills({ requests, value, onChange }: GrantPillsProps) {
  const { t } = useTranslation();
  const filters: GrantFilter[] = ['REQUESTED', 'GRANTED'];
  if (value === 'UNKNOWN' || requests.some(({ state }) => state === 'UNKNOWN')) {
    filters.push('UNKNOWN');
  }
  return (
    <FilterPills
      accessibilityLabel={t('permissions.grantFilter')}
      options={filters.map((filter) => ({
        value: filter,
        label: t(
          filter === 'REQUESTED' ? 'permissions.requested' : `permissions.grantState.${filter}`,
        ),
        count: filterByGrant(requests, filter).length,
      }))}
      value={value}
      onChange={onChange}
    />
  );
}

function RequestRow({ request: { app, state } }: { request: PermissionRequest }) {
  const { t } = useTranslation();
  return (
    <AppLinkRow
      app={app}
      packageName={app.packageName}
      tags={
        <>
          {app.isSystem && <Badge label={t('apps.type.SYSTEM')} />}
          <SpecialAccessBadge app={app} />
        </>
      }
      badge={<GrantBadge state={state} />}
    />
  );
}
