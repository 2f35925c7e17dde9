import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, type Tone } from '@/config/theme';
import { usePalette } from '@/providers/useAppTheme';

import { AppText } from './AppText';
import type { IconComponent } from './IconDisc';

interface CalloutProps {
  icon: IconComponent;
  tone: Tone;
  title?: string;
  message: string;
  /** Buttons below the message. */
  children?: ReactNode;
}

/** A tinted box for a warning or an explanation. */
export function Callout({ icon: Icon, tone, title, message, children }: CalloutProps) {
  const { foreground, background } = usePalette().tones[tone];
  return (
    <View style={[styles.callout, { backgroundColor: background }]}>
      <View style={styles.row}>
        <Icon size={20} color={foreground} />
        <View style={styles.text}>
          {title && (
            <AppText variant="label" color={tone}>
              {title}
            </AppText>
          )}
          <AppText color={tone}>{message}</AppText>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { padding: SPACING.md, gap: SPACING.md, borderRadius: RADIUS.card },
  row: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
