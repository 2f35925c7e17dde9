import { isVisibilityLimited } from '@/domain/gateway/visibility';
import type { VisibilityFacts } from '@/types/nativeFacts';

const NEW_DEVICE: VisibilityFacts = {
  hasQueryAllPackagesPermission: null,
  hasVendorListPermission: null,
  ownPackageName: 'app.sparekeep',
  listedPackageNames: ['android', 'app.sparekeep'],
};

describe('isVisibilityLimited', () => {
  it('is false for a device with no other user app and no permission to grant', () => {
    expect(isVisibilityLimited(NEW_DEVICE)).toBe(false);
  });

  it.each([
    { hasQueryAllPackagesPermission: false },
    { hasVendorListPermission: false },
    { listedPackageNames: ['android'] },
    { listedPackageNames: ['app.sparekeep'] },
  ])('is true for %j', (overrides) => {
    expect(isVisibilityLimited({ ...NEW_DEVICE, ...overrides })).toBe(true);
  });
});
