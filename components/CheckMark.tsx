import { StyleSheet, View } from 'react-native';
import { Checkbox, RadioButton } from 'react-native-paper';

// These marks only draw. The row around them takes the press and carries the role and state.

export function CheckMark({ isChecked }: { isChecked: boolean }) {
  return (
    <View aria-hidden style={styles.mark}>
      <Checkbox.Android role="presentation" status={isChecked ? 'checked' : 'unchecked'} />
    </View>
  );
}

export function RadioMark({ isChecked }: { isChecked: boolean }) {
  return (
    <View aria-hidden style={styles.mark}>
      <RadioButton.Android
        role="presentation"
        value=""
        status={isChecked ? 'checked' : 'unchecked'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { pointerEvents: 'none' },
});
