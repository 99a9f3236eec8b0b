import { type ReactNode, useLayoutEffect } from 'react';

import { TapGuardView } from '@/components/ui/TapGuardView';
import { blockTaps } from '@/lib/hooks/tapBlocking';

/** Wraps a screen so that a tap meant for the previous one cannot accept the disclaimer or start a purchase. */
export function InitialTapGuard({ children }: { children: ReactNode }): ReactNode {
  useLayoutEffect(() => blockTaps(), []);
  return <TapGuardView style={{ flex: 1 }}>{children}</TapGuardView>;
}
