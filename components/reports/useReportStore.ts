import { create } from 'zustand';

import type { ReportOptions } from '@/lib/core/usecases/reports/buildReport';

/** Passes the form's options to the preview. Route parameters would let a link put any name on a report. */
export const useReportStore = create<{ options: ReportOptions | null }>(() => ({ options: null }));
