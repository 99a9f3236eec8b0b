import isEqual from 'fast-deep-equal';

import type { RegimenStatus } from '@/lib/core/domain/medicines/regimenStatus';
import { SECOND_MS } from '@/lib/core/domain/time/durations';
import { listWindowChanges } from '@/lib/core/domain/today/todayWindow';

import { createEntryBuilder, type EntryInput } from './widgetEntry';
import { COUNT_PLACEHOLDER, type WidgetEntry, type WidgetSnapshot } from './widgetSnapshot';

const PAGE_DELAY_MS = 5 * SECOND_MS;

interface WidgetInput extends EntryInput {
  status: RegimenStatus | 'unsubscribed';
  /** `doses` has every dose that Today lists before this instant. */
  endAt: number;
}

/** Returns each instant at which the display can change, beginning with the latest that has passed. */
function listEntryInstants(
  { doses, now, endAt, scheduleTimeZone, phoneTimeZone }: WidgetInput,
  pinExpiresAt: number,
): number[] {
  const instants = [
    ...new Set([
      pinExpiresAt,
      ...listWindowChanges(now, endAt, scheduleTimeZone, phoneTimeZone),
      ...doses.flatMap(({ dose }) => [dose.scheduledAt, dose.deadlineAt, dose.snoozeUntil ?? 0]),
    ]),
  ].sort((first, second) => first - second);
  return [
    ...instants.filter((instant) => instant <= now).slice(-1),
    ...instants.filter((instant) => instant > now && instant < endAt),
  ];
}

function createMessageEntry(
  startAt: number,
  messageName: Exclude<WidgetInput['status'], 'active'> | 'outdated',
  { translateText }: WidgetInput,
): WidgetEntry {
  const message = translateText(`widgets.message.${messageName}`, { returnObjects: true });
  return { startAt, rowIndexes: [], progress: null, message };
}

function buildTimeline(input: WidgetInput): Pick<WidgetSnapshot, 'rows' | 'entries'> {
  if (input.status !== 'active') return { rows: [], entries: [createMessageEntry(0, input.status, input)] };

  const { rows, pinExpiresAt, buildEntry } = createEntryBuilder(input);
  const entries: WidgetEntry[] = [];
  for (const startAt of listEntryInstants(input, pinExpiresAt)) {
    const entry = buildEntry(startAt);
    if (!isEqual({ ...entries.at(-1), startAt }, entry)) entries.push(entry);
  }
  return { rows, entries: [...entries, createMessageEntry(input.endAt, 'outdated', input)] };
}

/** The rows repeat a few phrases hundreds of times, and producing them would be most of the cost. */
function memoizeText<Format extends (...formatArguments: never[]) => unknown>(formatText: Format): Format {
  const textByArguments = new Map<string, unknown>();
  return ((...formatArguments) => {
    const cacheKey = JSON.stringify(formatArguments);
    if (!textByArguments.has(cacheKey)) textByArguments.set(cacheKey, formatText(...formatArguments));
    return textByArguments.get(cacheKey);
  }) as Format;
}

/** Computes what the widgets display from `input.now` on, so that they advance with no JavaScript running. */
export function buildWidgetSnapshot(input: WidgetInput): WidgetSnapshot {
  const { formatter, translateText } = input;
  return {
    ...buildTimeline({
      ...input,
      formatter: { ...formatter, formatRelativeDate: memoizeText(formatter.formatRelativeDate) },
      translateText: memoizeText(translateText),
    }),
    timeZone: input.phoneTimeZone,
    pageDelayMs: PAGE_DELAY_MS,
    labels: {
      taken: translateText('doses.state.taken'),
      skipped: translateText('doses.state.skipped'),
      missed: translateText('doses.state.missed'),
      more: translateText('widgets.more', { hiddenCount: COUNT_PLACEHOLDER }),
    },
  };
}
