import path from 'node:path';

import { test, type Page } from '@playwright/test';
import * as v from 'valibot';

import { LANGUAGES } from '@/types/settings';

import { findBrokenWords } from './findBrokenWords';
import { SCREENSHOT_DIRECTORY } from './screenshotDirectory';
import { CATALOG } from '../catalog';
import {
  COLOR_SCHEMES,
  openEntry,
  setColorScheme,
  waitForStableDocument,
  watchPageErrors,
} from '../support/openEntry';
import { PHONE_VIEWPORT } from '../support/preview';

function readPositiveNumber(name: string, defaultValue: number): number {
  const value = Number(process.env[name] ?? defaultValue);
  if (!(value > 0)) throw new Error(`${name} is ${process.env[name]}; expected a positive number.`);
  return value;
}

const width = readPositiveNumber('SCREENSHOT_WIDTH', PHONE_VIEWPORT.width);
const height = readPositiveNumber('SCREENSHOT_HEIGHT', PHONE_VIEWPORT.height);
const fontScale = readPositiveNumber('SCREENSHOT_FONT_SCALE', 1);
const language = v.parse(v.picklist(LANGUAGES), process.env.SCREENSHOT_LANGUAGE ?? 'en');
const outputDirectory = path.join(
  SCREENSHOT_DIRECTORY,
  `${width}x${height}-${language}-${fontScale * 100}`,
);

test.use({ locale: language });

async function expandViewportToContent(page: Page): Promise<void> {
  const overflowHeight = await page.evaluate(() =>
    Math.max(
      ...[...document.querySelectorAll('div')]
        .filter((element) => element.checkVisibility({ visibilityProperty: true }))
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
  await page.setViewportSize({ width, height: height + overflowHeight });
  await waitForStableDocument(page);
}

for (const entry of CATALOG) {
  test(entry.name, async ({ page }) => {
    const expectNoPageErrors = watchPageErrors(page);
    await openEntry(page, entry, { viewport: { width, height }, language, fontScale });

    async function saveScreenshots(name: string): Promise<void> {
      for (const colorScheme of COLOR_SCHEMES) {
        await setColorScheme(page, colorScheme);
        await page.screenshot({ path: path.join(outputDirectory, colorScheme, `${name}.png`) });
      }
    }

    await saveScreenshots(entry.name);
    if (entry.isLong) {
      await expandViewportToContent(page);
      await saveScreenshots(`${entry.name}-full`);
    }
    const brokenWords = await findBrokenWords(page);
    if (brokenWords.length > 0) console.warn(`${entry.name} breaks: ${brokenWords.join(', ')}`);
    expectNoPageErrors();
  });
}
