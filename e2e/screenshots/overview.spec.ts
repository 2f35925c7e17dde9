import path from 'node:path';

import { test } from '@playwright/test';

import { SCREENSHOT_DIRECTORY } from './screenshotDirectory';
import { CATALOG } from '../catalog';
import { COLOR_SCHEMES, openEntry, setColorScheme } from '../support/openEntry';

const ENTRY_NAMES = ['home', 'user-apps', 'app-details', 'backups'];
const FILE_NAMES = { light: 'overview.png', dark: 'overview-dark.png' };
const STRIP_STYLE = `
  div { display: flex; width: max-content; gap: 24px; }
  img { border: 1px solid #8886; border-radius: 28px; }`;

for (const colorScheme of COLOR_SCHEMES) {
  test(`overview in ${colorScheme}`, async ({ browser, page }) => {
    const imageTags: string[] = [];
    for (const entry of CATALOG.filter(({ name }) => ENTRY_NAMES.includes(name))) {
      const entryPage = await browser.newPage();
      await openEntry(entryPage, entry);
      await setColorScheme(entryPage, colorScheme);
      const image = await entryPage.screenshot();
      imageTags.push(`<img src="data:image/png;base64,${image.toString('base64')}">`);
      await entryPage.close();
    }

    await page.setContent(`<style>${STRIP_STYLE}</style><div>${imageTags.join('')}</div>`);
    await page.locator('div').screenshot({
      path: path.join(SCREENSHOT_DIRECTORY, FILE_NAMES[colorScheme]),
      omitBackground: true,
    });
  });
}
