type HapticEffect = 'success' | 'selection';

export interface HapticFeedback {
  playEffect: (effect: HapticEffect) => void;
}
