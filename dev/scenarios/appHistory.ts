import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';

import type { Random } from './random';

const EARLIEST_INSTALL_DATE = '2022-01-01T12:00:00.000Z';

/** Invents the facts that depend on a device rather than on an app's manifest. */
export function generateAppHistory(random: Random) {
  const installDate = addDays(EARLIEST_INSTALL_DATE, random.getInteger(0, 1_200));
  const majorVersion = random.getInteger(1, 14);
  const minorVersion = random.getInteger(0, 30);
  return {
    versionName: `${majorVersion}.${minorVersion}`,
    versionCode: majorVersion * 100 + minorVersion,
    sizeBytes: Math.round(2_000_000 + random.getFraction() ** 3 * 200_000_000),
    dataBytes: Math.round(random.getFraction() ** 4 * 900_000_000),
    splitApkCount: random.getFraction() < 0.5 ? random.getInteger(2, 4) : 0,
    installedAt: installDate.toISOString(),
    updatedAt: addDays(installDate, random.getInteger(0, 400)).toISOString(),
    lastUsedAt: subDays(Date.now(), Math.floor(random.getFraction() ** 2 * 200)).toISOString(),
  };
}
