export const common = {
  add: 'Add',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  continue: 'Continue',
  delete: 'Delete',
  done: 'Done',
  edit: 'Edit',
  loading: 'Loading',
  ok: 'OK',
  save: 'Save',
  tryAgain: 'Try again',
  period: 'Period',
  dayCount_one: '{{count}} day',
  dayCount_other: '{{count}} days',
  minuteCount_one: '{{count}} minute',
  minuteCount_other: '{{count}} minutes',
  relativeDate: {
    standalone: { today: 'Today', yesterday: 'Yesterday', tomorrow: 'Tomorrow' },
    inline: { today: 'today', yesterday: 'yesterday', tomorrow: 'tomorrow' },
  },
  disclaimer:
    'Dosewren is a logging and reminder tool. It gives no medical advice, diagnosis or treatment, connects to no medical device, and is not for emergencies.',
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  saveFailed: {
    title: 'That was not saved',
    message: 'Nothing has changed. Please try again.',
  },
  renderError: {
    title: 'This screen could not be shown',
    message: 'Everything you have saved is still on this phone.',
  },
  notFound: {
    title: 'This is no longer here',
    message: 'It may have been deleted, or the link is out of date.',
    action: 'Go to Today',
  },
} as const;
