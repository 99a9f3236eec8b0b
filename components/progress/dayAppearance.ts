import type { ViewStyle } from 'react-native';

import type { CalendarDay } from '@/lib/core/usecases/progress/readCalendarMonth';
import type { ColorName, Colors } from '@/lib/theme/colors';

type Status = CalendarDay['status'];

export const DAY_COLORS: Record<Status, Record<'fill' | 'border' | 'text', ColorName>> = {
  allTaken: { fill: 'success', border: 'success', text: 'background' },
  someTaken: { fill: 'background', border: 'success', text: 'textPrimary' },
  noneTaken: { fill: 'background', border: 'warning', text: 'warning' },
  open: { fill: 'actionContainer', border: 'actionContainer', text: 'action' },
  noDoses: { fill: 'surface', border: 'surface', text: 'textSecondary' },
  future: { fill: 'background', border: 'background', text: 'textSecondary' },
};

/** Filled, outlined and dashed shapes keep the statuses distinct without color. */
export function getDayShapeStyle(status: Status, colors: Colors): ViewStyle {
  return {
    backgroundColor: colors[DAY_COLORS[status].fill],
    borderColor: colors[DAY_COLORS[status].border],
    borderStyle: status === 'noneTaken' ? 'dashed' : 'solid',
  };
}
