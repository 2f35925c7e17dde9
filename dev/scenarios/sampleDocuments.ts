import { parsePermissionNames } from './sampleDevice';
import { createApkContent } from '../device/apkContent';
import { createApkmContent, createApksContent, createXapkContent } from '../device/archiveContent';
import {
  createGarbageContent,
  createTextContent,
  createZipContent,
  truncateContent,
} from '../device/fileContent';
import type { FakeDocument } from '../device/prompts';

function createSpec(label: string, sizeBytes: number, permissions: string) {
  return {
    label,
    packageName: `org.sample.${label.replace(' ', '').toLowerCase()}`,
    versionName: '2.1',
    versionCode: 21,
    sizeBytes,
    requestedPermissions: parsePermissionNames(permissions),
  };
}

const SINGLE_APP = createSpec('Star Chart', 18_400_000, 'ACCESS_COARSE_LOCATION');
const SPLIT_APP = { ...createSpec('Photo Lab', 64_000_000, 'CAMERA INTERNET'), splitApkCount: 3 };
const GAME = { ...createSpec('Sky Racer', 120_000_000, 'INTERNET VIBRATE'), splitApkCount: 2 };
const MULTI_ABI_APP = {
  ...createSpec('Voice Notes', 42_000_000, 'RECORD_AUDIO READ_CONTACTS READ_SMS CAMERA'),
  splitNames: ['config.arm64_v8a', 'config.armeabi_v7a', 'config.x86_64', 'config.xxhdpi'],
};
const APK_ENTRY = { name: 'base.apk', content: createApkContent(SINGLE_APP) };

/** What the simulated document picker offers: four importable files, then bad ones. */
export const SAMPLE_DOCUMENTS: FakeDocument[] = [
  { name: 'Star Chart.apk', content: APK_ENTRY.content },
  { name: 'Photo Lab.apks', content: createApksContent(SPLIT_APP) },
  { name: 'Sky Racer.xapk', content: createXapkContent(GAME, { gameDataBytes: 300_000_000 }) },
  { name: 'Voice Notes.apkm', content: createApkmContent(MULTI_ABI_APP) },
  { name: 'Truncated.apks', content: truncateContent(createApksContent(SPLIT_APP)) },
  { name: 'Encrypted.zip', content: createZipContent([APK_ENTRY], { isEncrypted: true }) },
  {
    name: 'Bundletool.apks',
    content: createZipContent([
      { name: 'toc.pb', content: createGarbageContent(900) },
      { ...APK_ENTRY, name: 'splits/base-master.apk' },
    ]),
  },
  { name: 'Shopping list.txt', content: createTextContent('Milk\nBread\n') },
];
