import { View } from 'react-native';

import { RadioMark } from '../CheckMark';
import { OptionRow } from '../OptionRow';
import { Sheet } from './Sheet';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChoiceSheetProps<Value> {
  title: string;
  choices: Choice<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  onDismiss(): void;
}

/** One choice out of several. Choosing closes the sheet. */
export function ChoiceSheet<Value>({
  title,
  choices,
  value,
  onChange,
  onDismiss,
}: ChoiceSheetProps<Value>) {
  function selectChoice(choice: Choice<Value>) {
    onDismiss();
    onChange(choice.value);
  }

  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <View role="radiogroup" aria-label={title}>
        {choices.map((choice) => (
          <OptionRow
            key={choice.label}
            role="radio"
            aria-checked={choice.value === value}
            label={choice.label}
            trailing={<RadioMark isChecked={choice.value === value} />}
            onPress={() => selectChoice(choice)}
          />
        ))}
      </View>
    </Sheet>
  );
}
