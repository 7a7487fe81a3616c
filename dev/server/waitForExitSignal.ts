/** Resolves on Ctrl-C or a termination signal. The process keeps running, so that it can stop its children. */
export function waitForExitSignal(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve());
  });
}
