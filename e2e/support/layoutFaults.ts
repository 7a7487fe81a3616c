import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;

/** Describes each visible control under 44 pt, and each text or control that is cut off at a side. */
export function listLayoutFaults(page: Page): Promise<string[]> {
  return page.evaluate((minTargetSize) => {
    const CONTROLS =
      'input, textarea, [role=button], [role=link], [role=radio], [role=checkbox], [role=switch], [role=tab]';
    const TOLERANCE = 1;

    function isInHorizontalScrollView(element: Element | null): boolean {
      if (!element) return false;
      return (
        getComputedStyle(element).overflowX === 'auto' || isInHorizontalScrollView(element.parentElement)
      );
    }

    return [...document.querySelectorAll<HTMLElement>(`${CONTROLS}, [dir=auto]`)]
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
      .flatMap((element) => {
        const { left, right, width, height } = element.getBoundingClientRect();
        const name = element.ariaLabel ?? element.innerText;
        const faults: string[] = [];
        if (element.matches(CONTROLS) && Math.round(Math.min(width, height)) < minTargetSize) {
          faults.push(`"${name}" measures ${Math.round(width)} × ${Math.round(height)} pt`);
        }
        if (
          (left < -TOLERANCE || right > innerWidth + TOLERANCE) &&
          !isInHorizontalScrollView(element.parentElement)
        ) {
          faults.push(`"${name}" leaves the screen`);
        }
        if (element.matches('div[dir=auto]') && element.scrollWidth > element.clientWidth + TOLERANCE) {
          faults.push(`"${name}" is wider than its box`);
        }
        return faults;
      });
  }, MIN_TARGET_SIZE);
}
