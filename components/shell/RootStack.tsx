import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useColors } from '@/lib/theme/useColors';

export function RootStack(): ReactNode {
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: useColors().background } }}
    />
  );
}
