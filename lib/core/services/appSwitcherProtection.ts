/** Hides the app's content in the system's app switcher, which can take its picture before JavaScript runs. */
export interface AppSwitcherProtection {
  setEnabled: (isEnabled: boolean) => Promise<void>;
}
