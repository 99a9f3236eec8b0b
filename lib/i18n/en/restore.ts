export const restore = {
  title: 'Restore a backup',
  pick: {
    title: 'Choose your backup file',
    message:
      'Its name starts with “Dosewren-backup”. You’ll see what it holds before anything on this phone changes.',
    action: 'Choose file',
  },
  unlock: {
    passcode: { title: 'Enter the backup’s passcode', useOther: 'I used my own passphrase' },
    passphrase: { title: 'Enter the backup’s passphrase', useOther: 'I used a 6-digit passcode' },
    message: 'You wrote it down when you made this backup.',
    action: 'Open backup',
    progress: 'Opening the backup',
  },
  pickAnother: 'Choose another file',
  preview: {
    title: 'Backup from {{date}} at {{time}}',
    contents: 'It holds {{medicines}}, {{doses}}, {{readings}} and {{photos}}.',
    lostTitle: 'Some records will be lost',
    lostMessage: 'These are on this phone, but are missing or different in the backup:',
    unreadableTitle: 'The data on this phone will be replaced',
    unreadableMessage: 'It can’t be read now, so anything you added after this backup will be lost.',
    nothingLost: 'No medicine, dose or reading on this phone will be lost',
    replaces: 'Restoring replaces the records, photos and settings on this phone.',
    action: 'Replace and restore',
    progress: 'Restoring your backup',
  },
  counts: {
    medicine_one: '{{count}} medicine',
    medicine_other: '{{count}} medicines',
    schedule_one: '{{count}} schedule',
    schedule_other: '{{count}} schedules',
    dose_one: '{{count}} logged dose',
    dose_other: '{{count}} logged doses',
    reading_one: '{{count}} reading',
    reading_other: '{{count}} readings',
    photo_one: '{{count}} photo',
    photo_other: '{{count}} photos',
  },
  done: {
    title: 'Backup restored',
    message:
      'Doses that came and went since this backup are left out, and don’t count as missed. A dose that shows as due now may already have been taken.',
  },
  failed: { title: 'Could not restore this file', message: 'Nothing has changed. Please try again.' },
  errors: {
    unknownFormat: 'This is not a Dosewren backup. Look for a file whose name starts with “Dosewren-backup”.',
    wrongKind: 'This is a share package, not a backup. Open it in Sharing, with “Follow someone”.',
    newerVersion: 'This backup was made by a newer version. Update Dosewren, then try again.',
    tooLarge: 'This file is over 200 MB, too large to be a Dosewren backup.',
    wrongPasscode:
      'That didn’t open the backup. Check it and try again. If it is right, the file is damaged.',
    damaged: 'This backup is damaged or incomplete. Nothing has changed. Try another copy of it.',
  },
} as const;
