export const legal = {
  terms: {
    title: 'Terms of use',
    summary:
      'These terms apply when you use Dosewren. “The publisher” is the seller named on the app’s store page.',
    sections: [
      {
        heading: 'No medical advice',
        body: '$t(common.disclaimer) The medicines, times and targets in it are the ones you enter. Ask your doctor or pharmacist before you change how you take a medicine.',
      },
      {
        heading: 'Reminders',
        body: 'Reminders depend on your phone. They can be late or silent when it is off, when a permission is missing, or when it restricts apps to save battery. Reminder check, under More, shows what your phone allows. Do not rely on Dosewren alone where a missed dose could harm you.',
      },
      {
        heading: 'Your subscription',
        body: 'Dosewren needs an active subscription. The price, billing period and any trial are shown before you buy. The store charges your store account and renews the subscription automatically unless you cancel there at least 24 hours before the next payment. Deleting the app does not cancel it. The store handles refunds under its own terms.',
      },
      {
        heading: 'Without internet',
        body: 'Dosewren stays open for 7 days after it last confirmed your subscription. After that it needs to connect once. Your reminders continue in the meantime.',
      },
      {
        heading: 'When a subscription ends',
        body: 'Your data stays on your phone, and you can still export it or back it up. Reminders continue for 14 days from when Dosewren learns that the subscription has ended, unless you stop them sooner.',
      },
      {
        heading: 'Your data',
        body: 'Your records belong to you. The publisher has no copy, and cannot recover them or a forgotten passcode. Keep a backup in case your phone is lost or the app is deleted.',
      },
      {
        heading: 'Licence and liability',
        body: 'You may use Dosewren for yourself and for people you care for, under the store’s standard licence terms. As far as the law allows, it is provided as it is, without a guarantee that it is free of faults. Nothing here limits your rights as a consumer.',
      },
      {
        heading: 'Changes and contact',
        body: 'These terms change only with an update of the app. To reach the publisher, use the support contact on the app’s store page.',
      },
    ],
  },
  privacy: {
    title: 'Privacy policy',
    summary:
      'Your health data stays on your phone. Dosewren has no account, no cloud sync, no ads and no tracking. Your records are never uploaded or sold.',
    sections: [
      {
        heading: 'What is stored',
        body: 'Your medicines, photos, doses, readings, notes and settings, and updates from people you follow. They are encrypted with a key that stays on this phone, and are left out of your phone’s cloud backup.',
      },
      {
        heading: 'Your subscription',
        body: 'Dosewren asks your phone’s app store for the plans and whether your subscription is active. No health data is part of that. The store handles payment, and any technical details it records about these requests, under its own privacy policy. Dosewren never sees your payment details.',
      },
      {
        heading: 'Looking up a medicine name',
        body: 'Where name lookup is available and you tap Look up, the text in the name field is sent to the lookup service. Like any website, that service also sees your internet address. Nothing is sent while you type.',
      },
      {
        heading: 'Files you send',
        body: 'Reports, exports, backups and shared updates are made on your phone and leave it only when you send them. Reports and exports are not encrypted. Backups and caregiver updates are, but someone who gets such a file could work out a 6-digit passcode, so keep it private. A file that you have sent cannot be taken back.',
      },
      {
        heading: 'What others can see',
        body: 'Notifications, alarms and widgets can show medicine names to anyone who sees your phone. Turn on “Hide medicine names” in Settings to prevent this.',
      },
      {
        heading: 'Permissions',
        body: 'Notifications and alarms are used for reminders, and the camera and photo library for medicine photos. For the app lock, your phone checks your face or fingerprint and tells Dosewren only whether it matched.',
      },
      {
        heading: 'Deleting your data',
        body: '“Delete all data” in Settings, or deleting the app, removes your records from this phone.',
      },
      {
        heading: 'Changes and contact',
        body: 'This policy changes only with an update of the app. For questions, use the support contact on the app’s store page.',
      },
    ],
  },
} as const;
