import { createProfileStore } from '@/dev/web/profile';
import type { AuthenticationResult, Authenticator } from '@/lib/core/services/authenticator';

import { useLifecycleStore } from './appLifecycle';

export const useScreenLockStore = createProfileStore('screenLock', { hasPasscode: true });

const PROMPT_HTML = `
  <form method="dialog" style="display: grid; gap: 12px; text-align: center">
    <strong></strong>
    Simulated system prompt
    <button value="authenticated" style="padding: 12px; font: inherit">Recognize me</button>
    <button value="rejected" style="padding: 12px; font: inherit">Cancel</button>
  </form>`;

function showPrompt(promptMessage: string): Promise<AuthenticationResult> {
  const dialog = Object.assign(document.createElement('dialog'), {
    ariaLabel: promptMessage,
    innerHTML: PROMPT_HTML,
  });
  dialog.style.cssText =
    'inset: 0; padding: 24px 40px; border: 0; border-radius: 24px; font: 16px system-ui; box-shadow: 0 0 0 100vmax #0008';
  dialog.querySelector('strong')?.append(promptMessage);
  document.getElementById('phone')?.append(dialog);
  dialog.show();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue as AuthenticationResult);
    };
  });
}

export const browserAuthenticator: Authenticator = {
  async authenticateUser(promptMessage) {
    if (!useScreenLockStore.getState().hasPasscode) return 'noPasscode';
    // A system prompt makes the app inactive on a phone too.
    useLifecycleStore.setState({ state: 'inactive' });
    const result = await showPrompt(promptMessage);
    useLifecycleStore.setState({ state: 'active' });
    return result;
  },
};
