import { expect, type JSHandle, type Page } from '@playwright/test';

import { createFakeDevice, type FakeDevice } from '@/dev/device/createFakeDevice';
import { SCENARIOS } from '@/dev/scenarios/scenarios';
import { createI18n } from '@/locales/createI18n';
import type { Language } from '@/types/settings';

import { createAppDriver } from './appDriver';
import { emulateFontScale } from './fontScale';
import { openPreview, PHONE_VIEWPORT } from './preview';
import type { CatalogEntry } from '../catalog/catalogEntry';

export const COLOR_SCHEMES = ['light', 'dark'] as const;

const SYSTEM_BAR_INSETS = { top: 28, bottom: 16 };
// Lists mount only the rows in view, so the steps run in a viewport that holds those they press.
const STEP_VIEWPORT_HEIGHT = 1400;
const MIN_NOTICE_DURATION_MS = 3000;
const STABLE_FRAME_COUNT = 4;

export interface DisplayOptions {
  viewport: { width: number; height: number };
  /** Must match the locale of the page. */
  language: Language;
  fontScale: number;
}

const DEFAULT_DISPLAY: DisplayOptions = { viewport: PHONE_VIEWPORT, language: 'en', fontScale: 1 };

/** Brings `page` into the state that `entry` describes. */
export async function openEntry(page: Page, entry: CatalogEntry, display = DEFAULT_DISPLAY) {
  const { viewport, language, fontScale } = display;
  await page.setViewportSize({ ...viewport, height: STEP_VIEWPORT_HEIGHT * fontScale });
  await emulateSystemBars(page);
  await emulateFontScale(page, fontScale);
  await keepNoticesOpen(page);
  await openPreview(page, { ...entry.config, snapshot: await prepareDeviceState(page, entry) });

  await page.getByTestId('home-settings').waitFor();
  const device = (await page.evaluateHandle(() => globalThis.fakeDevice)) as JSHandle<FakeDevice>;
  await entry.runSteps(createAppDriver(page, device, createI18n(language).t));
  await page.mouse.move(0, 0);
  await page.setViewportSize(viewport);
}

export async function setColorScheme(page: Page, colorScheme: (typeof COLOR_SCHEMES)[number]) {
  await page.emulateMedia({ colorScheme });
  await waitForStableDocument(page);
}

/** Resolves once the icon font is loaded and no animation or render changes the document. */
export async function waitForStableDocument(page: Page): Promise<void> {
  await page.evaluate(async (requiredFrameCount) => {
    await document.fonts.ready;
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document, { attributes: true, childList: true, subtree: true });
    while (stableFrameCount++ < requiredFrameCount) await new Promise(requestAnimationFrame);
    observer.disconnect();
    // Paper fades the background colour of a pressable, which changes no attribute.
    for (const animation of document.getAnimations()) {
      if (animation instanceof CSSTransition) animation.finish();
    }
  }, STABLE_FRAME_COUNT);
}

/** Returns a function that asserts that `page` has thrown no error since this call. */
export function watchPageErrors(page: Page): () => void {
  const messages: string[] = [];
  page.on('pageerror', (error) => messages.push(error.message));
  return () => expect(messages, 'page errors').toEqual([]);
}

/** Runs `prepareDevice` under Node, and passes the app's stored state on to `page`. */
async function prepareDeviceState(page: Page, { config, prepareDevice }: CatalogEntry) {
  if (!prepareDevice) return undefined;
  const device = createFakeDevice({ apps: SCENARIOS[config?.scenario ?? 'sample'].createApps() });
  await prepareDevice(device);
  await page.addInitScript(
    (storedValues) => storedValues.forEach(([key, value]) => localStorage.setItem(key, value)),
    [...device.storedValues],
  );
  return device.getSnapshot();
}

async function emulateSystemBars(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SYSTEM_BAR_INSETS });
}

/** Drops the long timers that hide a notice, so that a slow scan still finds it. */
async function keepNoticesOpen(page: Page): Promise<void> {
  await page.addInitScript((minDelayMs) => {
    const startTimer = window.setTimeout;
    const setTimeout = (handler: TimerHandler, delayMs = 0, ...args: unknown[]) =>
      delayMs < minDelayMs ? startTimer(handler, delayMs, ...args) : 0;
    Object.assign(window, { setTimeout });
  }, MIN_NOTICE_DURATION_MS);
}
