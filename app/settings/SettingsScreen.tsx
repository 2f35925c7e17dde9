import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Folder from 'lucide-react-native/icons/folder';
import Languages from 'lucide-react-native/icons/languages';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { Choice } from '@/components/overlay/ChoiceSheet';
import { Screen, ScrollContent } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SPACING } from '@/config/theme';
import { useSettingsStore, useStores } from '@/providers/StoresProvider';
import { LANGUAGES, type Language, type ThemePreference } from '@/types/settings';

import { ChoiceRow, LinkRow, SettingsSection } from './SettingsRows';
import { SplitApksSetting } from './SplitApksSetting';

// Each name is in its own language, so that it can be found whichever language is active.
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', es: 'Español', de: 'Deutsch' };

export function SettingsScreen() {
  const { t } = useTranslation();
  const { deviceInfo } = useStores();
  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} />
      <ScrollContent>
        <AppearanceSection />
        <BackupsSection />
        <AboutSection />
        <View style={styles.footer}>
          <AppText variant="label" isCentered>
            {t('settings.version', { versionName: deviceInfo.ownVersionName })}
          </AppText>
          <AppText variant="caption" color="secondary" isCentered>
            {t('settings.promise')}
          </AppText>
        </View>
      </ScrollContent>
    </Screen>
  );
}

function AppearanceSection() {
  const { t } = useTranslation();
  const { settingsStore } = useStores();
  const theme = useSettingsStore((settings) => settings.theme);
  const language = useSettingsStore((settings) => settings.language);
  const themeChoices: Choice<ThemePreference>[] = [
    { value: 'SYSTEM', label: t('settings.followSystem') },
    { value: 'LIGHT', label: t('settings.lightTheme') },
    { value: 'DARK', label: t('settings.darkTheme') },
  ];
  const languageChoices: Choice<Language | null>[] = [
    { value: null, label: t('settings.followSystem') },
    ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
  ];
  return (
    <SettingsSection title={t('settings.appearanceSection')}>
      <ChoiceRow
        icon={SunMoon}
        label={t('settings.theme')}
        choices={themeChoices}
        value={theme}
        onChange={(value) => settingsStore.setState({ theme: value })}
      />
      <ChoiceRow
        icon={Languages}
        label={t('settings.language')}
        choices={languageChoices}
        value={language}
        onChange={(value) => settingsStore.setState({ language: value })}
      />
    </SettingsSection>
  );
}

function BackupsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { archiveActions, deviceInfo } = useStores();
  const directoryName = deviceInfo.backupDirectory.split('/').at(-1);
  return (
    <SettingsSection title={t('settings.backupsSection')}>
      <SplitApksSetting />
      <LinkRow
        icon={Folder}
        label={t('settings.backupLocation')}
        description={t('settings.backupLocationValue', { directoryName })}
        onPress={() => navigation.navigate('Backups')}
      />
      <LinkRow
        icon={FileSpreadsheet}
        label={t('settings.exportAppList')}
        description={t('settings.exportAppListDescription')}
        onPress={() => archiveActions.exportAppList(t)}
      />
    </SettingsSection>
  );
}

function AboutSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsSection title={t('settings.aboutSection')}>
      <LinkRow
        icon={BookOpen}
        label={t('howToUse.title')}
        onPress={() => navigation.navigate('HowToUse')}
      />
      <LinkRow
        icon={ShieldCheck}
        label={t('ownPermissions.title')}
        onPress={() => navigation.navigate('AboutPermissions')}
      />
      <LinkRow
        icon={Scale}
        label={t('licenses.title')}
        onPress={() => navigation.navigate('Licenses')}
      />
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  footer: { paddingVertical: SPACING.md, gap: 2 },
});
