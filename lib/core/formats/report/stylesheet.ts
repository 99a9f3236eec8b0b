import type { Paper } from '@/lib/core/domain/paper';

import { type Markup, markup } from './markup';
import { HEADING_HEIGHT, LINE_HEIGHT, ROW_SPACING, SUBHEADING_SPACING } from './pagination';

/** Black and grey only, in fonts that every phone has. */
export function renderStylesheet({ width, height, margin }: Paper): Markup {
  return markup`<style>
    @page { size: ${width}pt ${height}pt; margin: ${margin}pt; }
    * { box-sizing: border-box; margin: 0; }
    html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { color: #000; font: 12px/${LINE_HEIGHT}px Helvetica, Arial, sans-serif; overflow-wrap: anywhere; }
    .page + .page { page-break-before: always; }
    .page-header { display: flex; justify-content: space-between; gap: 24px; padding-bottom: 8px; }
    .page-number, .time { white-space: nowrap; }
    .secondary, .page-header { color: #444; }
    h1 { font-size: 24px; line-height: ${2 * LINE_HEIGHT}px; }
    h2 { padding: ${HEADING_HEIGHT - 24}px 0 4px; font-size: 16px; line-height: 20px; }
    h3 { padding-top: ${SUBHEADING_SPACING}px; font-size: 13px; }
    .subject { font-size: 16px; line-height: 24px; }
    .notice { margin-top: 8px; padding-top: 6px; border-top: 2px solid #000; }
    .footnote { padding-top: 4px; }
    table { width: 100%; border-collapse: collapse; table-layout: fixed; }
    th, td { padding: ${(ROW_SPACING - 1) / 2}px 8px ${(ROW_SPACING - 1) / 2}px 0; text-align: left; vertical-align: top; }
    thead { border-bottom: 1px solid #000; }
    tbody { border-bottom: 1px solid #bbb; page-break-inside: avoid; }
    .number { padding-right: 0; text-align: right; }
    .spanning { padding-bottom: 0; }
    .detail { padding-top: 0; padding-left: 12px; }
    .outside-target { background: #e6e6e6; }
    .outside-target .number { font-weight: bold; }
    .marker { width: 18px; padding-right: 0; text-align: center; line-height: ${LINE_HEIGHT - 2}px; }
    .columns { display: flex; justify-content: space-between; }
    .column { width: 48%; }
    figure { page-break-inside: avoid; }
    svg { display: block; width: 100%; font-size: 11px; }
    @media screen {
      html { background: #ccc; }
      .page { min-height: ${height}pt; margin: 12px; padding: ${margin}pt; background: #fff; }
    }
  </style>`;
}
