/**
 * iOS does not repeat a table's header after a page break, so the report is divided into pages here.
 * Heights are upper estimates in CSS pixels. Nothing is clipped: an underestimate only adds a sheet.
 */
import type { Paper } from '@/lib/core/domain/paper';

import type { Markup } from './markup';

export const LINE_HEIGHT = 16;
export const HEADING_HEIGHT = 40;
export const SUBHEADING_SPACING = 10;
/** The padding and rule of a table row. */
export const ROW_SPACING = 7;

/** WebKit prints a CSS pixel at 0.8 points and Chromium at 0.75, so WebKit's page is the smaller one. */
const POINTS_PER_PIXEL = 0.8;
export const DIGIT_WIDTH = 6.7;
/** Widths in 12 px Helvetica, relative to a digit. */
const CHARACTER_CLASSES = [
  { pattern: /[ ,.:·fijlrt]/g, extraWidth: -3.3 },
  { pattern: /[A-Zmw]/g, extraWidth: 2.5 },
  { pattern: /[\u1100-\u11ff\u2e80-\uffff]/g, extraWidth: 5.3 },
];
/** The part of a line that is filled before a word moves to the next one. */
const WRAPPED_LINE_FRACTION = 0.8;

export interface Row {
  markup: Markup;
  height: number;
}

/** Rows that can be divided between pages. Each page's part is rendered with its own header. */
export interface Block {
  rows: Row[];
  headerHeight: number;
  renderPart: (rows: Markup[]) => Markup;
}

export function getContentSize({ width, height, margin }: Paper): { width: number; height: number } {
  return { width: (width - 2 * margin) / POINTS_PER_PIXEL, height: (height - 2 * margin) / POINTS_PER_PIXEL };
}

/** Returns the height of body text that wraps at `width`. */
export function estimateTextHeight(text: string, width: number): number {
  const textWidth = CHARACTER_CLASSES.reduce(
    (total, { pattern, extraWidth }) => total + extraWidth * (text.match(pattern)?.length ?? 0),
    text.length * DIGIT_WIDTH,
  );
  const lineWidth = textWidth > width ? WRAPPED_LINE_FRACTION * width : width;
  return Math.ceil(textWidth / lineWidth) * LINE_HEIGHT;
}

/** Fills pages, or columns, of `maxHeight` in order and returns the parts on each. */
export function paginateBlocks(blocks: Block[], maxHeight: number): Markup[][] {
  const pages: Map<Block, Markup[]>[] = [];
  let page = new Map<Block, Markup[]>();
  let usedHeight = Infinity;

  for (const block of blocks) {
    for (const row of block.rows) {
      usedHeight += row.height + (page.has(block) ? 0 : block.headerHeight);
      if (usedHeight > maxHeight) {
        page = new Map();
        pages.push(page);
        usedHeight = row.height + block.headerHeight;
      }
      page.set(block, [...(page.get(block) ?? []), row.markup]);
    }
  }
  return pages.map((rowsByBlock) => [...rowsByBlock].map(([block, rows]) => block.renderPart(rows)));
}
