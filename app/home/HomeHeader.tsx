import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { useContentInsets } from '@/components/useContentInsets';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/config/theme';
import { useAppStore } from '@/providers/StoresProvider';
import { createStyleHook, usePalette } from '@/providers/useAppTheme';

export function HomeHeader() {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const navigation = useNavigation();
  const { paddingHorizontal } = useContentInsets();
  const appCount = useAppStore((state) => state.catalog.apps.length);
  return (
    <View style={[styles.header, { paddingHorizontal: paddingHorizontal + SPACING.xs }]}>
      <View style={styles.titleRow}>
        <View style={styles.flexible}>
          <AppText variant="display" role="heading" style={styles.text}>
            {t('common.appName')}
          </AppText>
          <AppText style={styles.text}>{t('home.tagline')}</AppText>
        </View>
        <IconButton
          testID="home-settings"
          icon={Settings}
          color={palette.primary}
          accessibilityLabel={t('home.settings')}
          onPress={() => navigation.navigate('Settings')}
          style={styles.settingsButton}
        />
      </View>
      <TouchableRipple
        borderless
        role="button"
        testID="home-search"
        onPress={() => navigation.navigate('Search')}
        style={styles.searchButton}
      >
        <View style={styles.searchContent}>
          <Search size={20} color={palette.secondaryText} />
          <AppText color="secondary" style={styles.searchText}>
            {appCount > 0 ? t('home.searchCount', { count: appCount }) : t('home.search')}
          </AppText>
        </View>
      </TouchableRipple>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  header: { gap: SPACING.lg, paddingTop: SPACING.xl, paddingBottom: SPACING.xl },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  flexible: { flex: 1 },
  text: { color: palette.onHomeHeader },
  settingsButton: { backgroundColor: palette.surface },
  searchButton: { borderRadius: RADIUS.pill, backgroundColor: palette.surface },
  searchContent: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
  },
  searchText: { flex: 1, fontSize: 15 },
}));
