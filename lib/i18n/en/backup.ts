export const backup = {
  overview: {
    title: 'Backup and export',
    never: 'No backup yet',
    lastBackup: 'Last backup: {{date}}',
    risk: 'Your records are only on this phone. If you lose it without a backup, they are lost too.',
    backUp: 'Back up now',
  },
  title: 'Back up',
  passcode: {
    title: 'Write down this passcode',
    message: 'You need it to restore this backup. Dosewren doesn’t keep it, and nobody can reset it.',
    weakness: 'Someone who gets this file could work out a 6-digit passcode. Keep it private.',
    confirm: 'I’ve written it down',
    useOther: 'Use my own passphrase',
    retypeTitle: 'Type the passcode',
    mismatch: 'That’s not the passcode for this backup. Check what you wrote down.',
    goBack: 'Show the passcode again',
  },
  passphrase: {
    title: 'Choose a passphrase',
    message:
      'Use {{count}} characters or more. Four or five unrelated words work well. Write it down, with any capital letters: nobody can reset it.',
    useOther: 'Use a 6-digit passcode',
    retypeTitle: 'Type the passphrase again',
    mismatch: 'That doesn’t match the passphrase you chose.',
    goBack: 'Choose another passphrase',
  },
  retypeMessage: 'This checks that you’ll be able to open the backup.',
  create: 'Create backup',
  progress: 'Creating your backup',
  failed: { title: 'The backup could not be made', message: 'Your records are unchanged. Please try again.' },
  ready: {
    title: 'Now save your backup',
    message:
      'It holds all your records and photos, encrypted. Keep it somewhere other than this phone, and apart from its passcode.',
    share: 'Save or send the file',
  },
  unsaved: {
    title: 'Leave without saving the backup?',
    message: 'Dosewren doesn’t keep this file. It is only a backup once you save or send it.',
    confirmLabel: 'Leave',
    cancelLabel: 'Stay',
  },
  shared: {
    title: 'Is the file saved?',
    message: 'Dosewren can’t see where it went. Check that {{fileName}} has arrived.',
    confirm: 'Yes, it’s saved',
    share: 'Save or send it again',
  },
} as const;
