import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import { IconDisc, type IconComponent } from '@/components/IconDisc';
import { Screen, ScrollContent } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { OWN_PERMISSION_GROUPS, type OwnPermissionGroup } from '@/config/ownPermissions';
import { SPACING } from '@/config/theme';
import { useStores } from '@/providers/StoresProvider';

import { useOwnPermissions, type OwnPermissionStatus } from './useOwnPermissions';

const GROUP_ICONS: Record<OwnPermissionGroup['id'], IconComponent> = {
  APP_LIST: LayoutGrid,
  STORAGE: Archive,
  INSTALL: ArchiveRestore,
  UNINSTALL: Trash,
  USAGE: Clock,
};

const STATE_BADGES = {
  GRANTED: { tone: 'success', icon: Check },
  DENIED: { tone: 'warning', icon: X },
  AUTOMATIC: { tone: 'neutral', icon: Check },
} as const;

export function AboutPermissionsScreen() {
  const { t } = useTranslation();
  const { deviceActions, deviceInfo } = useStores();
  const statuses = useOwnPermissions();
  return (
    <Screen>
      <ScreenHeader title={t('ownPermissions.title')} />
      <ScrollContent>
        <Callout
          icon={ShieldCheck}
          tone="success"
          title={t('ownPermissions.privacyTitle')}
          message={t('ownPermissions.privacyMessage')}
        />
        {OWN_PERMISSION_GROUPS.map((group) => (
          <PermissionCard key={group.id} group={group} status={statuses[group.id]} />
        ))}
        <Button
          variant="text"
          label={t('ownPermissions.changeInSettings')}
          onPress={() =>
            deviceActions.openSettingsPage({
              kind: 'APP_DETAILS',
              packageName: deviceInfo.ownPackageName,
            })
          }
        />
      </ScrollContent>
    </Screen>
  );
}

interface PermissionCardProps {
  group: OwnPermissionGroup;
  status: OwnPermissionStatus;
}

function PermissionCard({ group, status: { state, requestAccess } }: PermissionCardProps) {
  const { t } = useTranslation();
  const title = t(`ownPermissions.groups.${group.id}.title`);
  const shortNames = group.permissionNames.map((name) => name.split('.').at(-1));
  return (
    <Card testID={`own-permission-${group.id}`} style={styles.card}>
      <View style={styles.header}>
        <IconDisc icon={GROUP_ICONS[group.id]} />
        <View aria-live="polite" style={styles.heading}>
          <AppText variant="rowTitle" role="heading">
            {title}
          </AppText>
          {state && <Badge label={t(`ownPermissions.states.${state}`)} {...STATE_BADGES[state]} />}
        </View>
      </View>
      <AppText>{t(`ownPermissions.groups.${group.id}.reason`)}</AppText>
      <AppText variant="badge" color="secondary" style={styles.names}>
        {shortNames.join(', ')}
      </AppText>
      {requestAccess && (
        <Button
          label={t('common.grant')}
          accessibilityLabel={t('ownPermissions.grantLabel', { title })}
          onPress={requestAccess}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  heading: { flex: 1, alignItems: 'flex-start', gap: 2 },
  names: { marginTop: -SPACING.xs, fontWeight: '400' },
});
