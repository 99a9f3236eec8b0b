export const lock = {
  title: 'Dosewren is locked',
  message: 'Use your face, fingerprint or phone passcode to open it.',
  unlock: 'Unlock',
  prompt: 'Confirm it’s you',
  switch: {
    title: 'App lock',
    subtitle: 'Asks for your face, fingerprint or phone passcode when you open Dosewren',
  },
  noPasscode: {
    title: 'Your phone has no passcode',
    message:
      'The app lock uses your phone’s own screen lock. Set one in your phone’s settings, then try again.',
  },
} as const;
