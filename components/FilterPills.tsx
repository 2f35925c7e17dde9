import { useRef } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { Badge } from 'react-native-paper';

import { MIN_TOUCH_SIZE, RADIUS, SPACING, TYPOGRAPHY } from '@/config/theme';
import { createStyleHook, useIsMotionReduced } from '@/providers/useAppTheme';

import { AppText } from './AppText';

const PREVIOUS_PILL_PEEK_WIDTH = 40;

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
  const scrollViewRef = useRef<ScrollView>(null);
  const animated = !useIsMotionReduced();

  function selectOption(option: FilterOption<Value>, offsetX: number) {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, offsetX - PREVIOUS_PILL_PEEK_WIDTH),
      animated,
    });
    onChange(option.value);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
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
          onPress={(offsetX) => selectOption(option, offsetX)}
        />
      ))}
    </ScrollView>
  );
}

interface FilterPillProps {
  label: string;
  count?: number;
  isSelected: boolean;
  /** `offsetX` is the pill's position in the row. */
  onPress(offsetX: number): void;
}

function FilterPill({ label, count, isSelected, onPress }: FilterPillProps) {
  const styles = useStyles();
  const offsetXRef = useRef(0);
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onLayout={(event) => {
        offsetXRef.current = event.nativeEvent.layout.x;
      }}
      onPress={() => onPress(offsetXRef.current)}
      style={styles.target}
    >
      {({ pressed }) => (
        <View
          style={[styles.pill, isSelected && styles.selectedPill, pressed && styles.pressedPill]}
        >
          <AppText variant="label" color={isSelected ? 'primary' : 'default'}>
            {label}
          </AppText>
          {count !== undefined && (
            <Badge style={[styles.count, isSelected && styles.selectedCount]}>{count}</Badge>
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
    ...TYPOGRAPHY.badge,
    alignSelf: 'center',
    // Paper's fixed height would clip the digits at large font scales.
    height: 'auto',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    color: palette.text,
    backgroundColor: palette.outline,
  },
  selectedCount: { color: palette.onPrimary, backgroundColor: palette.primary },
}));
