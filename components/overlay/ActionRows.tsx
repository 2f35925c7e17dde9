import type { IconComponent } from '@/components/IconDisc';
import { OptionRow } from '@/components/OptionRow';
import type { Tone } from '@/config/theme';

export interface SheetAction {
  icon: IconComponent;
  tone?: Tone;
  label: string;
  description?: string;
  isAvailable: boolean;
  onPress(): void;
}

interface ActionRowsProps {
  actions: SheetAction[];
  /** Called before the pressed action. */
  onDismiss(): void;
}

export function ActionRows({ actions, onDismiss }: ActionRowsProps) {
  return actions.map(
    ({ isAvailable, onPress, ...rowProps }) =>
      isAvailable && (
        <OptionRow
          key={rowProps.label}
          {...rowProps}
          onPress={() => {
            onDismiss();
            onPress();
          }}
        />
      ),
  );
}
