import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Screen, ScrollContent } from '@/components/Screen';

export function RecoveryScreen({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon={LifeBuoy}
          title={t('recovery.title')}
          message={t('recovery.message')}
          buttons={[{ label: t('recovery.action'), onPress: onRetry }]}
        />
      </ScrollContent>
    </Screen>
  );
}
