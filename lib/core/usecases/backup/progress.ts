/** `fraction` rises from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Lets the screen update and handle input between two steps of a long task. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Returns a function that counts finished work, reports it and yields to the event loop. */
export function createProgressReporter(
  totalUnitCount: number,
  onProgress?: ProgressListener,
): (finishedUnitCount?: number) => Promise<void> {
  let unitCount = 0;
  return (finishedUnitCount = 1) => {
    unitCount += finishedUnitCount;
    onProgress?.(Math.min(1, unitCount / totalUnitCount));
    return yieldToEventLoop();
  };
}
