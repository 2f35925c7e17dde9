import { expect, test, type Page } from '@playwright/test';

import { openPreview, pressButton } from './support/preview';

const PACKAGE_NAME = 'org.thoughtcrime.securesms';

function getSplitApkCount(page: Page) {
  return page.evaluate(
    (packageName) => globalThis.fakeDevice?.getApp(packageName)?.splitApkCount,
    PACKAGE_NAME,
  );
}

test('a split app is found, saved, uninstalled and reinstalled with every split', async ({
  page,
}) => {
  await openPreview(page, { scenario: 'real-apps' });
  await page.getByTestId('home-tile-user-apps').click();
  const splitApkCount = await getSplitApkCount(page);
  expect(splitApkCount).toBeGreaterThan(0);

  await page.getByRole('searchbox').fill('signal');
  await page.getByTestId(`app-row-${PACKAGE_NAME}`).click();
  await pressButton(page, 'Backup');
  await expect(page.getByRole('heading', { name: '1 saved' })).toBeVisible();
  await pressButton(page, 'Done');

  await page.getByTestId(`app-row-${PACKAGE_NAME}`).click();
  await pressButton(page, 'Uninstall');
  await pressButton(page, 'Uninstall');
  await page.getByTestId('fake-prompt-confirm').click();
  await expect(page.getByRole('heading', { name: '1 removed' })).toBeVisible();
  await pressButton(page, 'Done');
  await expect(page.getByText('No apps match')).toBeVisible();

  await page.reload();
  await page.getByTestId('home-tile-backups').click();
  await page.getByTestId(new RegExp(`^backup-row-${PACKAGE_NAME}_`)).click();
  await pressButton(page, 'Reinstall');
  await page.getByTestId('fake-prompt-confirm').click();
  await expect(page.getByRole('heading', { name: '1 reinstalled' })).toBeVisible();
  expect(await getSplitApkCount(page)).toBe(splitApkCount);
});
