import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PanResponder, ScrollView, useWindowDimensions, View } from 'react-native';
import { Modal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/config/theme';
import { createStyleHook } from '@/providers/useAppTheme';

import { AppText } from '../AppText';
import { ButtonRow, type ButtonProps } from '../Button';
import { Overlay } from './Overlay';
import { useSlideTransition } from '../useSlideTransition';

const DISMISS_SWIPE_DISTANCE = 40;

interface SheetProps {
  title: string;
  /** Replaces the visible title. */
  header?: ReactNode;
  /** Scrolls between the header and the buttons. */
  children?: ReactNode;
  /** False when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  buttons?: ButtonProps[];
  /** Adds a last button that dismisses the sheet. */
  dismissLabel?: string;
  /** Called after the sheet has slid out. Without it, Back and a tap outside do nothing. */
  onDismiss?(): void;
  testID?: string;
}

/** A bottom sheet, shown for as long as it is mounted. */
export function Sheet({
  title,
  header,
  children,
  isScrollable = true,
  buttons = [],
  dismissLabel,
  onDismiss,
  testID,
}: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const transition = useSlideTransition(height / 2);

  function dismissSheet() {
    if (onDismiss) transition.startExit(onDismiss);
  }

  const swipeResponder = PanResponder.create({
    onMoveShouldSetPanResponder: (_event, gesture) => gesture.dy > DISMISS_SWIPE_DISTANCE,
    onPanResponderGrant: dismissSheet,
  });
  const allButtons: ButtonProps[] = dismissLabel
    ? [...buttons, { label: dismissLabel, variant: 'secondary', onPress: dismissSheet }]
    : buttons;
  const paddingBottom = insets.bottom + SPACING.lg;
  const scrollsToBottomEdge = isScrollable && allButtons.length === 0;

  return (
    <Overlay accessibilityLabel={title} transition={transition}>
      <Modal
        visible
        onDismiss={dismissSheet}
        overlayAccessibilityLabel={t('common.close')}
        testID={testID}
        style={[styles.modal, { marginLeft: insets.left, marginRight: insets.right }]}
        contentContainerStyle={[
          styles.sheet,
          {
            maxHeight: height - insets.top - SPACING.xxl,
            paddingBottom: scrollsToBottomEdge ? 0 : paddingBottom,
            transform: [{ translateY: transition.translateY }],
          },
        ]}
      >
        <View {...swipeResponder.panHandlers} style={styles.header}>
          <View style={styles.handle} />
          {header ?? (
            <AppText variant="title" role="heading">
              {title}
            </AppText>
          )}
        </View>
        {isScrollable ? (
          <ScrollView
            persistentScrollbar
            contentContainerStyle={[styles.content, scrollsToBottomEdge && { paddingBottom }]}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {allButtons.length > 0 && (
          <View style={styles.buttons}>
            <ButtonRow buttons={allButtons} />
          </View>
        )}
      </Modal>
    </Overlay>
  );
}

const useStyles = createStyleHook((palette) => ({
  modal: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    width: '100%',
    maxWidth: 600,
    alignSelf: 'center',
    backgroundColor: palette.surface,
    borderTopLeftRadius: RADIUS.overlay,
    borderTopRightRadius: RADIUS.overlay,
  },
  header: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.md },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 10,
    marginBottom: SPACING.lg,
    borderRadius: 2,
    backgroundColor: palette.outline,
  },
  content: { paddingHorizontal: SPACING.xl },
  buttons: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.md },
}));
