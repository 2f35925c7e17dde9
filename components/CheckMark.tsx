import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { Checkbox } from 'react-native-paper';

import { usePalette } from '@/providers/useAppTheme';

// These marks only draw. The row around them takes the press and carries the role and state.

export function CheckMark({ isChecked }: { isChecked: boolean }) {
  return (
    <View aria-hidden style={styles.mark}>
      <Checkbox.Android role="presentation" status={isChecked ? 'checked' : 'unchecked'} />
    </View>
  );
}

export function RadioMark({ isChecked }: { isChecked: boolean }) {
  const { primary, secondaryText } = usePalette();
  return isChecked ? (
    <CircleCheck size={22} color={primary} />
  ) : (
    <Circle size={22} color={secondaryText} />
  );
}

const styles = StyleSheet.create({
  mark: { pointerEvents: 'none' },
});
