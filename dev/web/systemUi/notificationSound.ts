const DURATION_SECONDS = 0.5;

/** Stands in for the phone's default notification sound. */
export function playNotificationSound(): void {
  const audioContext = new AudioContext();
  const oscillator = new OscillatorNode(audioContext, { frequency: 880 });
  const amplifier = new GainNode(audioContext);
  amplifier.gain.setValueAtTime(0.2, 0).exponentialRampToValueAtTime(0.001, DURATION_SECONDS);
  oscillator.connect(amplifier).connect(audioContext.destination);
  oscillator.onended = () => void audioContext.close();
  oscillator.start();
  oscillator.stop(DURATION_SECONDS);
}
