import type { ReactNode } from 'react';

import { usePromptStore } from '@/lib/hooks/prompts';
import { translateText } from '@/lib/i18n';

import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';

/** Displays the prompts from `requestChoice`, `requestConfirmation` and `showMessage`. */
export function PromptHost(): ReactNode {
  const prompt = usePromptStore((state) => state.prompts[0]);
  if (!prompt) return null;

  const dismissPrompt = (): void => prompt.resolve(null);
  return (
    <Dialog title={prompt.title} onDismiss={dismissPrompt}>
      {prompt.message ? <AppText>{prompt.message}</AppText> : null}
      {prompt.choices.map(({ value, label, variant }) => (
        <Button key={value} label={label} variant={variant} onPress={() => prompt.resolve(value)} />
      ))}
      <Button
        label={prompt.cancelLabel ?? translateText('common.cancel')}
        variant={prompt.choices.length > 0 ? 'text' : 'primary'}
        onPress={dismissPrompt}
      />
    </Dialog>
  );
}
