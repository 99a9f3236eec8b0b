import { getViewportWidth, type Paper } from '@/lib/core/domain/paper';
import type { TextContext } from '@/lib/core/domain/text/textContext';

import { markup } from './markup';
import { buildMedicineTable } from './medicineTable';
import { type Block, estimateTextHeight, getContentSize, LINE_HEIGHT, paginateBlocks } from './pagination';
import { renderReadingPages } from './readingTables';
import type { ReportContent } from './report';
import { renderStylesheet } from './stylesheet';
import { buildVitalCharts } from './vitalCharts';

/** The size of `.subject` text relative to body text. */
const SUBJECT_SCALE = 1.5;
const PAGE_NUMBER_WIDTH = 110;

function buildTitleBlock(name: string, period: string, width: number, { translateText }: TextContext): Block {
  const selfReported = translateText('report.selfReported');
  const disclaimer = translateText('common.disclaimer');
  const subjectHeight = SUBJECT_SCALE * (estimateTextHeight(name, width / SUBJECT_SCALE) + LINE_HEIGHT);
  const title = {
    height: 3 * LINE_HEIGHT + subjectHeight + estimateTextHeight(selfReported + disclaimer, width),
    markup: markup`<h1>${translateText('report.documentTitle')}</h1>
      ${name && markup`<p class="subject"><b>${name}</b></p>`}<p class="subject">${period}</p>
      <p class="notice"><b>${selfReported}</b> ${disclaimer}</p>`,
  };
  return { rows: [title], headerHeight: 0, renderPart: (rows) => markup`${rows}` };
}

/** Returns a complete document whose content security policy forbids scripts and every external resource. */
export function renderReportHtml(
  content: ReportContent,
  name: string,
  paper: Paper,
  context: TextContext,
): string {
  const { formatter, translateText } = context;
  const period = translateText('report.period', {
    startDate: formatter.formatDate(content.dateRange.startDate, 'withYear'),
    endDate: formatter.formatDate(content.dateRange.endDate, 'withYear'),
    dayCount: content.periodDays,
  });
  const runningTitle = [name, period, translateText('report.selfReportedShort')].filter(Boolean).join(' · ');

  const { width, height: pageHeight } = getContentSize(paper);
  const height = pageHeight - estimateTextHeight(runningTitle, width - PAGE_NUMBER_WIDTH) - LINE_HEIGHT;
  const summaryBlocks = [
    buildTitleBlock(name, period, width, context),
    buildMedicineTable(content, width, context),
    buildVitalCharts(content, width, context),
  ];
  const pageContents = [
    ...paginateBlocks(summaryBlocks, height),
    ...renderReadingPages(content.vitals, width, height, context),
  ];
  const pages = pageContents.map((pageContent, pageIndex) => {
    const pageNumber = translateText('report.pageNumber', {
      pageNumber: pageIndex + 1,
      pageCount: pageContents.length,
    });
    return markup`<div class="page">
      <p class="page-header"><span>${pageIndex === 0 ? translateText('common.appName') : runningTitle}</span><span class="page-number">${pageNumber}</span></p>
      ${pageContent}
    </div>`;
  });

  return markup`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
        <meta name="viewport" content="width=${getViewportWidth(paper)}">
        <title>${translateText('report.documentTitle')}</title>
        ${renderStylesheet(paper)}
      </head>
      <body><main>${pages}</main></body>
    </html>`.html;
}
