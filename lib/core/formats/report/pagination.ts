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
const AVERAGE_CHARACTER_WIDTH = 6.2;
const WIDE_CHARACTER_PATTERN = /[A-Z\u1100-\u11ff\u2e80-\uffff]/g;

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
  const characterCount = text.length + 0.8 * (text.match(WIDE_CHARACTER_PATTERN)?.length ?? 0);
  return Math.ceil((characterCount * AVERAGE_CHARACTER_WIDTH) / width) * LINE_HEIGHT;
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
