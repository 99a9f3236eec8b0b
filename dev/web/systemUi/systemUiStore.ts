import { createProfileStore } from '@/dev/web/profile';

export const useSystemUiStore = createProfileStore('systemUi', {
  /** While false, reminders are still delivered but neither drawn nor played. */
  isVisible: true,
  isSilenced: false,
});
