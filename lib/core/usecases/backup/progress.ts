/** `fraction` rises from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Returns a function that counts finished work and yields to the event loop, so that the screen can update. */
export function createProgressReporter(
  totalUnitCount: number,
  onProgress?: ProgressListener,
): (finishedUnitCount?: number) => Promise<void> {
  let unitCount = 0;
  return (finishedUnitCount = 1) => {
    unitCount += finishedUnitCount;
    onProgress?.(Math.min(1, unitCount / totalUnitCount));
    return new Promise((resolve) => setTimeout(resolve, 0));
  };
}
