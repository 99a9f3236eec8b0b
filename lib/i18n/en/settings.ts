export const settings = {
  title: 'Settings',
  summary: 'Reminders, privacy, units and backup',
  reminders: {
    title: 'Reminders',
    defaultSnooze: 'Default snooze',
    defaultSnoozeHint: 'For medicines you add from now on.',
    repeats: 'Repeat reminders',
    repeatsHint: 'After 15 and 30 minutes, until you answer',
    tones: {
      title: 'Alarm tones',
      subtitle: 'Listen to the four tones',
      hint: 'You choose a tone when you add or edit a medicine.',
    },
  },
  privacy: {
    title: 'Privacy',
    hideNames: 'Hide medicine names',
    hideNamesHint: 'In notifications, alarms and widgets',
  },
  subscription: {
    title: 'Subscription',
    manage: 'Manage subscription',
    manageHint: 'Change or cancel it in your store account',
    openFailed: {
      title: 'The store could not be opened',
      message: 'Open your phone’s app store, tap your account, then Subscriptions.',
    },
  },
  about: {
    title: 'About',
    disclaimer: 'Medical disclaimer',
    version: 'Version',
  },
} as const;
