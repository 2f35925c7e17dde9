/**
 * On Android a scroll view takes the keyboard focus by itself. In a browser it needs a tab index,
 * or a sheet that holds only text cannot be scrolled with the keyboard.
 */
export function makeDialogScrollViewsFocusable(): void {
  if (typeof document === 'undefined') return;
  const checkedElements = new WeakSet<Element>();
  new MutationObserver(() => {
    document.querySelectorAll<HTMLElement>('[role=dialog] div').forEach((element) => {
      if (checkedElements.has(element)) return;
      checkedElements.add(element);
      if (getComputedStyle(element).overflowY === 'auto') element.tabIndex = 0;
    });
  }).observe(document.body, { childList: true, subtree: true });
}
