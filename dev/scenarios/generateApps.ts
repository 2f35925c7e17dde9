import { generateAppHistory } from './appHistory';
import { createRandom } from './random';
import realApps from './real-apps.json';
import type { FakeAppSpec } from '../device/fakeApp';

const MAX_PERMISSION_COUNT = 150;
const SYSTEM_APP_SHARE = 0.4;
const ADJECTIVES =
  'Amber Brisk Clear Daily Écho Fresh Golden Happy Instant Jolly Kind Lunar Mini Noble Open Prime Quick Royal Smart Tiny Über Vivid Wild Young Zen'.split(
    ' ',
  );
const NOUNS =
  'Atlas Budget Camera Diary Editor Fitness Garden Habits Inbox Journal Kitchen Library Music News Organizer Puzzle Quiz Radio Scanner Timer Umbrella Vault Wallet Yoga'.split(
    ' ',
  );
const PERMISSION_NAMES = [
  ...new Set(realApps.flatMap((app) => app.requestedPermissions)),
  ...Array.from({ length: 100 }, (_, index) => `com.vendor.permission.SERVICE_${index}`),
];

/** Equal arguments give equal apps. Most request few permissions, and some request 150. */
export function generateApps(count: number, seed: number): FakeAppSpec[] {
  const random = createRandom(seed);
  return Array.from({ length: count }, (_, index) => {
    const words = [...random.sampleItems(ADJECTIVES, 1), ...random.sampleItems(NOUNS, 1)];
    const permissionCount = Math.round(random.getFraction() ** 4 * MAX_PERMISSION_COUNT);
    const requestedPermissions = random.sampleItems(PERMISSION_NAMES, permissionCount);
    return {
      ...generateAppHistory(random),
      label: words.join(' '),
      packageName: `com.generated.app${index}`,
      isSystem: random.getFraction() < SYSTEM_APP_SHARE,
      requestedPermissions,
    };
  });
}
