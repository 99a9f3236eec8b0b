import { setImmediate as flushPromises } from 'node:timers/promises';

import { createDeviceTonePlayer } from '@/lib/device/tonePlayer';

function playTone() {
  const calls: string[] = [];
  let statusListener = (_status: { didJustFinish: boolean }) => {};
  const audio = {
    setAudioModeAsync: async ({ playsInSilentMode }) =>
      void calls.push(`playsInSilentMode ${playsInSilentMode}`),
    createAudioPlayer: (assetId: number) => ({
      addListener(_eventName, listener) {
        statusListener = listener;
        return { remove() {} };
      },
      play: () => calls.push(`play ${assetId}`),
      pause: () => calls.push('pause'),
      release: () => calls.push('release'),
    }),
  };
  const tonePlayer = createDeviceTonePlayer(audio as never, { 1: 11, 2: 12, 3: 13, 4: 14 });
  const stopPlayback = tonePlayer.playTone(3, () => calls.push('onFinish'));
  return { calls, stopPlayback, statusListener };
}

test('playTone plays through the mute switch and reports the end', async () => {
  const { calls, statusListener } = playTone();
  await flushPromises();
  statusListener({ didJustFinish: false });
  statusListener({ didJustFinish: true });
  expect(calls).toEqual(['playsInSilentMode true', 'play 13', 'onFinish']);
});

test('a tone that is stopped before it starts is never played on the released player', async () => {
  const { calls, stopPlayback } = playTone();
  stopPlayback();
  await flushPromises();
  expect(calls).toEqual(['playsInSilentMode true', 'pause', 'release']);
});
