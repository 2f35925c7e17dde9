import Gauge from 'lucide-react-native/icons/gauge';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/IconButton';
import { AlertDialog } from '@/components/overlay/AlertDialog';
import { RISK_APPEARANCE } from '@/components/risk/riskAppearance';
import { SPACING } from '@/config/theme';
import { MINIMUM_SCORES } from '@/domain/risk/assessRisk';
import { RISK_LEVELS } from '@/types/permission';

export function ScoreMethodButton() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Info}
        accessibilityLabel={t('risk.method.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ScoreMethodDialog onDismiss={() => setIsOpen(false)} />}
    </>
  );
}

function ScoreMethodDialog({ onDismiss }: { onDismiss(): void }) {
  const { t } = useTranslation();
  const { LOW, MEDIUM, HIGH } = MINIMUM_SCORES;
  const ranges = {
    NONE: t('risk.method.rangeNone'),
    LOW: t('risk.method.range', { min: LOW, max: MEDIUM - 1 }),
    MEDIUM: t('risk.method.range', { min: MEDIUM, max: HIGH - 1 }),
    HIGH: t('risk.method.rangeHigh', { min: HIGH }),
  };
  return (
    <AlertDialog
      icon={Gauge}
      title={t('risk.method.title')}
      message={t('risk.method.message')}
      buttons={[{ label: t('common.ok'), onPress: onDismiss }]}
      onDismiss={onDismiss}
    >
      {RISK_LEVELS.map((level) => (
        <View key={level} accessible style={styles.range}>
          <Badge label={t(`risk.badge.${level}`)} {...RISK_APPEARANCE[level]} />
          <AppText>{ranges[level]}</AppText>
        </View>
      ))}
      <AppText variant="caption" color="secondary" isCentered>
        {t('risk.method.minimumLevel')}
      </AppText>
    </AlertDialog>
  );
}

const styles = StyleSheet.create({
  range: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
