import { describeDoseStatus } from '@/lib/core/domain/doses/describeDoseStatus';
import { formatDoseDetail, isOpen } from '@/lib/core/domain/doses/dose';
import { formatMedicineLabel } from '@/lib/core/domain/medicines/medicine';
import { formatRelativeInstant } from '@/lib/core/domain/text/formatRelativeInstant';
import type { TextContext } from '@/lib/core/domain/text/textContext';
import type { LocalDate } from '@/lib/core/domain/time/localDate';
import { type TimeZone, toLocalDate, toWallTime } from '@/lib/core/domain/time/wallTime';
import type { TodayDose } from '@/lib/core/domain/today/todayDose';

import type { WidgetRow } from './widgetSnapshot';

export interface RowContext extends TextContext {
  hideMedicineNames: boolean;
  phoneTimeZone: TimeZone;
  /** The date of the entry on the phone, and in the schedule time zone. */
  phoneDate: LocalDate;
  scheduleDate: LocalDate;
}

export function formatNextDose(instant: number, context: RowContext): string {
  const { formatter, translateText, phoneTimeZone, phoneDate } = context;
  const time =
    toLocalDate(instant, phoneTimeZone) === phoneDate
      ? formatter.formatInstantTime(instant, phoneTimeZone)
      : formatRelativeInstant(instant, phoneTimeZone, phoneDate, context, 'inline');
  return translateText('widgets.nextDoseAt', { time });
}

/** Returns null for a dose that is upcoming or not open. */
function describeOpenStatus(todayDose: TodayDose, context: RowContext): string | null {
  const { dose, state, isDue, isUpcoming } = todayDose;
  if (state === 'snoozed') return describeDoseStatus(todayDose, context, context.phoneTimeZone);
  if (state !== 'pending' || isUpcoming) return null;
  if (dose.isUnconfirmedAfterRestore) return context.translateText('widgets.unconfirmedAfterRestore');
  return context.translateText(isDue ? 'today.group.due' : 'doses.state.unlogged');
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
  const dayAndTime = day ? translateText('today.dayAndTime', { day, time }) : time;
  const status = describeOpenStatus(members[0], context);
  const title = hideMedicineNames
    ? translateText('widgets.medicineCount', { count })
    : formatMedicineLabel({ name: medicine.name, strength: dose.strength });
  const takeLabel =
    count > 1 ? translateText('today.group.takeAll', { count }) : translateText('today.action.take');
  const openState = isDue ? 'due' : 'open';

  return {
    doseIds: members.map((member) => member.dose.id),
    scheduledAt: dose.scheduledAt,
    sortIndex,
    state: isOpen(state) ? openState : state,
    actedAt: Math.max(...members.map((member) => member.dose.actedAt ?? 0)),
    isDatedToday: dose.localDate === context.scheduleDate,
    title,
    caption: day ?? status ?? translateText('widgets.nextDose'),
    time,
    openDetail: [dayAndTime, status, !hideMedicineNames && formatDoseDetail(dose)]
      .filter(Boolean)
      .join(' · '),
    closedDetail: dayAndTime,
    nextDoseText: isUpcoming ? formatNextDose(dose.scheduledAt, context) : null,
    takeLabel,
    takeAccessibilityLabel: translateText('today.actionLabel', {
      action: translateText('today.action.take'),
      medicine: title,
      time: dayAndTime,
    }),
  };
}
