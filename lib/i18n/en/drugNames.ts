export const drugNames = {
  lookUp: 'Look up',
  hint: 'Sends only the name you typed.',
  matches: 'Matching names',
  keepTypedName: 'Keep what I typed',
  failure: {
    tooShort: 'Type at least {{minLength}} letters first.',
    unavailable: 'Lookup unavailable offline',
    noMatches: 'No matches. You can keep what you typed.',
  },
} as const;
