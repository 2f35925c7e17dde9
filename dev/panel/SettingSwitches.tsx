import { useSyncExternalStore } from 'react';

import type { FakeDevice } from '../device/createFakeDevice';
import type { DeviceSettings } from '../device/settings';
import { SystemCheckbox } from '../ui/SystemCheckbox';

const SWITCH_LABELS = {
  hasStorageAccess: 'Storage access',
  canInstallPackages: 'Installs allowed',
  hasUsageAccess: 'Usage access',
  isVisibilityLimited: 'ROM hides user apps',
  rejectsInstallSessions: 'ROM rejects installer sessions',
  blocksInstallsByPolicy: 'A policy blocks installs',
  omitsStatusOnDismiss: 'Dismissed installer sends no status',
} satisfies Partial<Record<keyof DeviceSettings, string>>;

type SwitchName = keyof typeof SWITCH_LABELS;

export function SettingSwitches({ device }: { device: FakeDevice }) {
  return (Object.keys(SWITCH_LABELS) as SwitchName[]).map((name) => (
    <SettingSwitch key={name} device={device} name={name} />
  ));
}

function SettingSwitch({ device, name }: { device: FakeDevice; name: SwitchName }) {
  const isChecked = useSyncExternalStore(device.subscribe, () => device.getSettings()[name]);

  function changeSetting(value: boolean): void {
    device.updateSettings({ [name]: value });
    // Android ends the process of an app that loses storage access.
    if (name === 'hasStorageAccess' && !value) device.restartProcess();
  }

  return (
    <SystemCheckbox label={SWITCH_LABELS[name]} isChecked={isChecked} onChange={changeSetting} />
  );
}
