import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '@/config/theme';
import type { ErrorCode } from '@/types/errors';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { IconDisc, type IconComponent } from './IconDisc';
import { useIsWindowShort } from './useIsWindowShort';

interface EmptyStateProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  message: string;
  buttons?: ButtonProps[];
}

export function EmptyState({ icon, tone, title, message, buttons = [] }: EmptyStateProps) {
  const isWindowShort = useIsWindowShort();
  return (
    <View style={[styles.container, isWindowShort && styles.shortContainer]}>
      <IconDisc icon={icon} tone={tone} size={isWindowShort ? 44 : 96} />
      <AppText variant="title" role="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="secondary" isCentered style={styles.message}>
        {message}
      </AppText>
      <View style={styles.buttons}>
        {buttons.map((button) => (
          <Button key={button.label} {...button} />
        ))}
      </View>
    </View>
  );
}

export function NoMatchesState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('common.noAppsMatch')}
      message={t('common.noAppsMatchHint')}
    />
  );
}

interface ErrorStateProps {
  title: string;
  errorCode: ErrorCode | null;
  onRetry(): void;
}

export function ErrorState({ title, errorCode, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CircleAlert}
      tone="error"
      title={title}
      message={t(`errors.${errorCode ?? 'UNKNOWN'}`)}
      buttons={[{ label: t('common.retry'), onPress: onRetry }]}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 48,
  },
  shortContainer: { paddingVertical: 0 },
  title: { marginTop: SPACING.lg, maxWidth: '100%' },
  message: { marginTop: SPACING.sm, maxWidth: 340 },
  buttons: { marginTop: SPACING.xl, gap: SPACING.sm, minWidth: 200, maxWidth: '100%' },
});
