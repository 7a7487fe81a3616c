import type { Page } from '@playwright/test';

declare global {
  interface Window {
    slowTimerPauseCount: number;
  }
}

/** Call before the page loads. */
export async function installSlowTimerPause(page: Page): Promise<void> {
  await page.addInitScript(() => {
    // Layout and animation use shorter timeouts, and must keep running.
    const MIN_PAUSED_DELAY_MS = 500;
    const { setInterval, clearInterval, setTimeout } = window;
    window.slowTimerPauseCount = 0;
    // An interval shares its id space with timeouts, so `clearTimeout` still cancels it.
    window.setTimeout = ((callback: () => void, delayMs = 0, ...parameters: []) => {
      if (delayMs < MIN_PAUSED_DELAY_MS) return setTimeout(callback, delayMs, ...parameters);
      const timer = setInterval(() => {
        if (window.slowTimerPauseCount > 0) return;
        clearInterval(timer);
        callback(...parameters);
      }, delayMs);
      return timer;
    }) as typeof window.setTimeout;
  });
}

/** Keeps a state that a timeout would end, such as a message bar or a running request, during `operation`. */
export async function runWithSlowTimersPaused(page: Page, operation: () => Promise<void>): Promise<void> {
  await page.evaluate(() => window.slowTimerPauseCount++);
  await operation();
  await page.evaluate(() => window.slowTimerPauseCount--);
}
