export const navigation = {
  today: 'Today',
  medicines: 'Medicines',
  progress: 'Progress',
  vitals: 'Vitals',
  more: 'More',
} as const;
