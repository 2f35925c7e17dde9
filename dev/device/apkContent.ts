import { getTextDigest } from './digest';
import {
  type ApkManifest,
  createFakeApp,
  type FakeApp,
  type FakeAppSpec,
  getBaseApkSizeBytes,
} from './fakeApp';
import type { BaseApkContent, SplitApkContent } from './fileContent';
import { getSplitAbi } from './splitNames';

export interface ApkSet {
  base: BaseApkContent;
  splits: SplitApkContent[];
}

function getManifest(app: FakeApp): ApkManifest {
  return {
    packageName: app.packageName,
    label: app.label,
    versionName: app.versionName,
    versionCode: app.versionCode,
    minSdkVersion: app.minSdkVersion,
    targetSdkVersion: app.targetSdkVersion,
    requestedPermissions: app.requestedPermissions,
    launchable: app.launchable,
    signer: app.signer,
    abi: app.abi,
    requiredSplitTypes: app.requiredSplitTypes,
    buildId: app.buildId,
  };
}

/** The APKs that an app installed from `spec` has, with the same digests. */
export function createApkSet(spec: FakeAppSpec): ApkSet {
  const app = createFakeApp(spec);
  return {
    base: { kind: 'BASE_APK', sizeBytes: getBaseApkSizeBytes(app), manifest: getManifest(app) },
    splits: app.splitNames.map((splitName, index) => ({
      kind: 'SPLIT_APK',
      sizeBytes: app.splitSizesBytes[index] ?? 0,
      splitName,
      packageName: app.packageName,
      versionCode: app.versionCode,
      signer: app.signer,
      buildId: app.buildId,
    })),
  };
}

export function createApkContent(spec: FakeAppSpec): BaseApkContent {
  return createApkSet(spec).base;
}

export function getSplitFileName(split: SplitApkContent): string {
  return `split_${split.splitName}.apk`;
}

export function getSignerDigest(signer: string): string {
  return getTextDigest(`signer ${signer}`);
}

/** The ABIs under `lib/` in one file. */
export function getNativeAbis(apk: BaseApkContent | SplitApkContent): string[] {
  if (apk.kind === 'BASE_APK' && apk.manifest.requiredSplitTypes.includes('abi')) return [];
  const abi = apk.kind === 'BASE_APK' ? apk.manifest.abi : getSplitAbi(apk.splitName);
  return abi ? [abi] : [];
}
