export const subscription = {
  heading: {
    subscribe: {
      title: 'Subscribe to Dosewren',
      message: 'Your subscription pays for the app, so it needs no ads and never sells your data.',
    },
    lapsed: {
      title: 'Subscription ended',
      message: 'Everything you have saved is still on this phone. Renew to carry on.',
    },
    offlineExpired: {
      title: 'Connect to carry on',
      message:
        'Dosewren has not been able to confirm your subscription for over {{dayCount}} days. Connect to the internet once and it opens again. Everything you have saved is still on this phone.',
    },
  },
  features: {
    reminders: 'Reminders for all your medicines',
    trends: 'Your progress and vitals in clear charts',
    sharing: 'Reports for your doctor and updates for family',
  },
  plans: 'Plans',
  subscribe: 'Subscribe',
  startTrial: 'Start free trial',
  restore: 'Restore purchases',
  updatePayment: 'Update payment in the store',
  exportData: 'Export your data',
  recurringPrice: {
    day_one: '{{price}} a day',
    day_other: '{{price}} every {{count}} days',
    week_one: '{{price}} a week',
    week_other: '{{price}} every {{count}} weeks',
    month_one: '{{price}} a month',
    month_other: '{{price}} every {{count}} months',
    year_one: '{{price}} a year',
    year_other: '{{price}} every {{count}} years',
  },
  duration: {
    day: '$t(common.dayCount)',
    week_one: '{{count}} week',
    week_other: '{{count}} weeks',
    month_one: '{{count}} month',
    month_other: '{{count}} months',
    year_one: '{{count}} year',
    year_other: '{{count}} years',
  },
  terms: {
    freePhase: '{{duration}} free',
    paidPhase: '{{price}} for {{duration}}',
    phaseSeparator: ', then ',
    renewal:
      '{{terms}}. Renews automatically unless you cancel in the store at least 24 hours before a payment.',
  },
  outcome: {
    pending: {
      title: 'Your purchase is waiting',
      message: 'The store is waiting for approval or payment. Dosewren opens by itself once that is done.',
    },
    cancelled: { title: 'Cancelled', message: 'You have not been charged.' },
    refused: {
      title: 'The store declined the request',
      message:
        'Check that you are signed in to the store, that purchases are allowed and that your payment method is up to date.',
    },
    unreachable: {
      title: 'The store could not be reached',
      message: 'Check your internet connection and your phone’s date, then try again.',
    },
    inactive: {
      title: 'No subscription found',
      message: 'Check that this phone is signed in to the store account that you subscribed with.',
    },
    noOffers: {
      title: 'No plans are available',
      message: 'The store has no plans to show right now. Please try again later.',
    },
  },
  reminders: {
    unaffected: 'Your reminders continue',
    continuing: 'Reminders continue until {{endTime}}',
    loggingHint: 'Doses that you log from a reminder are saved.',
    ended: 'Reminders ended on {{endTime}}',
    stopped: 'Reminders are stopped',
    resumeHint: 'They start again as soon as you renew.',
    stop: 'Stop reminders',
    stopPrompt: {
      title: 'Stop all reminders now?',
      message: 'Dosewren will not remind you of any medicine until you renew.',
      cancel: 'Keep reminders',
    },
  },
  lastNotice: {
    title: 'Your medicine reminders have stopped',
    body: 'They ended on {{endTime}} because your subscription has ended. Open Dosewren to renew.',
    limitBody:
      'A dose is due now, and this is your last reminder until you open the app. Unless you renew your subscription, reminders end on {{endTime}}.',
  },
  offlineWarning: {
    title: 'Connect to the internet soon',
    message:
      'Dosewren needs to confirm your subscription by {{endTime}} to stay open. Your reminders continue either way.',
  },
} as const;
