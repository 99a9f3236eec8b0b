import { useRef, useState } from 'react';

interface ExclusiveHandler {
  runHandler: () => void;
  /** True while the promise that the handler returned has been pending for a noticeable time. */
  isBusy: boolean;
}

const BUSY_INDICATOR_DELAY_MS = 200;

/** Ignores calls while the promise from the previous call is pending, so a double tap cannot submit twice. */
export function useExclusiveHandler(handler: () => unknown): ExclusiveHandler {
  const isPending = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  function runHandler(): void {
    if (isPending.current) return;
    const result = handler();
    if (!(result instanceof Promise)) return;

    isPending.current = true;
    const timer = setTimeout(() => setIsBusy(true), BUSY_INDICATOR_DELAY_MS);
    void result.finally(() => {
      clearTimeout(timer);
      isPending.current = false;
      setIsBusy(false);
    });
  }

  return { runHandler, isBusy };
}
