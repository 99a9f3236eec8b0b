export const drugNames = {
  lookUp: 'Look up',
  hint: 'Sends only the name you typed.',
  matches: 'Matching names',
  keepTypedName: 'Keep what I typed',
  failure: {
    tooShort: 'Type at least {{minLength}} letters first.',
    unavailable: 'Lookup unavailable offline',
    noMatches: 'No matching names found.',
  },
} as const;
