import { describeDoseStatus } from '@/lib/core/domain/doses/describeDoseStatus';
import { formatDoseDetail, isOpen } from '@/lib/core/domain/doses/dose';
import { formatMedicineLabel } from '@/lib/core/domain/medicines/medicine';
import type { TextContext } from '@/lib/core/domain/text/textContext';
import type { LocalDate } from '@/lib/core/domain/time/localDate';
import { type TimeZone, toWallTime } from '@/lib/core/domain/time/wallTime';
import type { TodayDose } from '@/lib/core/domain/today/todayDose';

import type { WidgetRow } from './widgetSnapshot';

export interface RowContext extends TextContext {
  /** The time at which the snapshot is built. */
  now: number;
  hideMedicineNames: boolean;
  phoneTimeZone: TimeZone;
  /** The date of the entry on the phone, and in the schedule time zone. */
  phoneDate: LocalDate;
  scheduleDate: LocalDate;
}

/** Returns "22:00" or "22:00 yesterday". The time comes first because a narrow widget truncates the end. */
function formatTimeAndDay(
  instant: number,
  { formatter, translateText, phoneTimeZone, phoneDate }: RowContext,
): string {
  const { localDate, localTime } = toWallTime(instant, phoneTimeZone);
  const time = formatter.formatTime(localTime);
  if (localDate === phoneDate) return time;
  return translateText('widgets.timeAndDay', {
    time,
    day: formatter.formatRelativeDate(localDate, phoneDate, 'inline'),
  });
}

export function formatNextDose(instant: number, context: RowContext): string {
  return context.translateText('widgets.nextDoseAt', { time: formatTimeAndDay(instant, context) });
}

/** Returns null unless the dose is open, and is neither simply upcoming nor simply due. */
function describeSpecialStatus(todayDose: TodayDose, context: RowContext): string | null {
  const { dose, state, isDue, isUpcoming } = todayDose;
  if (state === 'snoozed') return describeDoseStatus(todayDose, context, context.phoneTimeZone);
  if (state !== 'pending' || isUpcoming) return null;
  if (dose.isUnconfirmedAfterRestore) return context.translateText('widgets.unconfirmedAfterRestore');
  return isDue ? null : context.translateText('doses.state.unlogged');
}

/** `members` share their instant and state. */
export function createWidgetRow(
  members: [TodayDose, ...TodayDose[]],
  sortIndex: number,
  context: RowContext,
): WidgetRow {
  const { formatter, translateText, hideMedicineNames, phoneTimeZone, phoneDate } = context;
  const [{ dose, medicine, state, isDue, isUpcoming }] = members;
  const count = members.length;
  const { localDate, localTime } = toWallTime(dose.scheduledAt, phoneTimeZone);
  const time = formatter.formatTime(localTime);
  const day = localDate === phoneDate ? null : formatter.formatRelativeDate(localDate, phoneDate);
  const timeAndDay = formatTimeAndDay(dose.scheduledAt, context);
  const specialStatus = describeSpecialStatus(members[0], context);
  const dueStatus = isDue && !specialStatus ? translateText('today.group.due') : null;
  const title = hideMedicineNames
    ? translateText('widgets.medicineCount', { count })
    : formatMedicineLabel({ name: medicine.name, strength: dose.strength });
  const openState = isDue ? 'due' : 'open';

  return {
    doseIds: members.map((member) => member.dose.id),
    scheduledAt: dose.scheduledAt,
    sortIndex,
    state: isOpen(state) ? openState : state,
    // An instant in the future came from a clock that has since been corrected.
    actedAt: Math.max(
      0,
      ...members.map((member) => member.dose.actedAt ?? 0).filter((actedAt) => actedAt <= context.now),
    ),
    isDatedToday: dose.localDate === context.scheduleDate,
    title,
    caption: day ?? specialStatus ?? dueStatus ?? translateText('widgets.nextDose'),
    time,
    // Truncation removes `dueStatus`, which the button's colour repeats, before the amount.
    openDetail: [timeAndDay, specialStatus, !hideMedicineNames && formatDoseDetail(dose), dueStatus]
      .filter(Boolean)
      .join(' · '),
    closedDetail: timeAndDay,
    nextDoseText: isUpcoming ? formatNextDose(dose.scheduledAt, context) : null,
    takeLabel: translateText(count > 1 ? 'widgets.takeAll' : 'today.action.take'),
    takeAccessibilityLabel: translateText('today.actionLabel', {
      action: translateText('today.action.take'),
      medicine: title,
      time: timeAndDay,
    }),
  };
}
