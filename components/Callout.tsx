import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADIUS, SPACING, TYPOGRAPHY, type Tone } from '@/config/theme';
import { usePalette } from '@/providers/useAppTheme';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconComponent } from './IconDisc';

interface CalloutProps {
  icon: IconComponent;
  tone: Tone;
  title?: string;
  message: string;
  /** Text buttons below the message, the main one last. */
  actions?: Pick<ButtonProps, 'label' | 'onPress'>[];
  /** Further content below the message. */
  children?: ReactNode;
}

/** A tinted box for a warning or an explanation. */
export function Callout({ icon: Icon, tone, title, message, actions, children }: CalloutProps) {
  const { foreground, background } = usePalette().tones[tone];
  const lineHeight = TYPOGRAPHY.body.lineHeight * useWindowDimensions().fontScale;
  return (
    <View style={[styles.callout, { backgroundColor: background }]}>
      <View style={styles.row}>
        <View style={[styles.icon, { height: lineHeight }]}>
          <Icon size={20} color={foreground} />
        </View>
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
      {actions && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} {...action} variant="text" tone={tone} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { padding: SPACING.md, gap: SPACING.md, borderRadius: RADIUS.card },
  row: { flexDirection: 'row', gap: SPACING.md },
  icon: { justifyContent: 'center' },
  text: { flex: 1, gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginTop: -SPACING.md,
    marginBottom: -SPACING.md,
    marginHorizontal: -SPACING.xs,
  },
});
