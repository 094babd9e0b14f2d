const LONGEST_WAIT_MS = 2000;

function whenIdle(run: () => void): void {
  // Safari has no idle callback.
  if (typeof requestIdleCallback === 'function') requestIdleCallback(run, { timeout: LONGEST_WAIT_MS });
  else setTimeout(run, 50);
}

/** Runs the steps in turn, each when the app has nothing else to do. Returns the way to stop. */
export function runWhenIdle(steps: (() => unknown)[]): () => void {
  let waiting = steps;
  const runNext = (): void => {
    const [step, ...rest] = waiting;
    waiting = rest;
    step?.();
    if (rest.length > 0) whenIdle(runNext);
  };
  whenIdle(runNext);
  return () => {
    waiting = [];
  };
}
