import type { Page } from '@playwright/test';

interface TextFiber {
  return: TextFiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/**
 * Scales the rendered text as a phone's font size setting would, which react-native-web ignores.
 * It also drops the props that limit scaling, so they are read from the React fiber of each element.
 */
export async function scaleText(page: Page, fontScale: number) {
  await page.evaluate((requestedScale) => {
    function getScaleLimit(fiber: TextFiber | null): number {
      if (!fiber) return Infinity;
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      return fiber.memoizedProps?.maxFontSizeMultiplier ?? getScaleLimit(fiber.return);
    }

    const selector = ':is([dir=auto], [dir=auto] span, input, textarea, [contenteditable]):not([data-scaled])';
    const measurements = [...document.querySelectorAll<HTMLElement>(selector)].map((element) => {
      const fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, scale: Math.min(requestedScale, getScaleLimit(fiber)) };
    });
    for (const { element, fontSize, lineHeight, scale } of measurements) {
      element.dataset.scaled = '';
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }, fontScale);
}
