import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { EVENT_ACTIONS, FAULT_ACTIONS, type PanelAction } from './panelActions';
import { SettingSwitches } from './SettingSwitches';
import type { FakeDevice } from '../device/createFakeDevice';
import { type ScenarioName, SCENARIOS } from '../scenarios/scenarios';
import { SystemButton } from '../ui/SystemButton';
import { SystemDialog } from '../ui/SystemDialog';
import { useSystemStyles } from '../ui/systemStyles';

interface DevPanelProps {
  device: FakeDevice;
  scenario: ScenarioName | null;
  onReset(scenario: ScenarioName): void;
}

export function DevPanel(props: DevPanelProps) {
  const [isOpen, setIsOpen] = useState(false);

  function closePanel(): void {
    setIsOpen(false);
    // The app refreshes on resume, as it does after the user changes something in Settings.
    props.device.moveToForeground();
  }

  if (isOpen) return <PanelDialog {...props} onClose={closePanel} />;
  return (
    <Pressable
      role="button"
      aria-label="Open the dev panel"
      testID="fake-panel-handle"
      onPress={() => setIsOpen(true)}
      style={panelStyles.handle}
    >
      <View style={panelStyles.grip} />
    </Pressable>
  );
}

function PanelDialog({ device, scenario, onReset, onClose }: DevPanelProps & { onClose(): void }) {
  const styles = useSystemStyles();
  const [result, setResult] = useState<string | null>(null);

  const renderAction = ({ label, run }: PanelAction) => (
    <SystemButton key={label} isFilled label={label} onPress={() => setResult(run(device))} />
  );

  return (
    <SystemDialog
      caption="Dev panel"
      title={scenario ? SCENARIOS[scenario].title : 'Configured phone'}
      onRequestClose={onClose}
      actions={
        <>
          {result && (
            <Text role="status" style={[styles.code, panelStyles.result]}>
              {result}
            </Text>
          )}
          <SystemButton testID="fake-panel-close" label="Close" onPress={onClose} />
        </>
      }
    >
      <ButtonGroup title="Reset to a scenario (erases backups)">
        {(Object.keys(SCENARIOS) as ScenarioName[]).map((name) => (
          <SystemButton
            key={name}
            isFilled
            label={SCENARIOS[name].title}
            onPress={() => onReset(name)}
          />
        ))}
      </ButtonGroup>
      <ButtonGroup title="Events">{EVENT_ACTIONS.map(renderAction)}</ButtonGroup>
      <ButtonGroup title="Faults">{FAULT_ACTIONS.map(renderAction)}</ButtonGroup>
      <View>
        <Text style={[styles.caption, styles.heading]}>Access and ROM</Text>
        <SettingSwitches device={device} />
      </View>
    </SystemDialog>
  );
}

function ButtonGroup({ title, children }: { title: string; children: ReactNode }) {
  const styles = useSystemStyles();
  return (
    <>
      <Text style={[styles.caption, styles.heading]}>{title}</Text>
      <View style={styles.options}>{children}</View>
    </>
  );
}

const panelStyles = StyleSheet.create({
  // Narrower than the screens' padding of 16, so that it covers none of the app's controls.
  handle: { position: 'absolute', top: '55%', right: 0, width: 14, height: 64, padding: 4 },
  grip: { flex: 1, borderRadius: 3, backgroundColor: '#8088A0A0' },
  result: { width: '100%' },
});
