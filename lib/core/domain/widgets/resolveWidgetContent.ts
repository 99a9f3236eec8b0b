/** Android and the preview run this file. modules/dose-alarms/ios/Core/WidgetContent.swift is its port. */
import type { QueuedDoseAction } from '@/lib/core/domain/doses/doseAction';
import { splitIntoChunks } from '@/lib/core/domain/splitIntoChunks';
import { hasSameUtcOffset, type TimeZone } from '@/lib/core/domain/time/wallTime';

import {
  COUNT_PLACEHOLDER,
  type WidgetLabels,
  type WidgetMessage,
  type WidgetProgress,
  type WidgetRow,
  type WidgetSnapshot,
} from './widgetSnapshot';

export interface WidgetSource {
  snapshot: WidgetSnapshot;
  /** In chronological order. */
  actions: QueuedDoseAction[];
}

export interface WidgetContent {
  progress: WidgetProgress | null;
  /** Displayed in place of a null `nextRow` or an empty `page`. */
  message: WidgetMessage;
  /** The small widget's dose, and a count of the others at its instant. */
  nextRow: WidgetRow | null;
  nextRowNote: string | null;
  /** The medium widget's rows, and a count of the open doses that do not fit or else the next dose time. */
  page: WidgetRow[];
  pageNote: string;
  labels: WidgetLabels;
}

function isRowOpen({ state }: WidgetRow): boolean {
  return state === 'due' || state === 'open';
}

/** Returns the first queued Take or Skip of each dose in `row` that has one. */
function listLoggingActions(row: WidgetRow, actions: QueuedDoseAction[]): QueuedDoseAction[] {
  if (row.state === 'taken' || row.state === 'skipped') return [];
  const newActions = actions.filter(
    ({ actionType, actedAt }) => actionType !== 'snooze' && actedAt > row.actedAt,
  );
  return row.doseIds.flatMap((doseId) => newActions.find(({ doseIds }) => doseIds.includes(doseId)) ?? []);
}

function mergeActions(row: WidgetRow, actions: QueuedDoseAction[]): WidgetRow {
  const loggingActions = listLoggingActions(row, actions);
  if (loggingActions.length < row.doseIds.length) return row;
  return {
    ...row,
    state: loggingActions.every(({ actionType }) => actionType === 'skip') ? 'skipped' : 'taken',
    actedAt: Math.max(...loggingActions.map(({ actedAt }) => actedAt)),
  };
}

/** A page is replaced only when none of its rows has had a button for `pageDelayMs`. */
function selectPage(rows: WidgetRow[], rowCapacity: number, pageDelayMs: number, now: number): WidgetRow[] {
  const orderedRows =
    rows.length > rowCapacity ? rows : [...rows].sort((first, second) => first.sortIndex - second.sortIndex);
  const isActive = (row: WidgetRow): boolean =>
    isRowOpen(row) || (row.actedAt <= now && now < row.actedAt + pageDelayMs);
  return splitIntoChunks(orderedRows, rowCapacity).find((page) => page.some(isActive)) ?? [];
}

function insertCount(template: string, count: number): string {
  return template.replace(COUNT_PLACEHOLDER, String(count));
}

function describeHiddenRows(rows: WidgetRow[], { labels }: WidgetSnapshot): string | null {
  return rows.length === 0 ? null : insertCount(labels.more, rows.flatMap(({ doseIds }) => doseIds).length);
}

/** Merges the queue into the entry for `now`. Returns null if the snapshot is for a later time or another zone. */
export function resolveWidgetContent(
  { snapshot, actions }: WidgetSource,
  rowCapacity: number,
  now: number,
  timeZone: TimeZone,
): WidgetContent | null {
  const entry = snapshot.entries.filter(({ startAt }) => startAt <= now).at(-1);
  if (!entry || !hasSameUtcOffset(now, timeZone, snapshot.timeZone)) return null;

  const storedRows = entry.rowIndexes.flatMap((rowIndex) => snapshot.rows[rowIndex] ?? []);
  const queuedTakeCount = storedRows
    .filter(({ isDatedToday }) => isDatedToday)
    .flatMap((row) => listLoggingActions(row, actions))
    .filter(({ actionType }) => actionType === 'take').length;
  const takenCount = (entry.progress?.takenCount ?? 0) + queuedTakeCount;

  const rows = storedRows.map((row) => mergeActions(row, actions));
  const openRows = rows.filter(isRowOpen);
  const page = selectPage(rows, rowCapacity, snapshot.pageDelayMs, now);
  const simultaneousRows = openRows.slice(1).filter((row) => row.scheduledAt === openRows[0]?.scheduledAt);
  const overflowRows = openRows.filter((row) => !page.includes(row));
  const nextDoseText = openRows.find((row) => row.nextDoseText)?.nextDoseText ?? entry.message.detail;
  return {
    progress: entry.progress && {
      ...entry.progress,
      takenCount,
      text: insertCount(entry.progress.text, takenCount),
    },
    message: entry.message,
    nextRow: openRows[0] ?? null,
    nextRowNote: describeHiddenRows(simultaneousRows, snapshot),
    page,
    pageNote: describeHiddenRows(overflowRows, snapshot) ?? nextDoseText,
    labels: snapshot.labels,
  };
}

/** Returns the instants after `now` at which `resolveWidgetContent` can change, in chronological order. */
export function listRedrawInstants({ snapshot, actions }: WidgetSource, now: number): number[] {
  const instants = new Set([
    ...snapshot.entries.map(({ startAt }) => startAt),
    ...[...snapshot.rows, ...actions].map(({ actedAt }) => actedAt + snapshot.pageDelayMs),
  ]);
  return [...instants].filter((instant) => instant > now).sort((first, second) => first - second);
}
