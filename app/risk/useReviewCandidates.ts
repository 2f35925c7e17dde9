import { findReviewCandidates, type ReviewCandidate } from '@/domain/risk/reviewCandidates';
import { useAppStore, useStores } from '@/providers/StoresProvider';

export function useReviewCandidates(): ReviewCandidate[] {
  const { deviceInfo } = useStores();
  const userApps = useAppStore((state) => state.catalog.userApps);
  return findReviewCandidates(userApps, deviceInfo.ownPackageName);
}
