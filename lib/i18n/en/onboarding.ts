export const onboarding = {
  progress: 'Step {{stepNumber}} of {{stepCount}}',
  welcome: {
    tagline: 'Your medicines, on time and private',
    action: 'Get started',
    restoreHint: 'New phone? You can restore your backup after these first steps.',
    reminders: { title: 'Gentle reminders', subtitle: 'Log each dose with one tap.' },
    vitals: { title: 'Vitals and reports', subtitle: 'See your trends and show your doctor.' },
    privacy: {
      title: 'Your data stays on this phone',
      subtitle: 'Encrypted, with no account and no tracking.',
    },
  },
  disclaimer: {
    title: 'Before you start',
    action: 'I understand and accept',
    advice: {
      title: 'Ask your doctor or pharmacist',
      subtitle: 'They can answer questions about your medicines and readings.',
    },
    reliability: {
      title: 'A phone can miss a reminder',
      subtitle: 'For example when it is off or its battery is empty.',
    },
    emergency: { title: 'In an emergency', subtitle: 'Call your local emergency number.' },
  },
  reminders: {
    title: 'Let Dosewren remind you',
    message: 'Your phone will ask for permission. If you skip this, you can allow it later.',
  },
  lock: {
    title: 'Keep it to yourself',
    message:
      'These help if other people use or see your phone. Both are optional, and you can change them in Settings.',
  },
} as const;
