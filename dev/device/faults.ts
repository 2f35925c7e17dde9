import { AppError } from '@/domain/appError';
import type { ErrorCode } from '@/types/errors';
import type { PackageGateway } from '@/types/gateway';

import { createDeferred } from './deferred';

export type CallName = Exclude<keyof PackageGateway, 'addPackageChangeListener'>;
export type CallPhase = 'BEFORE' | 'DURING' | 'AFTER';

export interface GatewayCall {
  name: CallName;
  args: unknown[];
}

/** Selects a gateway call and a moment in it. `{}` selects the start of the next call. */
export interface FaultPoint {
  name?: CallName;
  /** Matches when a string argument, such as a path or package name, contains this text. */
  argument?: string;
  matches?: (call: GatewayCall) => boolean;
  /** Counts matching calls from 1, starting when the fault is added. */
  occurrence?: number;
  /** Also applies to each later matching call, until `clear`. */
  isRepeating?: boolean;
  /** Relative to the call's effect. For a call that streams no bytes, DURING means BEFORE. */
  phase?: CallPhase;
}

interface Fault {
  point: FaultPoint;
  matchCount: number;
  run(call: GatewayCall): unknown;
}

export const STREAMING_CALL_NAMES: readonly CallName[] = [
  'copyBaseApk',
  'copyFile',
  'copyDocument',
  'hashFile',
  'writeTextFile',
  'extractZipEntry',
  'writeZip',
];

export type FaultInjector = ReturnType<typeof createFaultInjector>;

function matchesCall({ name, argument, matches }: FaultPoint, call: GatewayCall): boolean {
  const hasArgument = (text: string) =>
    call.args.some((value) => typeof value === 'string' && value.includes(text));
  return (
    (name === undefined || name === call.name) &&
    (argument === undefined || hasArgument(argument)) &&
    (matches?.(call) ?? true)
  );
}

function getPhase({ phase = 'BEFORE' }: FaultPoint, call: GatewayCall): CallPhase {
  return phase === 'DURING' && !STREAMING_CALL_NAMES.includes(call.name) ? 'BEFORE' : phase;
}

export function createFaultInjector(killProcess: () => void) {
  const faults = new Set<Fault>();
  const rejectedReadCounts = new Map<string, number>();
  let rejectsStorageWrites = false;

  /** Awaits `callback` at `point`. The result resolves when a call first reaches the point. */
  function runAtCall(point: FaultPoint, callback: Fault['run']): Promise<GatewayCall> {
    const arrival = createDeferred<GatewayCall>();
    const run = (call: GatewayCall) => {
      arrival.resolve(call);
      return callback(call);
    };
    faults.add({ point, matchCount: 0, run });
    return arrival.promise;
  }

  const controls = {
    runAtCall,
    failCall(point: FaultPoint, code: ErrorCode): void {
      void runAtCall(point, (call) => {
        throw new AppError(code, `Injected ${code} in ${call.name}`);
      });
    },
    holdCall(point: FaultPoint) {
      const hold = createDeferred();
      return { reached: runAtCall(point, () => hold.promise), release: () => hold.resolve() };
    },
    /** Resolves when the process has ended. */
    killAtCall: (point: FaultPoint) => runAtCall(point, killProcess),
    setRejectsStorageWrites(isRejecting: boolean): void {
      rejectsStorageWrites = isRejecting;
    },
    /** Rejects the next `readCount` reads of the stored value `key`. */
    rejectStorageReads(key: string, readCount: number): void {
      rejectedReadCounts.set(key, readCount);
    },
    clear(): void {
      rejectedReadCounts.clear();
      faults.clear();
      rejectsStorageWrites = false;
    },
  };

  return {
    controls,
    isRejectingStorageWrites: () => rejectsStorageWrites,
    /** Counts a read of `key`, and returns whether it is rejected. */
    consumeReadRejection(key: string): boolean {
      const readCount = rejectedReadCounts.get(key) ?? 0;
      rejectedReadCounts.set(key, readCount - 1);
      return readCount > 0;
    },
    /** Counts `call` against each fault, and returns the actions that are due in it. */
    selectFaults(call: GatewayCall) {
      return [...faults].flatMap((fault) => {
        if (!matchesCall(fault.point, call)) return [];
        fault.matchCount += 1;
        if (fault.matchCount < (fault.point.occurrence ?? 1)) return [];
        if (!fault.point.isRepeating) faults.delete(fault);
        return [{ phase: getPhase(fault.point, call), run: () => fault.run(call) }];
      });
    },
  };
}
