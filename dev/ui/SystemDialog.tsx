import type { ReactNode } from 'react';
import { Modal, ScrollView, Text, View } from 'react-native';

import { useSystemStyles } from './systemStyles';

interface SystemDialogProps {
  caption: string;
  title: string;
  children: ReactNode;
  actions: ReactNode;
  onRequestClose(): void;
}

/** A Modal is a separate window, so it covers the app's own dialogs and sheets. */
export function SystemDialog(props: SystemDialogProps) {
  const { caption, title, children, actions, onRequestClose } = props;
  const styles = useSystemStyles();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onRequestClose}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <Text style={styles.caption}>{caption}</Text>
          <Text role="heading" style={styles.title}>
            {title}
          </Text>
          <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          <View style={styles.actions}>{actions}</View>
        </View>
      </View>
    </Modal>
  );
}
