import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { ReactNode } from 'react';
import { PixelRatio } from 'react-native';

import type { ColorName } from '@/lib/theme/colors';
import { useColors } from '@/lib/theme/useColors';

export type IconName = IoniconsIconName;

/** Icons follow the phone's text size less than text does, because they take width from it. */
const MAX_SCALE = 4 / 3;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the text or control around it carries the meaning for screen readers. */
export function Icon({ name, color = 'textPrimary', size = 24 }: IconProps): ReactNode {
  const scaledSize = Math.round(size * Math.min(PixelRatio.getFontScale(), MAX_SCALE));
  return <Ionicons name={name} size={scaledSize} color={useColors()[color]} aria-hidden />;
}
