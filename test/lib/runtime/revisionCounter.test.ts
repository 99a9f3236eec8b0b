import { DOUBLE_TAP_WINDOW_MS } from '@/lib/hooks/tapGuardContext';
import { createRevisionCounter } from '@/lib/runtime/revisionCounter';

const FRAME_MS = 16;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a deferred increment happens once, after the next frame', () => {
  globalThis.requestAnimationFrame = (callback) => setTimeout(callback, FRAME_MS);
  const { deferIncrement, increment, getRevision } = createRevisionCounter();
  deferIncrement(increment);
  jest.advanceTimersByTime(FRAME_MS - 1);
  expect(getRevision()).toBe(0);
  jest.advanceTimersByTime(FRAME_MS);
  expect(getRevision()).toBe(1);
  expect(jest.getTimerCount()).toBe(0);
});

test('without frames, a deferred increment happens before the double-tap window ends', () => {
  globalThis.requestAnimationFrame = () => 0;
  const { deferIncrement, increment, getRevision } = createRevisionCounter();
  deferIncrement(increment);
  jest.advanceTimersByTime(DOUBLE_TAP_WINDOW_MS - 1);
  expect(getRevision()).toBe(1);
});
