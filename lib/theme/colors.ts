const lightColors = {
  background: '#F6F4EC',
  surface: '#EBE9DD',
  divider: '#D8D7CB',
  /** The boundary of an input or switch, which needs a contrast ratio of 3. */
  outline: '#748080',
  textPrimary: '#182A2C',
  textSecondary: '#4D5C5D',
  action: '#1F4FB8',
  onAction: '#FFFFFF',
  actionContainer: '#E0E6F3',
  success: '#23694A',
  warning: '#8A4B08',
  warningContainer: '#F5E4C6',
  /** For deletion and field errors, never for a dose or a reading. */
  destructive: '#A32A1E',
  scrim: '#121B1F99',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  background: '#121B1F',
  surface: '#1D292E',
  divider: '#324045',
  outline: '#7C8B8E',
  textPrimary: '#F1EFE6',
  textSecondary: '#AEBBBD',
  action: '#9DB9FF',
  onAction: '#0E1D42',
  actionContainer: '#1E2C47',
  success: '#84D1A8',
  warning: '#F0BE78',
  warningContainer: '#3A2E1A',
  destructive: '#FFA99F',
  scrim: '#000000B3',
};

export const COLOR_SCHEMES = { light: lightColors, dark: darkColors };
