import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/config/theme';
import { usePalette } from '@/providers/useAppTheme';

/** The default export of a `lucide-react-native/icons/<name>` module. */
export type IconComponent = ComponentType<{ size?: number; color?: string }>;

interface IconDiscProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ icon: Icon, tone = 'primary', size = 44 }: IconDiscProps) {
  const { foreground, background } = usePalette().tones[tone];
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: background },
      ]}
    >
      <Icon size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
});
