import { isExpired, isOpen, isUpcoming } from '@/lib/core/domain/doses/dose';
import type { MedicineDose } from '@/lib/core/domain/doses/medicineDose';
import { groupBy } from '@/lib/core/domain/groupBy';
import type { TextContext } from '@/lib/core/domain/text/textContext';
import { type TimeZone, toLocalDate } from '@/lib/core/domain/time/wallTime';
import { summarizeDay } from '@/lib/core/domain/today/daySummary';
import { createTodayDose, type TodayDose } from '@/lib/core/domain/today/todayDose';
import { getTodayWindow, isInTodayWindow, type TodayWindow } from '@/lib/core/domain/today/todayWindow';

import { findPinnedDoses, getRowPriority, sortByUrgency } from './rowOrder';
import { createWidgetRow, formatNextDose, type RowContext } from './widgetRow';
import { COUNT_PLACEHOLDER, type WidgetEntry, type WidgetRow } from './widgetSnapshot';

export interface EntryInput extends TextContext {
  now: number;
  scheduleTimeZone: TimeZone;
  phoneTimeZone: TimeZone;
  hideMedicineNames: boolean;
  /** In Today's order: by instant, then by name. */
  doses: MedicineDose[];
  /** The first pending dose after those in `doses`. */
  laterDoseAt: number | undefined;
}

interface EntryBuilder {
  /** The rows of every entry built so far. */
  rows: WidgetRow[];
  pinExpiresAt: number;
  buildEntry: (startAt: number) => WidgetEntry;
}

function summarizeEntry(
  todayDoses: TodayDose[],
  { today, endAt }: TodayWindow,
  nextDoseAt: number | undefined,
  context: RowContext,
): Pick<WidgetEntry, 'progress' | 'message'> {
  const { translateText } = context;
  // The message describes the day once every open dose is logged. `skipped` leaves `takenCount` as it is.
  const closedDoses = todayDoses.map((todayDose): TodayDose =>
    isOpen(todayDose.state) ? { ...todayDose, state: 'skipped' } : todayDose,
  );
  const { takenCount, scheduledCount, status, statusCount } = summarizeDay(closedDoses, today, endAt);
  const text = translateText('widgets.progress', { takenCount: COUNT_PLACEHOLDER, scheduledCount });
  return {
    progress: scheduledCount === 0 ? null : { takenCount, scheduledCount, text },
    message: {
      title: translateText(`today.status.${status}`, { count: statusCount }),
      detail:
        nextDoseAt === undefined ? translateText('widgets.noNextDose') : formatNextDose(nextDoseAt, context),
    },
  };
}

export function createEntryBuilder(input: EntryInput): EntryBuilder {
  const { doses, scheduleTimeZone, phoneTimeZone, hideMedicineNames } = input;
  const pinnedDoses = findPinnedDoses(
    doses.map(({ dose }) => dose),
    input.now,
  );
  const sortIndexByDose = new Map(doses.map(({ dose }, sortIndex) => [dose, sortIndex]));
  const rows: WidgetRow[] = [];
  const rowIndexByKey = new Map<string, number>();

  function findOrAddRow(members: [TodayDose, ...TodayDose[]], context: RowContext): number {
    const [{ state, isUpcoming }] = members;
    const sortIndexes = members.map((member) => sortIndexByDose.get(member.dose));
    const key = `${sortIndexes.join()} ${state} ${isUpcoming} ${context.phoneDate} ${context.scheduleDate}`;
    let rowIndex = rowIndexByKey.get(key);
    if (rowIndex === undefined) {
      rowIndex = rows.length;
      rows.push(createWidgetRow(members, sortIndexes[0] ?? 0, context));
      rowIndexByKey.set(key, rowIndex);
    }
    return rowIndex;
  }

  /** Without names, the doses at one instant cannot be told apart, so they share a row and its button. */
  function getGroupKey(todayDose: TodayDose, now: number): string {
    const { dose, state } = todayDose;
    if (!hideMedicineNames) return dose.id;
    // Rows taken by separate taps stay separate, because merging them would move the rows below.
    const tappedAt = dose.source === 'widget' ? dose.actedAt : null;
    return [
      dose.scheduledAt,
      dose.localDate,
      state,
      tappedAt,
      getRowPriority(todayDose, pinnedDoses, now),
    ].join();
  }

  function buildEntry(startAt: number): WidgetEntry {
    const todayWindow = getTodayWindow(startAt, scheduleTimeZone, phoneTimeZone);
    const context = {
      ...input,
      phoneDate: toLocalDate(startAt, phoneTimeZone),
      scheduleDate: todayWindow.today,
    };
    const todayDoses = doses
      .filter(({ dose }) => isInTodayWindow(dose, todayWindow) && !isExpired(dose, startAt))
      .map((medicineDose) => createTodayDose(medicineDose, null, scheduleTimeZone, startAt));
    const groups = groupBy(sortByUrgency(todayDoses, pinnedDoses, startAt), (todayDose) =>
      getGroupKey(todayDose, startAt),
    );
    const unlistedDose = doses.find(
      ({ dose }) => isUpcoming(dose, startAt) && !isInTodayWindow(dose, todayWindow),
    );
    return {
      startAt,
      rowIndexes: [...groups.values()].map((members) => findOrAddRow(members, context)),
      ...summarizeEntry(
        todayDoses,
        todayWindow,
        unlistedDose?.dose.scheduledAt ?? input.laterDoseAt,
        context,
      ),
    };
  }

  return { rows, pinExpiresAt: pinnedDoses.expiresAt, buildEntry };
}
