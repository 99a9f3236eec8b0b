export const widgets = {
  progress: '{{takenCount}} of {{scheduledCount}} taken',
  more: '+{{hiddenCount}} more',
  nextDose: 'Next dose',
  nextDoseAt: 'Next: {{time}}',
  timeAndDay: '{{time}} {{day}}',
  takeAll: 'Take all',
  noNextDose: 'No doses coming up',
  unconfirmedAfterRestore: 'May be logged already',
  medicineCount_one: '{{count}} medicine',
  medicineCount_other: '{{count}} medicines',
  message: {
    empty: { title: 'No medicines yet', detail: 'Tap to add your first medicine.' },
    ended: { title: 'No current medicines', detail: 'Tap to add one.' },
    paused: { title: 'Medicines paused', detail: 'Open Dosewren to resume one.' },
    unsubscribed: { title: 'Subscription needed', detail: 'Open Dosewren to subscribe.' },
    outdated: { title: 'Open Dosewren', detail: 'Tap to bring your doses up to date.' },
  },
} as const;
