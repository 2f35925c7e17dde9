import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';

import { useAppStore, useStores } from '@/providers/StoresProvider';

import { Callout } from './Callout';

/** Renders nothing while every app is visible. */
export function VisibilityBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deviceActions } = useStores();
  const isVisibilityLimited = useAppStore((state) => state.isVisibilityLimited);
  if (!isVisibilityLimited) return null;
  return (
    <Callout
      icon={EyeOff}
      tone="warning"
      title={t('visibility.title')}
      message={t('visibility.message')}
      actions={[
        {
          label: t('common.aboutPermissions'),
          onPress: () => navigation.navigate('AboutPermissions'),
        },
        { label: t('common.grant'), onPress: deviceActions.requestVisibilityAccess },
      ]}
    />
  );
}
