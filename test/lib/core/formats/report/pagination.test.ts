import fc from 'fast-check';

import { markup } from '@/lib/core/formats/report/markup';
import { paginateBlocks } from '@/lib/core/formats/report/pagination';

test('paginateBlocks keeps every row in order, under its header and within the page height', () => {
  const [headerHeight, pageHeight] = [3, 20];
  fc.assert(
    fc.property(
      fc.array(fc.array(fc.integer({ min: 1, max: pageHeight - headerHeight }))),
      (blockRowHeights) => {
        // One character stands for one unit of height.
        const blocks = blockRowHeights.map((rowHeights) => ({
          headerHeight,
          rows: rowHeights.map((height, rowIndex) => ({
            height,
            markup: markup`${String(rowIndex % 10).repeat(height)}`,
          })),
          renderPart: (rows) => markup`###${rows}`,
        }));
        const pages = paginateBlocks(blocks, pageHeight).map((parts) => markup`${parts}`.html);
        for (const page of pages) {
          expect(page).toMatch(/^(###\d+)+$/);
          expect(page.length).toBeLessThanOrEqual(pageHeight);
        }
        expect(pages.join('').replaceAll('#', '')).toBe(
          markup`${blocks.flatMap(({ rows }) => rows.map((row) => row.markup))}`.html,
        );
      },
    ),
  );
});
