import type { Page } from '@playwright/test';

type Fiber = { memoizedProps?: { maxFontSizeMultiplier?: number }; return: Fiber | null };

/**
 * Enlarges text as a phone's accessibility setting does. The browser build ignores
 * `maxFontSizeMultiplier`, so each element's limit is read from its React props.
 */
export async function emulateTextScale(page: Page, textScale: number): Promise<void> {
  await page.addInitScript((scale) => {
    const scaledElements = new WeakSet<Element>();

    function findMaxScale(fiber: Fiber | null | undefined): number {
      if (!fiber) return 1;
      return fiber.memoizedProps?.maxFontSizeMultiplier ?? findMaxScale(fiber.return);
    }

    function scaleElement(element: HTMLElement): void {
      if (scaledElements.has(element)) return;
      scaledElements.add(element);
      const fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
      const fontSize = parseFloat(getComputedStyle(element).fontSize);
      element.style.fontSize = `${fontSize * Math.min(scale, findMaxScale(fiber))}px`;
    }

    new MutationObserver(() =>
      document.querySelectorAll<HTMLElement>('[dir="auto"]').forEach(scaleElement),
    ).observe(document, { childList: true, subtree: true });
  }, textScale);
}
