export const settings = {
  title: 'Settings',
  summary: 'Reminders, privacy, units and backup',
  reminders: {
    title: 'Reminders',
    defaultSnooze: 'Default snooze',
    defaultSnoozeHint: 'For medicines you add from now on.',
    repeats: 'Repeat reminders',
    repeatsHint: 'After 15 and 30 minutes, until you answer',
  },
  privacy: {
    title: 'Privacy',
    hideNames: 'Hide medicine names',
    hideNamesHint: 'In notifications, alarms and widgets',
  },
} as const;
