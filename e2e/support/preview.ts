import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions, Page } from '@playwright/test';

import type { DevEntryConfig } from '@/dev/savedDevice';

import { PROJECT_ROOT } from '../../scripts/expoCommands';
import { findChromium } from '../../scripts/findChromium';

const PREVIEW_DIRECTORY = process.env.PREVIEW_DIRECTORY ?? path.join(PROJECT_ROOT, 'dev/dist');
const PREVIEW_ORIGIN = 'http://localhost';
const LONG_PRESS_DURATION_MS = 700;

export const PHONE_VIEWPORT = { width: 390, height: 844 };

export function getLaunchOptions(): LaunchOptions {
  // Without a GPU, plain software rendering is faster than Chromium's emulation of one.
  return { executablePath: findChromium(), args: ['--disable-gpu'] };
}

/** Loads the exported preview. Requests are answered from disk, so no server runs. */
export async function openPreview(page: Page, config: DevEntryConfig = {}): Promise<void> {
  await page.route(`${PREVIEW_ORIGIN}/**`, (route) => {
    const { pathname } = new URL(route.request().url());
    const filePath = path.join(
      PREVIEW_DIRECTORY,
      pathname === '/' ? 'index.html' : decodeURIComponent(pathname),
    );
    return existsSync(filePath)
      ? route.fulfill({ path: filePath })
      : route.fulfill({ status: 404 });
  });
  await page.addInitScript(
    (deviceConfig) => {
      globalThis.fakeDeviceConfig = deviceConfig;
    },
    { hidesDevPanel: true, ...config },
  );
  await page.goto(PREVIEW_ORIGIN);
}

export function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function longPressTestId(page: Page, testId: string | RegExp): Promise<void> {
  return page.getByTestId(testId).click({ delay: LONG_PRESS_DURATION_MS });
}
