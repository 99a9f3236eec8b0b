/** The logo is a wren whose body is a capsule. Paths are on a square grid of this size. */
export const LOGO_GRID_SIZE = 100;

/** The front half of the capsule. The eye is a hole, so the fill rule must be even-odd. */
const HEAD_PATH =
  'M42.4,33.2 L53.3,26.3 A18,18 0 0 1 72.4,56.8 L61.5,63.7 Z M64.9,36.2 a2.8,2.8 0 1 0 5.6,0 a2.8,2.8 0 1 0 -5.6,0 Z';
const BODY_PATH = 'M40.5,34.3 L29.6,41.2 A18,18 0 0 0 48.7,71.7 L59.6,64.8 Z';
const TAIL_PATH =
  'M19.3,53.6 L7.4,24.6 Q6.5,22 8.9,20.9 L17.4,17.2 Q20,16.1 20.8,18.8 L26.5,40.9 A20,20 0 0 0 19.3,53.6 Z';
const BEAK_PATH = 'M81.7,34.8 L94.6,37.1 L82.9,43.0 A20,20 0 0 0 81.7,34.8 Z';
const LEGS_PATH =
  'M41,76.5 h2.6 v7 h3.6 a1.3,1.3 0 0 1 0,2.6 h-6.2 Z M51,72.8 l2.6,-1.6 v12.3 h3.6 a1.3,1.3 0 0 1 0,2.6 h-6.2 Z';

export interface LogoColors {
  head: string;
  body: string;
  beak: string;
}

export function listLogoShapes({ head, body, beak }: LogoColors): { path: string; color: string }[] {
  return [
    { path: HEAD_PATH, color: head },
    { path: BODY_PATH + TAIL_PATH, color: body },
    { path: BEAK_PATH + LEGS_PATH, color: beak },
  ];
}
