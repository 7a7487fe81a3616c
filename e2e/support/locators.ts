import type { Locator, Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: string | RegExp): Locator {
  return page.getByRole('heading', { name, exact: true });
}

/** The title counts the animals when a recording has several confident candidates. */
export function getResultHeading(page: Page): Locator {
  return getHeading(page, /^(Result|\d animals heard)$/);
}

/** Screens beneath the current one stay in the document, so the match is limited to visible text. */
export function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export function getSheet(page: Page): Locator {
  return page.getByTestId('sheet');
}

/** Matches the rows of all finds, or of those whose title is `name`. */
export function getFindRows(scope: Page | Locator, name = '[^,]+'): Locator {
  return getButton(scope, new RegExp(`^${name}, (Sound|Photo), `));
}

/** Matches every single pin and every cluster. */
export function getPins(page: Page): Locator {
  return getButton(page, / pin, |^\d+ finds$/);
}

export function getFeatureBoxes(page: Page): Locator {
  return page.getByTestId('feature-box').filter({ visible: true });
}
