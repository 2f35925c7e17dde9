import { Pressable, ScrollView, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/config/theme';
import { createStyleHook } from '@/providers/useAppTheme';

import { AppText } from './AppText';

export interface FilterOption<Value> {
  value: Value;
  label: string;
  count?: number;
}

interface FilterPillsProps<Value> {
  accessibilityLabel: string;
  options: FilterOption<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function FilterPills<Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: FilterPillsProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      accessibilityLabel={accessibilityLabel}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <FilterPill
          key={option.value}
          label={option.label}
          count={option.count}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

interface FilterPillProps {
  label: string;
  count?: number;
  isSelected: boolean;
  onPress(): void;
}

function FilterPill({ label, count, isSelected, onPress }: FilterPillProps) {
  const styles = useStyles();
  return (
    <Pressable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.target}>
      {({ pressed }) => (
        <View
          style={[styles.pill, isSelected && styles.selectedPill, pressed && styles.pressedPill]}
        >
          <AppText variant="label" color={isSelected ? 'primary' : 'default'}>
            {label}
          </AppText>
          {count !== undefined && (
            <AppText
              variant="badge"
              isCentered
              style={[styles.count, isSelected && styles.selectedCount]}
            >
              {count}
            </AppText>
          )}
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createStyleHook((palette) => ({
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: palette.muted,
    backgroundColor: palette.muted,
  },
  selectedPill: { borderColor: palette.primary, backgroundColor: palette.tones.primary.background },
  pressedPill: { opacity: 0.7 },
  count: {
    minWidth: 20,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
    backgroundColor: palette.outline,
  },
  selectedCount: { color: palette.onPrimary, backgroundColor: palette.primary },
}));
