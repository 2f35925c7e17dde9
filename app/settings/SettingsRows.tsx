import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { IconComponent } from '@/components/IconDisc';
import { OptionRow } from '@/components/OptionRow';
import { ChoiceSheet, type Choice } from '@/components/overlay/ChoiceSheet';
import { SPACING } from '@/config/theme';
import { usePalette } from '@/providers/useAppTheme';

/** A titled card with a divider above each child. */
export function SettingsSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Card style={styles.section}>
      <AppText variant="rowTitle" role="heading" style={styles.title}>
        {title}
      </AppText>
      {Children.map(children, (child) => (
        <View>
          <Divider style={styles.divider} />
          {child}
        </View>
      ))}
    </Card>
  );
}

export function LinkRow(props: ComponentProps<typeof OptionRow>) {
  const { secondaryText } = usePalette();
  return <OptionRow {...props} trailing={<ChevronRight size={20} color={secondaryText} />} />;
}

interface ChoiceRowProps<Value> {
  icon: IconComponent;
  label: string;
  choices: Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** Shows the current choice and opens a sheet with the others. */
export function ChoiceRow<Value>({ icon, label, choices, value, onChange }: ChoiceRowProps<Value>) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const currentChoice = choices.find((choice) => choice.value === value);
  return (
    <>
      <LinkRow
        icon={icon}
        label={label}
        description={currentChoice?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ChoiceSheet
          title={label}
          choices={choices}
          value={value}
          onChange={onChange}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { paddingBottom: SPACING.xs },
  title: { marginBottom: SPACING.sm, fontWeight: '700' },
  divider: { marginVertical: SPACING.xs },
});
