import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/config/theme';
import { createStyleHook } from '@/providers/useAppTheme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useContentInsets } from './useContentInsets';

interface ScreenHeaderProps {
  title: string;
  /** Replaces the Back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Search field, tabs or filter pills below the title. */
  children?: ReactNode;
}

export function ScreenHeader({ title, leading, trailing, children }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const { paddingHorizontal } = useContentInsets();
  // The second tap of a double tap arrives after this screen has lost focus.
  const goBack = () => navigation.isFocused() && navigation.goBack();
  return (
    <View style={[styles.header, { paddingTop: top + SPACING.xs, paddingHorizontal }]}>
      <View style={styles.titleRow}>
        {leading ?? (
          <IconButton icon={ArrowLeft} accessibilityLabel={t('common.back')} onPress={goBack} />
        )}
        <AppText
          variant="title"
          role="heading"
          aria-live="polite"
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
        {trailing}
      </View>
      {children && <View style={styles.controls}>{children}</View>}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  header: {
    paddingBottom: SPACING.xs,
    backgroundColor: palette.surface,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.outline,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    marginHorizontal: -SPACING.md,
  },
  title: { flex: 1, marginHorizontal: SPACING.xs },
  controls: { gap: SPACING.xs, paddingBottom: SPACING.sm },
}));
