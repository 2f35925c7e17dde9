import type { PackageGateway } from '@/types/gateway';

import { accessCalls } from './accessCalls';
import { archiveCalls } from './archiveCalls';
import type { CallContext, FakeCalls } from './callContext';
import { fileCalls } from './fileCalls';
import { installerCalls } from './installerCalls';
import { queryCalls } from './queryCalls';
import type { AppProcess } from '../appProcess';
import type { DeviceState } from '../deviceState';
import type { CallName, CallPhase, GatewayCall } from '../faults';

type AsyncGateway = Pick<PackageGateway, CallName>;
type UntypedCall = (context: CallContext, ...args: unknown[]) => unknown;

const CALLS: FakeCalls<AsyncGateway> = {
  ...queryCalls,
  ...fileCalls,
  ...installerCalls,
  ...accessCalls,
  ...archiveCalls,
};

/** Adds the call log, latency, faults and process death to each call. */
export function createFakePackageGateway(
  state: DeviceState,
  appProcess: AppProcess,
): PackageGateway {
  async function waitForLatency(): Promise<void> {
    const { latencyMs } = state.settings;
    if (latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, latencyMs));
    await appProcess.suspendIfKilled();
  }

  async function runCall(call: GatewayCall): Promise<unknown> {
    await appProcess.suspendIfKilled();
    state.calls.push(call);
    const dueFaults = state.faults.selectFaults(call);

    async function runFaults(phase: CallPhase): Promise<void> {
      for (const fault of dueFaults) {
        if (fault.phase === phase) await fault.run();
      }
      await appProcess.suspendIfKilled();
    }

    const reachMidpoint = () => runFaults('DURING');
    const context = { ...state, appProcess, waitForLatency, reachMidpoint };
    await waitForLatency();
    await runFaults('BEFORE');
    try {
      return await (CALLS[call.name] as UntypedCall)(context, ...call.args);
    } finally {
      await runFaults('AFTER');
    }
  }

  const entries = (Object.keys(CALLS) as CallName[]).map((name) => [
    name,
    (...args: unknown[]) => runCall({ name, args }),
  ]);
  return {
    ...(Object.fromEntries(entries) as AsyncGateway),
    addPackageChangeListener: appProcess.packageEvents.subscribe,
  };
}
