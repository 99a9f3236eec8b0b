import type { DisplayFormatter } from '@/lib/core/domain/text/displayFormatter';
import { toInstantRange } from '@/lib/core/domain/time/instantRange';
import { addDays } from '@/lib/core/domain/time/localDate';
import type { PeriodDays } from '@/lib/core/domain/time/period';
import { getStartOfDay } from '@/lib/core/domain/time/wallTime';
import { type ChartModel, type ChartSeries, createDiamondPath } from '@/lib/core/domain/vitals/chartModel';

import { type Markup, markup } from './markup';
import { DIGIT_WIDTH } from './pagination';
import type { ReportContent } from './report';

export const CHART_HEIGHT = 156;
const CHART_WIDTH = 720;
const PLOT = { top: 12, bottom: CHART_HEIGHT - 26, right: CHART_WIDTH - 10 };
const MIN_LABEL_LENGTH = 4;
const LABEL_GAP = 10;
const MIN_BAND_HEIGHT = 1;
const DATE_TICK_INTERVAL_DAYS: Record<PeriodDays, number> = { 7: 1, 30: 5, 90: 15 };

function roundCoordinate(coordinate: number): number {
  return Math.round(coordinate * 10) / 10;
}

function scaleY(y: number): number {
  return roundCoordinate(PLOT.bottom - y * (PLOT.bottom - PLOT.top));
}

function renderSeries(
  { points }: ChartSeries,
  markerScale: number,
  scaleX: (instant: number) => number,
): Markup {
  const positions = points.map((point) => ({ ...point, x: scaleX(point.takenAt), y: scaleY(point.y) }));
  const outsidePositions = positions.filter(({ isOutsideTarget }) => isOutsideTarget);
  const insidePositions = positions.filter(({ isOutsideTarget }) => !isOutsideTarget);
  const radius = roundCoordinate(2.8 * markerScale);
  const diamondRadius = roundCoordinate(5.5 * markerScale);
  return markup`<polyline points="${positions.map(({ x, y }) => `${x},${y}`).join(' ')}" fill="none" stroke="#555" stroke-width="${markerScale}" stroke-linejoin="round"/>
    <g fill="#fff" stroke="#000">${insidePositions.map(({ x, y }) => markup`<circle cx="${x}" cy="${y}" r="${radius}"/>`)}</g>
    <path d="${outsidePositions.map(({ x, y }) => createDiamondPath(x, y, diamondRadius)).join('')}"/>`;
}

export function renderChartSvg(
  { ticks, series, markerScale }: ChartModel,
  summary: string,
  { dateRange, periodDays, timeZone }: ReportContent,
  formatter: DisplayFormatter,
): Markup {
  const labelWidth = Math.ceil(
    DIGIT_WIDTH * Math.max(MIN_LABEL_LENGTH, ...ticks.map(({ label }) => label.length)),
  );
  const left = labelWidth + LABEL_GAP;
  const plotWidth = PLOT.right - left;
  const { startAt, endAt } = toInstantRange(dateRange, timeZone);
  const scaleX = (instant: number): number =>
    roundCoordinate(left + ((instant - startAt) / (endAt - startAt)) * plotWidth);

  const bands = series.map(({ band }) => {
    if (!band) return null;
    const height = Math.max(MIN_BAND_HEIGHT, roundCoordinate(scaleY(band.minY) - scaleY(band.maxY)));
    const boundLines = band.boundYs.map((y) => `M${left} ${scaleY(y)}h${plotWidth}`).join('');
    return markup`<rect x="${left}" y="${scaleY(band.maxY)}" width="${plotWidth}" height="${height}" fill="#e6e6e6"/>
      <path d="${boundLines}" stroke="#666" stroke-width="0.7" stroke-dasharray="4 3"/>`;
  });
  const valueTicks = ticks.map(
    ({ y, label }) => markup`<path d="M${left} ${scaleY(y)}h${plotWidth}" stroke="#bbb" stroke-width="0.5"/>
      <text x="${labelWidth}" y="${scaleY(y)}" dy="4" text-anchor="end">${label}</text>`,
  );
  const intervalDays = DATE_TICK_INTERVAL_DAYS[periodDays];
  const dateTicks = Array.from({ length: periodDays / intervalDays }, (_, tickIndex) => {
    const date = addDays(dateRange.startDate, tickIndex * intervalDays);
    const x = scaleX(getStartOfDay(date, timeZone));
    return markup`<path d="M${x} ${PLOT.bottom}v16" stroke="#888" stroke-width="0.5"/>
      <text x="${x}" y="${PLOT.bottom}" dx="4" dy="16">${formatter.formatDate(date, 'short')}</text>`;
  });

  return markup`<svg role="img" aria-label="${summary}" viewBox="0 0 ${CHART_WIDTH} ${CHART_HEIGHT}">
    ${bands}${valueTicks}${dateTicks}${series.map((valueSeries) => renderSeries(valueSeries, markerScale, scaleX))}
  </svg>`;
}
