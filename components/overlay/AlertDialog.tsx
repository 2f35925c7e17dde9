import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog } from 'react-native-paper';

import { SPACING, type Tone } from '@/config/theme';

import { AppText } from '../AppText';
import { ButtonRow, type ButtonProps } from '../Button';
import { IconDisc, type IconComponent } from '../IconDisc';
import { Overlay } from './Overlay';
import { useIsWindowShort } from '../useIsWindowShort';
import { useSlideTransition } from '../useSlideTransition';

const MAX_DIALOG_WIDTH = 344;
const MAX_LANDSCAPE_DIALOG_WIDTH = 560;

export interface AlertDialogProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  message?: string;
  /** Further content between the message and the buttons. */
  children?: ReactNode;
  /** The safe choice first. */
  buttons: ButtonProps[];
  /** Called for Back and for a tap outside. */
  onDismiss(): void;
}

/** Shown for as long as it is mounted. */
export function AlertDialog({
  icon,
  tone,
  title,
  message,
  children,
  buttons,
  onDismiss,
}: AlertDialogProps) {
  const transition = useSlideTransition(0);
  const isWindowShort = useIsWindowShort();
  const maxWidth = isWindowShort ? MAX_LANDSCAPE_DIALOG_WIDTH : MAX_DIALOG_WIDTH;
  const width = Math.min(useWindowDimensions().width - 2 * SPACING.lg, maxWidth);
  return (
    <Overlay accessibilityLabel={title} transition={transition}>
      <Dialog visible onDismiss={onDismiss} style={[styles.dialog, { width }]}>
        <View style={styles.body}>
          <ScrollView persistentScrollbar contentContainerStyle={styles.content}>
            {!isWindowShort && (
              <View style={styles.icon}>
                <IconDisc icon={icon} tone={tone} size={56} />
              </View>
            )}
            <AppText variant="title" role="heading" isCentered>
              {title}
            </AppText>
            {message && (
              <AppText color="secondary" isCentered style={styles.message}>
                {message}
              </AppText>
            )}
            {children}
          </ScrollView>
          <View style={styles.buttons}>
            <ButtonRow buttons={buttons} />
          </View>
        </View>
      </Dialog>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', marginHorizontal: 0, marginVertical: 0, maxHeight: '92%' },
  body: { flexShrink: 1 },
  content: { paddingHorizontal: SPACING.xl, gap: SPACING.md },
  icon: { alignItems: 'center' },
  message: { fontSize: 15, lineHeight: 22 },
  buttons: { padding: SPACING.xl },
});
