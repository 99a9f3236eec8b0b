import { createEventEmitter, type Unsubscribe } from '@/lib/core/domain/eventEmitter';

/** Frames pause in the background. This ends before Today's rows unfreeze, so they never show the old state. */
const MAX_DEFERRAL_MS = 250;

/** Increments whenever a read model may have a new result: after a commit or a clock tick. */
export interface RevisionCounter {
  getRevision: () => number;
  increment: () => void;
  /** Runs `write` now, and replaces the increments that it causes with one after the next paint. */
  deferIncrement: (write: () => void) => void;
  subscribe: (onChange: () => void) => Unsubscribe;
}

export function createRevisionCounter(): RevisionCounter {
  const { subscribe, emit } = createEventEmitter();
  let revision = 0;
  let isDeferring = false;

  function increment(): void {
    if (isDeferring) return;
    revision += 1;
    emit();
  }

  function incrementAfterPaint(): void {
    const fallbackTimer = setTimeout(increment, MAX_DEFERRAL_MS);
    requestAnimationFrame(() =>
      setTimeout(() => {
        clearTimeout(fallbackTimer);
        increment();
      }),
    );
  }

  function deferIncrement(write: () => void): void {
    isDeferring = true;
    try {
      write();
    } finally {
      isDeferring = false;
      incrementAfterPaint();
    }
  }

  return { getRevision: () => revision, increment, deferIncrement, subscribe };
}
