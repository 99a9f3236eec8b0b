export const storage = {
  diskFull:
    'Your phone’s storage is full. Free up some space, then try again. Everything you saved before is safe.',
} as const;
