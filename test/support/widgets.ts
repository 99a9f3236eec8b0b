import { resolveWidgetContent } from '@/lib/core/domain/widgets/resolveWidgetContent';

import type { TestApp } from './testApp';

/** Returns what a widget displays now, from the published snapshot and the queue alone. */
export function readWidgetContent({ services, clock }: TestApp, rowCapacity = 2) {
  const { widgetSnapshot: snapshot, queuedActions: actions } = services.reminders.getState();
  return (
    snapshot && resolveWidgetContent({ snapshot, actions }, rowCapacity, clock.getTime(), clock.getTimeZone())
  );
}

/** Returns text such as `Metformin 08:00 due` for each row of the medium widget. */
export function describeWidgetPage(app: TestApp, rowCapacity?: number) {
  return readWidgetContent(app, rowCapacity)?.page.map(
    (row) => `${row.title} ${row.closedDetail} ${row.state}`,
  );
}

export function pressWidgetTake(app: TestApp, rowIndex: number, rowCapacity?: number) {
  const row = readWidgetContent(app, rowCapacity)?.page[rowIndex];
  if (!row) throw new RangeError(`The widget has no row at rowIndex ${rowIndex}`);
  app.services.reminders.queueAction('take', row.doseIds, 'widget');
}
