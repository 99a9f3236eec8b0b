import { createEventEmitter, type Unsubscribe } from '@/lib/core/domain/eventEmitter';

/** Increments whenever a read model may have a new result: after a commit or a clock tick. */
export interface RevisionCounter {
  getRevision: () => number;
  increment: () => void;
  subscribe: (onChange: () => void) => Unsubscribe;
}

export function createRevisionCounter(): RevisionCounter {
  const { subscribe, emit } = createEventEmitter();
  let revision = 0;
  return {
    getRevision: () => revision,
    increment() {
      revision += 1;
      emit();
    },
    subscribe,
  };
}
