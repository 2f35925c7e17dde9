import type { AppProcess } from '../appProcess';
import type { DeviceState } from '../deviceState';

export interface CallContext extends DeviceState {
  appProcess: AppProcess;
  waitForLatency(): Promise<void>;
  /** Runs the faults whose phase is DURING. */
  reachMidpoint(): Promise<void>;
}

/** The calls of `Gateway` with a context as first parameter. They may return synchronously. */
export type FakeCalls<Gateway> = {
  [Name in keyof Gateway]: Gateway[Name] extends (...args: infer Args) => Promise<infer Result>
    ? (context: CallContext, ...args: Args) => Result | Promise<Result>
    : never;
};
