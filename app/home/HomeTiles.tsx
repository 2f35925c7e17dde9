import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import BookOpen from 'lucide-react-native/icons/book-open';
import Cpu from 'lucide-react-native/icons/cpu';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { PressableCard } from '@/components/Card';
import { Grid } from '@/components/Grid';
import { IconDisc, type IconComponent } from '@/components/IconDisc';
import { SPACING, type Tone } from '@/config/theme';
import { usePalette } from '@/providers/useAppTheme';
import { PERMISSION_AREAS } from '@/types/permission';

import { useTileCaptions } from './useTileCaptions';

const MIN_TILE_WIDTH = 136;

export function HomeTiles() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const captions = useTileCaptions();
  return (
    <>
      <Grid minCellWidth={MIN_TILE_WIDTH} columnCounts={[3, 2]}>
        <Tile
          testID="home-tile-user-apps"
          icon={LayoutGrid}
          tone="primary"
          title={t('apps.title.USER')}
          caption={captions.userApps}
          onPress={() => navigate('AppList', { appType: 'USER' })}
        />
        <Tile
          testID="home-tile-system-apps"
          icon={Cpu}
          tone="info"
          title={t('apps.title.SYSTEM')}
          caption={captions.systemApps}
          onPress={() => navigate('AppList', { appType: 'SYSTEM' })}
        />
        <Tile
          testID="home-tile-risk"
          icon={ShieldAlert}
          tone="error"
          title={t('home.riskApps')}
          caption={captions.risk}
          onPress={() => navigate('RiskApps')}
        />
        <Tile
          testID="home-tile-permissions"
          icon={KeyRound}
          tone="warning"
          title={t('home.permissionManager')}
          caption={t('home.areaCount', { count: PERMISSION_AREAS.length })}
          onPress={() => navigate('PermissionManager')}
        />
        <Tile
          testID="home-tile-backups"
          icon={Archive}
          tone="success"
          title={t('home.backups')}
          caption={captions.backups}
          onPress={() => navigate('Backups')}
        />
        <Tile
          testID="home-tile-uninstaller"
          icon={Trash2}
          tone="primary"
          title={t('uninstaller.title')}
          caption={t('home.uninstallerHint')}
          onPress={() => navigate('Uninstaller')}
        />
      </Grid>
      <Grid minCellWidth={MIN_TILE_WIDTH + SPACING.xl} columnCounts={[2]}>
        <LinkTile
          testID="home-tile-help"
          icon={BookOpen}
          title={t('home.howToUse')}
          onPress={() => navigate('HowToUse')}
        />
        <LinkTile
          testID="home-about-permissions"
          icon={Info}
          title={t('common.aboutPermissions')}
          onPress={() => navigate('AboutPermissions')}
        />
      </Grid>
    </>
  );
}

interface LinkTileProps {
  testID: string;
  icon: IconComponent;
  title: string;
  onPress(): void;
}

interface TileProps extends LinkTileProps {
  tone: Tone;
  caption: string;
}

function Tile({ testID, icon, tone, title, caption, onPress }: TileProps) {
  return (
    <PressableCard
      testID={testID}
      onPress={onPress}
      style={styles.tile}
      contentStyle={styles.tileContent}
    >
      <IconDisc icon={icon} tone={tone} />
      <AppText variant="label" style={styles.tileTitle}>
        {title}
      </AppText>
      <AppText variant="caption" color="secondary">
        {caption}
      </AppText>
    </PressableCard>
  );
}

function LinkTile({ testID, icon: Icon, title, onPress }: LinkTileProps) {
  const palette = usePalette();
  return (
    <PressableCard
      testID={testID}
      onPress={onPress}
      style={styles.tile}
      contentStyle={styles.linkContent}
    >
      <Icon size={20} color={palette.primary} />
      <AppText variant="label" style={styles.linkTitle}>
        {title}
      </AppText>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  tileContent: { padding: 14 },
  tileTitle: { marginTop: SPACING.sm, fontSize: 15 },
  linkContent: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
  },
  linkTitle: { flex: 1 },
});
