import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { ReactNode } from 'react';

import type { ColorName } from '@/lib/theme/colors';
import { useColors } from '@/lib/theme/useColors';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the text or control around it carries the meaning for screen readers. */
export function Icon({ name, color = 'textPrimary', size = 24 }: IconProps): ReactNode {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
}
