import { useNavigation } from '@react-navigation/native';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import { useTranslation } from 'react-i18next';

import { LinkCard } from '@/components/LinkCard';
import { useFormatters } from '@/providers/LanguageProvider';

import { useReviewCandidates } from './useReviewCandidates';

const MAX_NAMED_APP_COUNT = 2;

export function WorthALookCard() {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const navigation = useNavigation();
  const candidates = useReviewCandidates();
  if (candidates.length === 0) return null;

  const namedLabels = candidates.slice(0, MAX_NAMED_APP_COUNT).map(({ app }) => app.label);
  const remainingCount = candidates.length - namedLabels.length;
  const labels = formatList(
    remainingCount > 0
      ? [...namedLabels, t('worthALook.otherApps', { count: remainingCount })]
      : namedLabels,
  );
  return (
    <LinkCard
      icon={ScanEye}
      tone="warning"
      title={t('worthALook.title')}
      details={[t('worthALook.summary', { count: candidates.length, labels })]}
      testID="home-worth-a-look"
      onPress={() => navigation.navigate('WorthALook')}
    />
  );
}
