import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider, TouchableRipple } from 'react-native-paper';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SPECIAL_ACCESS_ICONS } from '@/components/risk/specialAccessIcons';
import { SPACING } from '@/config/theme';
import { getGrantState } from '@/domain/permissions/grantState';
import { sortPermissionNames } from '@/domain/permissions/permissionLists';
import { mayHoldSpecialAccess } from '@/domain/permissions/specialAccess';
import { useStores } from '@/providers/StoresProvider';
import { usePalette } from '@/providers/useAppTheme';
import type { CatalogApp } from '@/types/app';
import { SPECIAL_ACCESS_KINDS, type GrantState } from '@/types/permission';

import { getPermissionAppearance } from './areaAppearance';
import { CollapsibleRows } from './CollapsibleRows';
import { GrantRow } from './GrantRow';
import { usePermissionText } from './usePermissionText';

// A system app can request several hundred permissions, and these rows are not virtualized.
const COLLAPSED_PERMISSION_COUNT = 20;

export function AppPermissionSections({ app }: { app: CatalogApp }) {
  const { t } = useTranslation();
  const { deviceActions } = useStores();
  const { packageName, requestedPermissions, hasUnreadablePermissions } = app;
  return (
    <>
      <SpecialAccessCard app={app} />
      <PermissionsCard app={app} />
      {(requestedPermissions.length > 0 || hasUnreadablePermissions) && (
        <Button
          variant="secondary"
          icon={ExternalLink}
          label={t('permissions.revoke')}
          onPress={() => deviceActions.openSettingsPage({ kind: 'APP_DETAILS', packageName })}
        />
      )}
    </>
  );
}

function SpecialAccessCard({ app }: { app: CatalogApp }) {
  const { t } = useTranslation();
  const kinds = SPECIAL_ACCESS_KINDS.filter((kind) => mayHoldSpecialAccess(app, kind));
  if (kinds.length === 0) return null;
  return (
    <SectionCard title={t('specialAccess.title')} hint={t('specialAccess.cardHint')}>
      {kinds.map((kind) => (
        <View key={kind} accessible testID={`special-access-${kind}`}>
          <Divider />
          <GrantRow
            icon={SPECIAL_ACCESS_ICONS[kind]}
            title={t(`specialAccess.name.${kind}`)}
            state={app.specialAccess[kind] ?? 'UNKNOWN'}
            details={[t(`specialAccess.description.${kind}`)]}
          />
        </View>
      ))}
    </SectionCard>
  );
}

function PermissionsCard({ app }: { app: CatalogApp }) {
  const { t } = useTranslation();
  if (app.hasUnreadablePermissions) {
    return (
      <SectionCard title={t('permissions.cardTitleUnknown')} hint={t('permissions.unreadable')} />
    );
  }
  const permissionNames = sortPermissionNames(app.requestedPermissions);
  const title = t('permissions.cardTitle', { permissionCount: permissionNames.length });
  if (permissionNames.length === 0) {
    return <SectionCard title={title} hint={t('permissions.noneRequested')} />;
  }
  return (
    <SectionCard title={title}>
      <Divider />
      <CollapsibleRows
        permissionNames={permissionNames}
        collapsedCount={COLLAPSED_PERMISSION_COUNT}
        renderRow={(name) => <PermissionRow name={name} state={getGrantState(app, name)} />}
      />
    </SectionCard>
  );
}

function PermissionRow({ name, state }: { name: string; state: GrantState }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { title, description } = usePermissionText(name);
  const [isExpanded, setIsExpanded] = useState(false);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  const stateHints = state === 'UNKNOWN' ? [t('permissions.unknownStateHint')] : [];
  return (
    <TouchableRipple
      role="button"
      aria-expanded={isExpanded}
      testID={`permission-row-${name}`}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.touchable}
    >
      <GrantRow
        icon={getPermissionAppearance(name).icon}
        title={title}
        state={state}
        trailing={<Chevron size={20} color={palette.secondaryText} />}
        details={isExpanded ? [description, ...stateHints, name] : []}
      />
    </TouchableRipple>
  );
}

interface SectionCardProps {
  title: string;
  hint?: string;
  children?: ReactNode;
}

function SectionCard({ title, hint, children }: SectionCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="rowTitle" role="heading">
          {title}
        </AppText>
        {hint && (
          <AppText variant="caption" color="secondary">
            {hint}
          </AppText>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
  touchable: { marginHorizontal: -SPACING.lg, paddingHorizontal: SPACING.lg },
  heading: { gap: 2, paddingVertical: SPACING.md },
});
