/** Lengths are in points, 72 to the inch. */
export interface Paper {
  width: number;
  height: number;
  margin: number;
}

const A4: Paper = { width: 595, height: 842, margin: 36 };
const LETTER: Paper = { width: 612, height: 792, margin: 36 };
const LETTER_REGIONS = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];

/** `regionCode` is an ISO 3166-1 alpha-2 code. */
export function getRegionalPaper(regionCode: string | null): Paper {
  return regionCode !== null && LETTER_REGIONS.includes(regionCode) ? LETTER : A4;
}

/** Returns the width, in CSS pixels, at which a screen lays out a document for `paper`. */
export function getViewportWidth(paper: Paper): number {
  return Math.round((paper.width * 96) / 72);
}
