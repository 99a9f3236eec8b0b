export const doses = {
  state: { taken: 'Taken', skipped: 'Skipped', missed: 'Missed', unlogged: 'Not logged' },
  status: {
    taken: 'Taken at {{time}}',
    takenOnDate: 'Taken on {{date}} at {{time}}',
    takenAsNeeded: 'Taken as needed',
    snoozed: 'Snoozed until {{time}}',
    due: 'Not logged yet',
    upcoming: 'Not due yet',
    predatesMedicine: 'Before you added this medicine',
  },
  source: {
    widget: '{{status}} from the widget',
    alarm: '{{status}} from the reminder',
    loggedLater: '{{status}} · logged later',
  },
  correction: {
    state: 'What happened',
    date: 'Day taken',
    time: 'Time taken',
    timeZoneHint: 'These times are in {{city}} time.',
    remove: 'Remove this dose',
    removeTitle: 'Remove this dose?',
    removeMessage: 'It will no longer appear in your history.',
  },
} as const;
