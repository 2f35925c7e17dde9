import type { AccessibilityProps } from 'react-native';

import { SPACING } from '@/config/theme';
import { createStyleHook } from '@/providers/useAppTheme';

import { PressableCard } from '../Card';
import { RowContent, type RowContentProps } from './RowContent';

export interface ListRowProps extends RowContentProps {
  onPress(): void;
  onLongPress?(): void;
  /** Defined only while the row acts as a checkbox. */
  isSelected?: boolean;
  accessibilityProps?: AccessibilityProps;
  testID?: string;
}

export function ListRow({
  onPress,
  onLongPress,
  isSelected,
  accessibilityProps,
  testID,
  ...content
}: ListRowProps) {
  const styles = useStyles();
  return (
    <PressableCard
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      {...accessibilityProps}
      onPress={onPress}
      onLongPress={onLongPress}
      testID={testID}
      style={[styles.card, isSelected && styles.selectedCard]}
      contentStyle={styles.content}
    >
      <RowContent {...content} />
    </PressableCard>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: { marginBottom: SPACING.sm },
  selectedCard: { borderColor: palette.primary, backgroundColor: palette.tones.primary.background },
  content: { paddingHorizontal: SPACING.md, paddingVertical: 10 },
}));
