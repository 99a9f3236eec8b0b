export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const GUTTER = 18;
export const BORDER_RADIUS = 12;
export const MIN_ROW_HEIGHT = 64;
export const MIN_TOUCH_SIZE = 48;
export const INPUT_HEIGHT = 52;

export const ANIMATION_DURATION_MS = 240;
