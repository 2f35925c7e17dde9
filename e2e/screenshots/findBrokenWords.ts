import type { Page } from '@playwright/test';

/** The visible words that wrap onto a second line. Package and permission names may. */
export function findBrokenWords(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const brokenWords = new Set<string>();
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const text = node.textContent ?? '';
      const isVisible = node.parentElement?.checkVisibility({ visibilityProperty: true });
      if (!isVisible || /^\S+[._]\S+/.test(text)) continue;
      for (const { 0: word, index } of text.matchAll(/\p{L}{2,}/gu)) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lineTops = new Set([...range.getClientRects()].map((rectangle) => rectangle.top));
        if (lineTops.size > 1) brokenWords.add(word);
      }
    }
    return [...brokenWords];
  });
}
