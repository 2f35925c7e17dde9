import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { PressableCard } from '@/components/Card';
import { IconDisc } from '@/components/IconDisc';
import { ConfirmDialog } from '@/components/overlay/ConfirmDialog';
import { SPACING } from '@/config/theme';
import { useAccessStore, useStores } from '@/providers/StoresProvider';
import { usePalette } from '@/providers/useAppTheme';

/** Offers the optional usage access, and explains it before Android's page opens. */
export function UsageAccessCard() {
  const { t } = useTranslation();
  const palette = usePalette();
  const navigation = useNavigation();
  const { deviceActions } = useStores();
  const isAccessMissing = useAccessStore((state) => state.status?.hasUsageAccess === false);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (!isAccessMissing) return null;

  function requestAccess() {
    setIsDialogOpen(false);
    void deviceActions.openSettingsPage({ kind: 'USAGE_ACCESS' });
  }

  function openAboutPermissions() {
    setIsDialogOpen(false);
    navigation.navigate('AboutPermissions');
  }

  return (
    <>
      <PressableCard onPress={() => setIsDialogOpen(true)} contentStyle={styles.content}>
        <IconDisc icon={Clock} tone="info" />
        <View style={styles.text}>
          <AppText variant="label">{t('uninstaller.usageAction')}</AppText>
          <AppText variant="caption" color="secondary">
            {t('uninstaller.usageHint')}
          </AppText>
        </View>
        <ChevronRight size={20} color={palette.secondaryText} />
      </PressableCard>
      {isDialogOpen && (
        <ConfirmDialog
          icon={Clock}
          tone="info"
          title={t('uninstaller.usageTitle')}
          message={t('uninstaller.usageMessage')}
          confirmLabel={t('common.grant')}
          onConfirm={requestAccess}
          onDismiss={() => setIsDialogOpen(false)}
        >
          <Button
            variant="text"
            label={t('common.aboutPermissions')}
            onPress={openAboutPermissions}
          />
        </ConfirmDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  text: { flex: 1 },
});
