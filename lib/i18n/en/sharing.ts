export const sharing = {
  title: 'Sharing',
  summary: 'Send updates or follow someone',
  profiles: {
    title: 'People you share with',
    message:
      'Choose what a partner, relative or carer may see. Nothing leaves this phone until you send an update.',
    add: 'Share with someone',
  },
  people: {
    title: 'People you follow',
    message: 'Open the file that someone sent you from Dosewren. Do the same for each new update.',
  },
  itemStatus: { paused: 'Paused', archived: 'Archived', disabled: 'Turned off in Vitals' },
  form: {
    editTitle: 'Edit sharing',
    followerLabel: {
      label: 'Who is this for?',
      hint: 'Only you see this.',
      required: 'Enter who this is for.',
    },
    patientName: {
      label: 'Your name',
      hint: 'As they will see it, such as “Mum”.',
      required: 'Enter the name that they will see.',
    },
    noMedicines: 'You haven’t added any medicines.',
    noVitals: 'You have no vitals turned on.',
    privacy:
      'Notes, instructions and photos are never shared. Medicines and vitals that you add later start turned off.',
  },
  profile: {
    noUpdate: 'No update sent yet',
    lastUpdate: 'Last update made {{time}}',
    contents: 'What they see',
    summary: 'The last {{count}} days, under the name “{{name}}”.',
    emptyTitle: 'Nothing is chosen to share',
    emptyMessage: 'Turn on at least one medicine or vital before you send an update.',
    choose: 'Choose what to share',
    send: 'Send update',
    sendFailed: 'Could not send this update',
    sendFailedMessage: 'Please try again.',
    tooLarge:
      'An update holds up to 20,000 doses and readings, or 20 MB. Choose a shorter period or share less.',
    delete: 'Stop sharing',
    deleteTitle: 'Stop sharing with {{name}}?',
    deleteMessage:
      'This deletes your choices and the passcode. They keep the updates that you have already sent.',
  },
  passcode: {
    title: 'Passcode for {{name}}',
    message:
      'Give it to them in person, never with the file. It opens every update that you send them, and it is shown only this once.',
    renew: 'Renew passcode',
    renewTitle: 'Renew the passcode?',
    renewMessage:
      'Your next updates will need the new passcode. Those that you have already sent still open with the old one.',
    renewConfirm: 'Renew',
  },
  follow: {
    title: 'Follow someone',
    pickTitle: 'Choose the file they sent',
    pickMessage: 'Save it from their message to this phone first. Its name starts with “Dosewren-update”.',
    unlockTitle: 'Enter their passcode',
    unlockMessage:
      'It has 6 digits. Ask the person who sent you this file, and keep it: you need it for each update.',
    open: 'Open update',
    failed: 'Could not open package',
    failedMessage: 'Nothing has changed. Please try again.',
    errors: {
      unknownFormat:
        'This is not a Dosewren update. Look for a file whose name starts with “Dosewren-update”.',
      wrongKind:
        'This is a backup, not an update. Ask them to use “Send update” in Sharing. Your own backup opens in Settings, under Backup and export.',
      newerVersion: 'This update was made by a newer version. Update Dosewren, then try again.',
      tooLarge: 'This file is too large. An update holds up to 20 MB, and up to 20,000 doses and readings.',
      wrongPasscode: 'Could not open package. Check the passcode and try again.',
      damaged: 'This update is damaged or incomplete. Nothing has changed. Ask them to send a new update.',
    },
  },
  conflict: {
    olderTitle: 'Replace with an older update?',
    sameLabelTitle: 'You already follow someone called {{name}}',
    sameLabelMessage: 'This update may be from a different person. Replace only if it is the same one.',
    older: 'This file is older than what you have now.',
    packageDate: '{{name}}\n{{date}}',
    thisFile: 'This file',
    replace: 'Replace',
    replaceNamed: 'Replace {{name}}',
    keepBoth: 'Keep both',
    keepAll: 'Keep all',
    keepNewer: 'Keep the newer one',
  },
  person: {
    asOf: 'As of {{time}}',
    inPhoneTimeZone: '{{dateText}} your time',
    snapshot: 'Anything logged since then comes with their next update.',
    openUpdate: 'Open a new update',
    otherTimeZone: 'They are in another time zone. Doses and readings show their local time.',
    dateRange: '{{startDate}} to {{endDate}}',
    emptyTitle: 'Nothing in this update',
    emptyMessage:
      'What they share has no doses or readings in these {{count}} days. Ask them for a new update.',
    doseTitle: '{{time}} · {{medicine}}',
    remove: 'Remove',
    removeLabel: 'Stop following',
    removeTitle: 'Stop following {{name}}?',
    removeMessage: 'This removes their doses and readings from this phone. Nothing changes on theirs.',
  },
} as const;
