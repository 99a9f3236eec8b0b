import { getCountedDoseCount } from '@/lib/core/domain/adherence/adherence';
import type { AdherenceBar, AdherenceSeries, BarUnit } from '@/lib/core/domain/adherence/chartBars';
import type { DisplayFormatter } from '@/lib/core/domain/text/displayFormatter';
import type { DateRange, LocalDate } from '@/lib/core/domain/time/localDate';
import { translateText } from '@/lib/i18n';

import { formatAdherence } from './countsText';

export function formatAxisDate(date: LocalDate, unit: BarUnit, formatter: DisplayFormatter): string {
  return formatter.formatDate(date, unit === 'month' ? 'monthWithYear' : 'short');
}

function formatRange({ startDate, endDate }: DateRange, unit: BarUnit, formatter: DisplayFormatter): string {
  return translateText('progress.chart.range', {
    start: formatAxisDate(startDate, unit, formatter),
    end: formatAxisDate(endDate, unit, formatter),
  });
}

function formatBarDates(bar: AdherenceBar, unit: BarUnit, formatter: DisplayFormatter): string {
  if (unit === 'week') return formatRange(bar, unit, formatter);
  return formatter.formatDate(bar.startDate, unit === 'day' ? 'medium' : 'monthWithYear');
}

/** A day with open doses has no percentage, because 100% would suggest that it is complete. */
export function formatBarTitle(bar: AdherenceBar, unit: BarUnit, formatter: DisplayFormatter): string {
  const datesText = formatBarDates(bar, unit, formatter);
  return getCountedDoseCount(bar) === 0 || bar.openCount
    ? datesText
    : `${datesText} · ${formatAdherence(bar)}`;
}

/** Lists only the bars below 100%, so that a screen reader does not read out 30 equal values. */
export function formatSeriesSummary(
  { unit, range, bars }: AdherenceSeries,
  formatter: DisplayFormatter,
): string {
  const title = translateText(`progress.chart.title.${unit}`, { range: formatRange(range, unit, formatter) });
  const incompleteBarTexts = bars
    .filter((bar) => bar.takenCount < getCountedDoseCount(bar))
    .map((bar) => `${formatBarDates(bar, unit, formatter)}: ${formatAdherence(bar)}.`);
  const conclusion = translateText(
    incompleteBarTexts.length > 0 ? 'progress.chart.otherwiseAllTaken' : 'progress.chart.allTaken',
  );
  return [title, ...incompleteBarTexts, conclusion].join(' ');
}
