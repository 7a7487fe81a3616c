import type { CrashReporter } from './dependencies';

/** Writes reports to the device log only. */
export const loggingCrashReporter: CrashReporter = {
  reportError: (error, context) => console.warn(`[${context}]`, error),
};
