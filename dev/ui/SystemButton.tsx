import { Pressable, Text } from 'react-native';

import { useSystemStyles } from './systemStyles';

interface SystemButtonProps {
  label: string;
  onPress(): void;
  isFilled?: boolean;
  testID?: string;
}

export function SystemButton({ label, onPress, isFilled, testID }: SystemButtonProps) {
  const styles = useSystemStyles();
  return (
    <Pressable
      role="button"
      testID={testID}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isFilled && styles.filledButton,
        pressed && styles.pressed,
      ]}
    >
      <Text style={styles.buttonLabel}>{label}</Text>
    </Pressable>
  );
}
