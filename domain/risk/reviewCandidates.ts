import { APP_STORE_NAMES } from '@/config/appStores';
import { getHeldSpecialAccess } from '@/domain/permissions/specialAccess';
import type { CatalogApp } from '@/types/app';
import type { SpecialAccessKind } from '@/types/permission';

type ReviewReason = 'NO_LAUNCHER_ICON' | 'NOT_FROM_STORE';

/** An entry of "Worth a look". */
export interface ReviewCandidate {
  app: CatalogApp;
  heldKinds: SpecialAccessKind[];
  reasons: ReviewReason[];
}

function getReviewReasons(app: CatalogApp): ReviewReason[] {
  const reasons: ReviewReason[] = [];
  if (!app.launchable) reasons.push('NO_LAUNCHER_ICON');
  if (!APP_STORE_NAMES.has(app.installerPackageName ?? '')) reasons.push('NOT_FROM_STORE');
  return reasons;
}

/**
 * Apps with both reasons come first. A disabled app is omitted: it cannot run, and Android reports
 * no launcher activity for it.
 */
export function findReviewCandidates(
  userApps: CatalogApp[],
  ownPackageName: string,
): ReviewCandidate[] {
  return userApps
    .filter((app) => app.isEnabled && app.packageName !== ownPackageName)
    .map((app) => ({ app, heldKinds: getHeldSpecialAccess(app), reasons: getReviewReasons(app) }))
    .filter(({ heldKinds, reasons }) => heldKinds.length > 0 && reasons.length > 0)
    .sort((first, second) => second.reasons.length - first.reasons.length);
}
