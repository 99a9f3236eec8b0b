/** The colors of the medicine drawings. They depict objects, so they are the same in light and dark. */
export const DRAWING_COLORS = {
  outline: '#8C9796',
  white: '#FFFFFF',
  coral: '#C4573F',
  amber: '#C98A3B',
  blue: '#6F9BD8',
  sage: '#7FAE95',
} as const;
