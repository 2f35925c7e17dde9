import Layers from 'lucide-react-native/icons/layers';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { Callout } from '@/components/Callout';
import { OptionRow } from '@/components/OptionRow';
import { SPACING } from '@/config/theme';
import { useSettingsStore, useStores } from '@/providers/StoresProvider';

export function SplitApksSetting() {
  const { t } = useTranslation();
  const { settingsStore } = useStores();
  const savesSplitApks = useSettingsStore((settings) => settings.savesSplitApks);
  const label = t('settings.saveSplits');

  function toggleSetting() {
    settingsStore.setState({ savesSplitApks: !savesSplitApks });
  }

  return (
    <>
      {/* The row widens the touch target. TalkBack operates the switch itself. */}
      <OptionRow
        role="none"
        accessible={false}
        icon={Layers}
        label={label}
        description={t('settings.saveSplitsDescription')}
        trailing={
          <Switch accessibilityLabel={label} value={savesSplitApks} onValueChange={toggleSetting} />
        }
        onPress={toggleSetting}
      />
      {!savesSplitApks && (
        <View aria-live="polite" style={styles.warning}>
          <Callout icon={TriangleAlert} tone="warning" message={t('settings.saveSplitsWarning')} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  warning: { marginBottom: SPACING.sm },
});
