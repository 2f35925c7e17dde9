import type { UninstallOutcome } from '@/types/gateway';
import type { UninstallFacts } from '@/types/nativeFacts';

/** Ignores `resultCode`: vendor uninstallers report success or cancellation wrongly. */
export function getUninstallOutcome(facts: UninstallFacts): UninstallOutcome {
  return facts.isInstalled ? 'kept' : 'removed';
}
