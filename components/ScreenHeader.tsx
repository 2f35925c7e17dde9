import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { Children, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, SPACING } from '@/config/theme';
import { createStyleHook } from '@/providers/useAppTheme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useContentInsets } from './useContentInsets';
import { useIsWindowShort } from './useIsWindowShort';

interface ScreenHeaderProps {
  title: string;
  /** Replaces the Back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Search field, tabs or filter pills below the title. A short window puts them in one row. */
  children?: ReactNode;
}

export function ScreenHeader({ title, leading, trailing, children }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const { paddingHorizontal } = useContentInsets();
  const isWindowShort = useIsWindowShort();
  const controls = Children.toArray(children);
  // The second tap of a double tap arrives after this screen has lost focus.
  const goBack = () => navigation.isFocused() && navigation.goBack();
  return (
    <View
      style={[
        styles.header,
        { paddingTop: top + (isWindowShort ? 0 : SPACING.xs), paddingHorizontal },
      ]}
    >
      <View style={[styles.titleRow, isWindowShort && styles.shortTitleRow]}>
        {leading ?? (
          <IconButton icon={ArrowLeft} accessibilityLabel={t('common.back')} onPress={goBack} />
        )}
        <AppText
          variant="title"
          role="heading"
          accessibilityLiveRegion="polite"
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
        {trailing}
      </View>
      {controls.length > 0 && (
        <View style={isWindowShort ? styles.controlRow : styles.controls}>
          {controls.map((control, index) => (
            <View key={index} style={isWindowShort && styles.controlCell}>
              {control}
            </View>
          ))}
        </View>
      )}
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
  shortTitleRow: { minHeight: MIN_TOUCH_SIZE },
  title: { flex: 1, marginHorizontal: SPACING.xs },
  controls: { gap: SPACING.xs, paddingBottom: SPACING.sm },
  controlRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  controlCell: { flex: 1 },
}));
