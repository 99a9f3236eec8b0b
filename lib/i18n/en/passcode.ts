export const passcode = {
  label: { passcode: 'Passcode', passphrase: 'Passphrase' },
  spokenDigits: 'Passcode: {{digits}}',
  show: 'Show the passphrase',
  hide: 'Hide the passphrase',
  invalidPasscode: 'The passcode has {{count}} digits.',
  shortPassphrase: 'A passphrase has at least {{count}} characters.',
} as const;
