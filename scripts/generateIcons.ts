import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import appConfig from '@/app.json';

import { findChromium } from './findChromium';

// An adaptive icon's layers are 108 dp wide, and a launcher shows the central 72 dp.
const LAYER_VIEW_BOX = '0 0 108 108';
const VISIBLE_VIEW_BOX = '18 18 72 72';

const { icon, android } = appConfig.expo;
const { foregroundImage, monochromeImage, backgroundColor } = android.adaptiveIcon;

function createLayer(sourceName: string): string {
  const source = readFileSync(`assets/source/${sourceName}.svg`).toString('base64');
  return `<image width="108" height="108" href="data:image/svg+xml;base64,${source}"/>`;
}

function createBackground(cornerRadius: number): string {
  return `<rect x="18" y="18" width="72" height="72" rx="${cornerRadius}" fill="${backgroundColor}"/>`;
}

async function generateIcons() {
  const foreground = createLayer('icon-foreground');
  const images = [
    { path: foregroundImage, viewBox: LAYER_VIEW_BOX, content: foreground },
    { path: monochromeImage, viewBox: LAYER_VIEW_BOX, content: createLayer('icon-monochrome') },
    { path: icon, viewBox: VISIBLE_VIEW_BOX, content: createBackground(16) + foreground },
    {
      path: 'assets/splash.png',
      viewBox: VISIBLE_VIEW_BOX,
      content: createBackground(36) + foreground,
    },
  ];

  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
    for (const { path, viewBox, content } of images) {
      await page.setContent(`<body style="margin:0"><svg viewBox="${viewBox}">${content}</svg>`);
      await page.screenshot({ path, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
