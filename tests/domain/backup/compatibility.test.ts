import { isTargetSdkTooOld } from '@/domain/backup/compatibility';

describe('isTargetSdkTooOld', () => {
  it.each([
    [1, 33, false],
    [22, 34, true],
    [23, 34, false],
    [23, 35, true],
    [24, 36, false],
  ])('for target %i on API %i is %s', (targetSdkVersion, deviceSdkVersion, expected) => {
    expect(isTargetSdkTooOld(targetSdkVersion, deviceSdkVersion)).toBe(expected);
  });
});
