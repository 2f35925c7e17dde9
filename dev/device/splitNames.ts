const ABIS = ['arm64-v8a', 'armeabi-v7a', 'x86_64', 'x86'];

function getAbiSplitName(abi: string): string {
  return `config.${abi.replace('-', '_')}`;
}

export function getSplitAbi(splitName: string): string | null {
  return ABIS.find((abi) => getAbiSplitName(abi) === splitName) ?? null;
}

/** Any one ABI split satisfies a base APK. Every other split is required by name. */
export function getSplitType(splitName: string): string {
  return getSplitAbi(splitName) ? 'abi' : splitName;
}

export function getDefaultSplitNames(count: number, abi: string | null): string[] {
  const configNames = [getAbiSplitName(abi ?? 'arm64-v8a'), 'config.xxhdpi', 'config.en'];
  return Array.from({ length: count }, (_, index) => configNames[index] ?? `feature${index}`);
}
