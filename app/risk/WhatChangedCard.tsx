import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';

import { LinkCard } from '@/components/LinkCard';
import { usePermissionChangeStore } from '@/providers/StoresProvider';
import type { PermissionChange } from '@/types/permission';

import { useChangeText } from './useChangeText';

/** Renders nothing once the user has opened every change. */
export function WhatChangedCard() {
  const latestChange = usePermissionChangeStore((state) => state.changes[0]);
  const unseenCount = usePermissionChangeStore((state) => state.unseenCount);
  if (!latestChange || unseenCount === 0) return null;
  return <LatestChangeCard change={latestChange} remainingCount={unseenCount - 1} />;
}

interface LatestChangeCardProps {
  change: PermissionChange;
  remainingCount: number;
}

function LatestChangeCard({ change, remainingCount }: LatestChangeCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const text = useChangeText(change, 'withLabel');
  return (
    <LinkCard
      icon={History}
      tone="info"
      title={t('changes.title')}
      details={remainingCount > 0 ? [text, t('changes.more', { count: remainingCount })] : [text]}
      testID="home-what-changed"
      onPress={() => navigation.navigate('WhatChanged')}
    />
  );
}
