import { Pressable, Text, View } from 'react-native';

import { useSystemStyles } from './systemStyles';

interface SystemCheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  testID?: string;
}

export function SystemCheckbox({ label, isChecked, onChange, testID }: SystemCheckboxProps) {
  const styles = useSystemStyles();
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={label}
      testID={testID}
      onPress={() => onChange(!isChecked)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={[styles.checkbox, isChecked && styles.checkedBox]}>
        {isChecked && <Text style={styles.checkMark}>✓</Text>}
      </View>
      <Text style={styles.body}>{label}</Text>
    </Pressable>
  );
}
