import { type ApkSet, createApkSet, getSplitFileName } from './apkContent';
import type { FakeAppSpec } from './fakeApp';
import {
  createGarbageContent,
  createTextContent,
  createZipContent,
  type FileContent,
  type ZipEntry,
} from './fileContent';

const ICON_ENTRY: ZipEntry = { name: 'icon.png', content: createGarbageContent(4_000) };

function createJsonEntry(name: string, value: object): ZipEntry {
  return { name, content: createTextContent(JSON.stringify(value)) };
}

/** Named as on a device: `base.apk` and `split_<name>.apk`. */
export function createApkEntries({ base, splits }: ApkSet): ZipEntry[] {
  return [
    { name: 'base.apk', content: base },
    ...splits.map((split) => ({ name: getSplitFileName(split), content: split })),
  ];
}

/** SAI's layout. */
export function createApksContent(spec: FakeAppSpec): FileContent {
  const apkSet = createApkSet(spec);
  const { manifest } = apkSet.base;
  const metadata = createJsonEntry('meta.sai_v2.json', {
    meta_version: 2,
    package: manifest.packageName,
    label: manifest.label,
    version_name: manifest.versionName,
    version_code: manifest.versionCode,
    split_apk: apkSet.splits.length > 0,
  });
  return createZipContent([metadata, ICON_ENTRY, ...createApkEntries(apkSet)]);
}

export function createXapkContent(spec: FakeAppSpec, { gameDataBytes = 0 } = {}): FileContent {
  const { base, splits } = createApkSet(spec);
  const { packageName, versionCode } = base.manifest;
  const apks = [
    { id: 'base', file: `${packageName}.apk`, content: base },
    ...splits.map((split) => ({
      id: split.splitName,
      file: `${split.splitName}.apk`,
      content: split,
    })),
  ];
  const gameDataPaths =
    gameDataBytes > 0 ? [`Android/obb/${packageName}/main.${versionCode}.${packageName}.obb`] : [];
  const metadata = createJsonEntry('manifest.json', {
    xapk_version: 2,
    package_name: packageName,
    name: base.manifest.label,
    version_code: String(versionCode),
    split_apks: apks.map(({ id, file }) => ({ id, file })),
    expansions: gameDataPaths.map((path) => ({ file: path, install_path: path })),
  });
  return createZipContent([
    metadata,
    ICON_ENTRY,
    ...apks.map(({ file, content }) => ({ name: file, content })),
    ...gameDataPaths.map((name) => ({ name, content: createGarbageContent(gameDataBytes) })),
  ]);
}

export function createApkmContent(spec: FakeAppSpec): FileContent {
  const apkSet = createApkSet(spec);
  const { manifest } = apkSet.base;
  const metadata = createJsonEntry('info.json', {
    apkm_version: 5,
    pname: manifest.packageName,
    app_name: manifest.label,
    versioncode: String(manifest.versionCode),
  });
  return createZipContent([
    metadata,
    ICON_ENTRY,
    ...createApkEntries(apkSet),
    { name: 'META-INF/MANIFEST.MF', content: createTextContent('Manifest-Version: 1.0\n') },
  ]);
}
