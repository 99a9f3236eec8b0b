export type Unsubscribe = () => void;

export interface EventEmitter<Arguments extends unknown[]> {
  subscribe: (listener: (...eventArguments: Arguments) => void) => Unsubscribe;
  emit: (...eventArguments: Arguments) => void;
}

export function createEventEmitter<Arguments extends unknown[] = []>(): EventEmitter<Arguments> {
  const listeners = new Set<(...eventArguments: Arguments) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(...eventArguments) {
      for (const listener of [...listeners]) listener(...eventArguments);
    },
  };
}
