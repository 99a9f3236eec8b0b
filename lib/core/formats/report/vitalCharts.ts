import type { TextContext } from '@/lib/core/domain/text/textContext';
import { buildChartModel } from '@/lib/core/domain/vitals/chartModel';
import { formatRanges, summarizeReadings } from '@/lib/core/domain/vitals/formatVital';

import { CHART_HEIGHT, renderChartSvg } from './chartSvg';
import { markup } from './markup';
import { type Block, estimateTextHeight, HEADING_HEIGHT, type Row, SUBHEADING_SPACING } from './pagination';
import type { ReportContent, ReportVital } from './report';

function renderFigure(
  { vital, readings }: ReportVital,
  content: ReportContent,
  width: number,
  context: TextContext,
): Row {
  const { formatter, translateText } = context;
  const hasReadings = readings.length > 0;
  const range = formatRanges(vital.targets, vital.unit, formatter, translateText);
  const caption = [
    range ? translateText('report.vitals.target', { range }) : translateText('report.vitals.noTarget'),
    hasReadings
      ? summarizeReadings(vital, readings, formatter, translateText)
      : translateText('report.vitals.noReadings'),
  ].join(' ');

  return {
    height:
      SUBHEADING_SPACING +
      estimateTextHeight(vital.name, width) +
      estimateTextHeight(caption, width) +
      (hasReadings ? CHART_HEIGHT : 0),
    markup: markup`<figure>
      <figcaption><h3>${vital.name}</h3><p>${caption}</p></figcaption>
      ${hasReadings && renderChartSvg(buildChartModel(vital, readings, formatter), caption, content, formatter)}
    </figure>`,
  };
}

export function buildVitalCharts(content: ReportContent, width: number, context: TextContext): Block {
  const { translateText } = context;
  const legend = translateText('report.vitals.legend');
  return {
    rows: content.vitals.map((entry) => renderFigure(entry, content, width, context)),
    headerHeight: HEADING_HEIGHT + estimateTextHeight(legend, width),
    renderPart: (rows) =>
      markup`<h2>${translateText('navigation.vitals')}</h2><p class="secondary">${legend}</p>${rows}`,
  };
}
