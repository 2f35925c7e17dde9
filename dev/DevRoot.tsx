import { useEffect, useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { App } from '@/app/App';

import type { FakeDevice } from './device/createFakeDevice';
import { DevPanel } from './panel/DevPanel';
import { SystemPrompts } from './prompts/SystemPrompts';
import { loadDevice, type LoadedDevice, resetDevice } from './savedDevice';
import type { ScenarioName } from './scenarios/scenarios';

export function DevRoot() {
  const [loaded, setLoaded] = useState<LoadedDevice | null>(null);

  useEffect(() => {
    void loadDevice().then(setLoaded);
  }, []);

  if (!loaded) return null;
  const { device, scenario } = loaded;

  async function resetToScenario(nextScenario: ScenarioName): Promise<void> {
    loaded?.close();
    setLoaded(null);
    setLoaded(await resetDevice(nextScenario));
  }

  return (
    <View style={styles.root}>
      <AppProcess device={device} />
      {!globalThis.fakeDeviceConfig?.hidesDevPanel && (
        <DevPanel device={device} scenario={scenario} onReset={resetToScenario} />
      )}
      <SystemPrompts device={device} />
    </View>
  );
}

/** Mounts the app again whenever the device restarts its process. */
function AppProcess({ device }: { device: FakeDevice }) {
  const processId = useSyncExternalStore(device.subscribe, device.getProcessId);
  const services = useSyncExternalStore(device.subscribe, () => device.services);
  return <App key={processId} services={services} />;
}

const styles = StyleSheet.create({ root: { flex: 1 } });
