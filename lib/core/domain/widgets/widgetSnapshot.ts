/** The JSON that the widgets display. modules/dose-alarms/ios/Core/WidgetSnapshot.swift mirrors these types. */

/** Stands for a number that depends on the action queue or on the size of the widget. */
export const COUNT_PLACEHOLDER = '{count}';

/** `due` and `open` rows have a Take button. */
type WidgetRowState = 'due' | 'open' | 'taken' | 'skipped' | 'missed';

/** One dose or, while names are hidden, the doses that share an instant and a state. */
export interface WidgetRow {
  doseIds: string[];
  scheduledAt: number;
  /** Orders rows as Today does. */
  sortIndex: number;
  state: WidgetRowState;
  /** The latest committed action, or 0. Queued actions up to this instant are already part of `state`. */
  actedAt: number;
  /** The progress counts these doses. */
  isDatedToday: boolean;
  title: string;
  /** The small widget shows `caption` above `time`. */
  caption: string;
  time: string;
  /** The second line in the list, with and without a Take button. */
  openDetail: string;
  closedDetail: string;
  /** Null unless the row is upcoming. */
  nextDoseText: string | null;
  takeLabel: string;
  takeAccessibilityLabel: string;
}

export interface WidgetMessage {
  title: string;
  detail: string;
}

export interface WidgetProgress {
  takenCount: number;
  scheduledCount: number;
  text: string;
}

export interface WidgetLabels {
  taken: string;
  skipped: string;
  missed: string;
  /** Has `COUNT_PLACEHOLDER` for the number of doses that are not displayed. */
  more: string;
}

/** What the widgets display from `startAt` until the next entry starts. */
export interface WidgetEntry {
  startAt: number;
  /** Indexes into `WidgetSnapshot.rows`, the most urgent first. */
  rowIndexes: number[];
  /** Its text has `COUNT_PLACEHOLDER` for `takenCount`. */
  progress: WidgetProgress | null;
  /** Displayed once no row is open. */
  message: WidgetMessage;
}

export interface WidgetSnapshot {
  /** The time zone in which the text is written. */
  timeZone: string;
  /** Shared by the entries, most of which differ in a few rows. */
  rows: WidgetRow[];
  /** In chronological order. */
  entries: WidgetEntry[];
  /** How long a page stays on display after its last open row is logged. */
  pageDelayMs: number;
  labels: WidgetLabels;
}
