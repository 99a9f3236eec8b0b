import { create } from 'zustand';

import { translateText } from '@/lib/i18n';

export interface PromptChoice<Value extends string> {
  value: Value;
  label: string;
  variant?: 'primary' | 'secondary' | 'destructive';
}

interface PromptText {
  title: string;
  message?: string;
  /** Whether `dismissScreenPrompts` closes it. Defaults to true for a question and false for a message. */
  isScreenScoped?: boolean;
}

interface Prompt<Value extends string> extends PromptText {
  choices: PromptChoice<Value>[];
  /** Labels the button that dismisses the prompt. Defaults to "Cancel". */
  cancelLabel?: string;
}

interface PendingPrompt extends Prompt<string> {
  resolve: (value: string | null) => void;
}

/** The queue that `PromptHost` displays, first prompt first. */
export const usePromptStore = create<{ prompts: PendingPrompt[] }>(() => ({ prompts: [] }));

/** Resolves with the chosen value, or null when the prompt is dismissed. */
export function requestChoice<Value extends string>(prompt: Prompt<Value>): Promise<Value | null> {
  return new Promise((resolve) => {
    const pendingPrompt: PendingPrompt = {
      isScreenScoped: prompt.choices.length > 0,
      ...prompt,
      resolve(value) {
        usePromptStore.setState(({ prompts }) => ({
          prompts: prompts.filter((other) => other !== pendingPrompt),
        }));
        resolve(value as Value | null);
      },
    };
    usePromptStore.setState(({ prompts }) => ({ prompts: [...prompts, pendingPrompt] }));
  });
}

/** Cancels the prompts that make no sense without the screen that opened them. */
export function dismissScreenPrompts(): void {
  for (const prompt of usePromptStore.getState().prompts) {
    if (prompt.isScreenScoped) prompt.resolve(null);
  }
}

interface Confirmation extends PromptText {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export async function requestConfirmation({
  confirmLabel,
  isDestructive,
  ...text
}: Confirmation): Promise<boolean> {
  const variant = isDestructive ? 'destructive' : 'primary';
  return (
    (await requestChoice({ ...text, choices: [{ value: 'confirm', label: confirmLabel, variant }] })) !== null
  );
}

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: translateText('common.discard.title'),
    message: translateText('common.discard.message'),
    confirmLabel: translateText('common.discard.confirm'),
    cancelLabel: translateText('common.discard.cancel'),
    isDestructive: true,
  });
}

export async function showMessage(text: PromptText): Promise<void> {
  await requestChoice({ ...text, choices: [], cancelLabel: translateText('common.ok') });
}
