import * as fc from 'fast-check';

import {
  createSplitFileName,
  getSplitAbi,
  SPLIT_FILE_NAME_PATTERN,
} from '@/domain/backup/splitNames';

describe('createSplitFileName', () => {
  it('keeps the name that Android uses', () => {
    expect(createSplitFileName('/data/app/x/split_config.en.apk', [])).toBe('split_config.en.apk');
  });

  it('gives any source names distinct file names that a manifest accepts', () => {
    const sourceArbitrary = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('a.apk', 'A.APK', '..', '../a.apk', '.apk', 'a\\b.apk', '-'.repeat(300)),
    );
    fc.assert(
      fc.property(fc.array(sourceArbitrary), (sourcePaths) => {
        const names: string[] = [];
        for (const sourcePath of sourcePaths) names.push(createSplitFileName(sourcePath, names));

        expect(
          names.filter((name) => !SPLIT_FILE_NAME_PATTERN.test(name) || name.length > 255),
        ).toEqual([]);
        expect(new Set(names.map((name) => name.toLowerCase())).size).toBe(names.length);
      }),
      { seed: 1 },
    );
  });
});

describe('getSplitAbi', () => {
  it.each([
    ['split_config.arm64_v8a.apk', 'arm64-v8a'],
    ['config.armeabi-v7a.APK', 'armeabi-v7a'],
    ['split_camera.config.x86_64.apk', 'x86_64'],
    ['split_config.x86.apk', 'x86'],
    ['split_config.xxhdpi.apk', null],
    ['split_emulator_x86.apk', null],
  ])('reads %s as %s', (fileName, expectedAbi) => {
    expect(getSplitAbi(fileName)).toBe(expectedAbi);
  });
});
