import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { blockTaps } from '@/lib/hooks/tapBlocking';
import { translateText } from '@/lib/i18n';

/** Closes a dialog of the form. It lies directly over Save, which a double tap must not reach. */
export function DoneButton({ onPress }: { onPress: () => unknown }): ReactNode {
  function handlePress(): unknown {
    blockTaps();
    return onPress();
  }
  return <Button label={translateText('common.done')} onPress={handlePress} />;
}
