/** `fraction` rises from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Each yield can cost a frame, so short steps share a time slice. */
const TIME_SLICE_MS = 30;

let timeSliceStartTime = 0;

/** Lets the screen update and handle input between two steps of a long task. */
export async function yieldToEventLoop(): Promise<void> {
  if (performance.now() - timeSliceStartTime < TIME_SLICE_MS) return;
  await new Promise((resolve) => setTimeout(resolve, 0));
  timeSliceStartTime = performance.now();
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
