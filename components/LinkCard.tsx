import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '@/config/theme';
import { usePalette } from '@/providers/useAppTheme';

import { AppText } from './AppText';
import { PressableCard } from './Card';
import { IconDisc, type IconComponent } from './IconDisc';
import { useHasRoomForRowIcon } from './useHasRoomForRowIcon';

interface LinkCardProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  details?: string[];
  onPress(): void;
  testID?: string;
}

export function LinkCard({ icon, tone, title, details = [], onPress, testID }: LinkCardProps) {
  const palette = usePalette();
  const showsIcon = useHasRoomForRowIcon();
  return (
    <PressableCard onPress={onPress} testID={testID} contentStyle={styles.content}>
      {showsIcon && <IconDisc icon={icon} tone={tone} size={40} />}
      <View style={styles.text}>
        <AppText variant="rowTitle">{title}</AppText>
        {details.map((detail) => (
          <AppText key={detail} variant="caption" color="secondary">
            {detail}
          </AppText>
        ))}
      </View>
      <ChevronRight size={20} color={palette.secondaryText} />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
