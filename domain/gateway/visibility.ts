import type { VisibilityFacts } from '@/types/nativeFacts';

const FRAMEWORK_PACKAGE_NAME = 'android';

/** No API reports a filtered list, but a complete one contains the framework and this app. */
export function isVisibilityLimited(facts: VisibilityFacts): boolean {
  return (
    facts.hasQueryAllPackagesPermission === false ||
    facts.hasVendorListPermission === false ||
    !facts.listedPackageNames.includes(FRAMEWORK_PACKAGE_NAME) ||
    !facts.listedPackageNames.includes(facts.ownPackageName)
  );
}
