export const medicines = {
  forms: {
    tablet: 'Tablet',
    capsule: 'Capsule',
    liquid: 'Liquid',
    injection: 'Injection',
    inhaler: 'Inhaler',
    drops: 'Drops',
    other: 'Other',
  },
  schedule: {
    interval_one: 'Every day',
    interval_other: 'Every {{count}} days',
    weekdays: 'Every {{weekdays}}',
    asNeeded: 'As needed',
  },
} as const;
