export const progress = {
  percentage: '{{percentage}}%',
  noPercentage: '–',
  noDosesYet: 'No doses yet',
  noDoses: 'No doses',
  inPeriod: 'in the last {{count}} days',
  takenInPeriod: 'taken in {{count}} days',
  dosesTaken_one: '{{takenCount}} of {{count}} dose taken',
  dosesTaken_other: '{{takenCount}} of {{count}} doses taken',
  taken: '{{takenCount}} of {{doseCount}} taken',
  skipped: '{{skippedCount}}\u00A0skipped',
  missed: '{{missedCount}}\u00A0missed',
  open: '{{openCount}} not logged yet',
  change: {
    up: 'Up from {{percentage}}% in the {{count}} days before',
    down: 'Down from {{percentage}}% in the {{count}} days before',
    same: 'The same as in the {{count}} days before',
  },
  onTime: '{{percentage}}% of taken doses were within an hour of their time',
  pattern: {
    time: 'Most missed doses are at {{name}}: {{missedCount}}\u00A0of\u00A0{{totalCount}}',
    medicine: 'Most missed doses are {{name}}: {{missedCount}}\u00A0of\u00A0{{totalCount}}',
    weekday: 'Most missed doses are on a {{name}}: {{missedCount}}\u00A0of\u00A0{{totalCount}}',
  },
  streak: {
    caption: 'day streak',
    best: 'Your best is {{count}}',
    line: '{{count}}-day streak',
    milestone: {
      days7: 'Seven full days. Nicely done.',
      days30: 'Thirty full days. Nicely done.',
      days100: 'A hundred full days. That takes care.',
      days365: 'A year’s worth of full days. Well done.',
    },
  },
  chart: {
    title: {
      day: 'Share of doses taken each day, {{range}}.',
      week: 'Share of doses taken each week, {{range}}.',
      month: 'Share of doses taken each month, {{range}}.',
    },
    range: '{{start}} to {{end}}',
    allTaken: 'Nothing was skipped or missed.',
    otherwiseAllTaken: 'Nothing else was skipped or missed.',
    previous: { day: 'Previous day', week: 'Previous week', month: 'Earlier month' },
    next: { day: 'Next day', week: 'Next week', month: 'Later month' },
  },
  calendar: {
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    previousYear: 'Previous year',
    nextYear: 'Next year',
    chooseMonth: 'Choose a month',
    legend: { allTaken: 'All taken', someTaken: 'Some', noneTaken: 'None' },
  },
  byMedicine: 'By medicine',
  byTime: 'By time of day',
  byWeekday: 'By weekday',
  lastDays: 'Last {{count}} days',
  yearTrend: 'Last 12 months',
  day: {
    correctionHint: 'Tap a dose to correct it.',
    asNeeded: 'As needed',
    empty: {
      title: 'No doses on this day',
      message: 'A day without doses neither adds to a streak nor ends it.',
    },
  },
  empty: {
    noMedicines: {
      title: 'Your progress will show here',
      message: 'Add a medicine and log its doses to see your streak, your calendar and how each week went.',
    },
    onlyAsNeeded: {
      title: 'Nothing to count',
      message:
        'Progress follows medicines with set times. What you take as needed is listed under each medicine.',
    },
    noDosesYet: {
      title: 'Your chart starts with your first dose',
      message: 'Log it on Today. Each day on which you take every dose adds to your streak.',
    },
    noDosesInPeriod: {
      title: 'Nothing to count in this period',
      message: 'Days without doses, as when a medicine is paused, leave your streak as it is.',
    },
    action: 'Add a medicine',
  },
  method: {
    title: 'How this is counted',
    percentage: {
      title: 'The percentage',
      text: 'It is the doses you took, out of all that were taken, skipped or missed. Six taken and two missed is 75%. It shows 100% only when every dose was taken.',
    },
    period: {
      title: 'The period',
      text: '“7 days” is today and the six days before it. A dose that is still to come, due or snoozed is not counted yet.',
    },
    missed: {
      title: 'Missed doses',
      text: 'A dose is missed if it has not been logged 12 hours after its time. If you took it and forgot to log it, open that day in the calendar and correct it. Every figure changes at once.',
    },
    streak: {
      title: 'The streak',
      text: 'It is the number of days in a row on which you took every dose. Today is added once all its doses are taken. After a skipped or missed dose it starts again, and your best is kept. A day without doses changes nothing.',
    },
    excluded: {
      title: 'What is left out',
      text: 'As-needed doses are never counted, and neither is the time that a medicine was paused. An archived medicine keeps its history. A deleted one is no longer counted.',
    },
    pattern: {
      title: 'Patterns',
      text: 'Dosewren names a time, a medicine or a weekday only when most missed doses fall there, on four days or more, and clearly more often than elsewhere. It describes what you logged and is not advice.',
    },
  },
} as const;
