import type { Page } from '@playwright/test';

interface ReactFiber {
  return: ReactFiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Runs in the page, so it refers to nothing outside itself. */
function installTextScale(textScale: number): void {
  const STYLE_ID = 'text-scale';
  document.getElementById(STYLE_ID)?.remove();
  if (textScale === 1) return;
  const style = Object.assign(document.createElement('style'), {
    id: STYLE_ID,
    textContent:
      '[data-scaled] { font-size: var(--font-size) !important; line-height: var(--line-height) !important }',
  });
  document.head.append(style);

  /** react-native-web drops these props, so they are read from the components above the element. */
  function getScaleLimit(element: Element): number {
    let fiber = Object.entries(element).find(([key]) =>
      key.startsWith('__reactFiber$'),
    )?.[1] as ReactFiber | null;
    for (; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    return Infinity;
  }

  function scaleTexts(): void {
    style.disabled = true;
    const texts = [
      ...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span, input, textarea'),
    ].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, scale: Math.min(textScale, getScaleLimit(element)) };
    });
    for (const { element, fontSize, lineHeight, scale } of texts) {
      element.dataset.scaled = '';
      element.style.setProperty('--font-size', `calc(${fontSize} * ${scale})`);
      element.style.setProperty(
        '--line-height',
        lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
      );
    }
    style.disabled = false;
  }

  scaleTexts();
  new MutationObserver((_, observer) => (style.isConnected ? scaleTexts() : observer.disconnect())).observe(
    document.body,
    { childList: true, subtree: true },
  );
}

/**
 * Emulates the system's text size, which react-native-web lacks, until the next page load. It honours
 * `allowFontScaling` and `maxFontSizeMultiplier`, but `useWindowDimensions().fontScale` stays 1.
 */
export function setTextScale(page: Page, textScale: number): Promise<void> {
  return page.evaluate(installTextScale, textScale);
}
