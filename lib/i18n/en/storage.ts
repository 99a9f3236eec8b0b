export const storage = {
  sectionTitle: 'Your data',
  diskFull:
    'Your phone’s storage is full. Free up some space, then try again. Everything you saved before is safe.',
  corruptFile:
    'Part of Dosewren’s data on this phone is damaged. You can restore a backup in Settings, under Backup and export.',
  deleteAll: {
    action: 'Delete all data',
    title: 'Delete all data?',
    message:
      'This deletes every medicine, dose, reading and photo on this phone, your sharing choices and the people you follow, and stops all reminders. It doesn’t cancel your subscription or delete files that you saved elsewhere.',
    finalTitle: 'This cannot be undone',
    finalMessage: 'Only a backup could bring your records back.',
    keep: 'Keep my data',
    confirm: 'Delete everything',
    failed: {
      title: 'Not everything was deleted',
      message: 'Please try again. Removing the app also deletes its data.',
    },
  },
  recovery: {
    title: 'Dosewren can’t open your records',
    causes: {
      missingKey:
        'The key that protects them is missing from this phone. Restart your phone and try again, or restore a backup.',
      corruptFile: 'The file that holds them is damaged. Try again, or restore a backup.',
      migrationFailed:
        'They could not be prepared for this version of the app. Try again, or check for an update to Dosewren.',
      newerSchema: 'They were saved by a newer version of the app. Update Dosewren to open them.',
      cipherInactive:
        'Encryption isn’t working in this version of the app, and Dosewren never stores records without it. Update Dosewren.',
      diskFull: 'Your phone’s storage is full. Free up some space, then try again.',
      unknown: 'Your phone’s storage didn’t respond. Restart your phone, then try again.',
    },
    unchanged: 'Nothing has been changed or deleted.',
    reminders: {
      title: 'Reminders may stop',
      message: 'Keep track of your doses another way until this is fixed.',
    },
    startFresh: 'Start fresh',
  },
} as const;
