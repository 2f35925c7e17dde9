import { screen } from '@testing-library/react-native';

import { createApkContent } from '@/dev/device/apkContent';
import { createFakeDevice } from '@/dev/device/createFakeDevice';

import { getListedStems, openBackups } from './backupScenarios';
import { createApps } from '../support/backupChecks';
import { longPressTestId, pressButton } from '../support/userActions';

it('lists and selects 5,000 files while mounting only the visible rows', async () => {
  const device = createFakeDevice();
  for (const spec of createApps(5000)) {
    device.files.putFile(`${spec.packageName}.apk`, createApkContent({ ...spec, sizeBytes: 1000 }));
  }
  await openBackups(device);
  const mountedStems = getListedStems();
  expect(mountedStems.length).toBeLessThan(50);

  await longPressTestId(`backup-row-${mountedStems[0]}`);
  await pressButton('Select All');
  expect(screen.getByText(/^5,?000 selected$/)).toBeOnTheScreen();
});
