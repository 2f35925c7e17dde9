import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { hideMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Callout } from '@/components/Callout';
import { useContentInsets } from '@/components/useContentInsets';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/config/theme';
import { usePalette } from '@/providers/useAppTheme';

const APPEARANCE = {
  success: { icon: CircleCheck, tone: 'success' },
  info: { icon: Info, tone: 'info' },
  danger: { icon: CircleAlert, tone: 'error' },
} as const;

export type NoticeType = keyof typeof APPEARANCE;

interface NoticeCardProps {
  message: { type: NoticeType; message: string; description?: string };
}

export function NoticeCard({ message: { type, message, description } }: NoticeCardProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { paddingHorizontal } = useContentInsets();
  const appearance = APPEARANCE[type];
  const { foreground, background } = usePalette().tones[appearance.tone];
  return (
    <Pressable
      testID="notice"
      role="alert"
      accessibilityHint={t('common.close')}
      onPress={() => hideMessage()}
      style={[
        styles.card,
        { marginTop: top + SPACING.sm, marginHorizontal: paddingHorizontal },
        { borderColor: foreground, backgroundColor: background },
      ]}
    >
      <Callout {...appearance} title={description && message} message={description ?? message} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
});
