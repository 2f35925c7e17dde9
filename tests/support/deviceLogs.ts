import type { FakeDevice } from '@/dev/device/createFakeDevice';
import type { CallName } from '@/dev/device/faults';

export function countCalls(device: FakeDevice, name: CallName): number {
  return device.calls.filter((call) => call.name === name).length;
}

export function getSystemPromptKinds(device: FakeDevice): string[] {
  return device.prompts.history.map((prompt) => prompt.kind);
}
