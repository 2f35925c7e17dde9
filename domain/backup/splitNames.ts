import { getFileName } from './paths';

export const SPLIT_FILE_NAME_PATTERN = /^\w[\w.-]*\.apk$/;

const MAX_SPLIT_NAME_LENGTH = 200;
const ABIS = ['arm64-v8a', 'armeabi-v7a', 'armeabi', 'x86_64', 'x86', 'mips64', 'mips', 'riscv64'];

/** A name that matches `SPLIT_FILE_NAME_PATTERN` and differs from `usedNames`, ignoring case. */
export function createSplitFileName(sourcePath: string, usedNames: string[]): string {
  const name = getFileName(sourcePath)
    .replace(/\.apk$/i, '')
    .replace(/[^\w.-]/g, '_')
    .slice(-MAX_SPLIT_NAME_LENGTH)
    .replace(/^\W|^$/, '_');
  const usedKeys = new Set(usedNames.map((usedName) => usedName.toLowerCase()));
  let fileName = `${name}.apk`;
  // The ordinal is a prefix, because `getSplitAbi` reads the end of the name.
  for (let ordinal = 2; usedKeys.has(fileName.toLowerCase()); ordinal++) {
    fileName = `${ordinal}.${name}.apk`;
  }
  return fileName;
}

/** `arm64-v8a` for `split_config.arm64_v8a.apk`. Null for a split that is not for one CPU. */
export function getSplitAbi(fileName: string): string | null {
  const normalizedName = `.${fileName.toLowerCase().replaceAll('-', '_')}`;
  return ABIS.find((abi) => normalizedName.endsWith(`.${abi.replaceAll('-', '_')}.apk`)) ?? null;
}
