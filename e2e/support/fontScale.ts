import type { Page } from '@playwright/test';

interface ReactFiber {
  return: ReactFiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Runs in the page. Multiplies the font size and line height of each text, as Android does. */
function scaleText(fontScale: number): void {
  globalThis.emulatedFontScale = fontScale;
  const scaledElements = new WeakSet<Element>();

  // The two props that limit scaling do not reach the DOM, so they are read from React's tree.
  function getScale(element: Element): number {
    const [, elementFiber] =
      Object.entries(element).find(([key]) => /^__reactFiber/.test(key)) ?? [];
    for (let fiber: ReactFiber | null = elementFiber; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir=auto], span, input')) {
      if (scaledElements.has(element)) continue;
      scaledElements.add(element);
      const scale = getScale(element);
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }).observe(document, { childList: true, subtree: true });
}

export async function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  if (fontScale !== 1) await page.addInitScript(scaleText, fontScale);
}
