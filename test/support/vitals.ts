import { createReadingFormValues, createReadingSchema } from '@/lib/core/domain/vitals/readingForm';
import { createVitalTypeFormValues, createVitalTypeSchema } from '@/lib/core/domain/vitals/vitalTypeForm';
import { createReadingEditor, readReadingEditor, saveReading } from '@/lib/core/usecases/vitals/readings';
import {
  createVitalTypeEditor,
  readVitalTypeEditor,
  saveVitalType,
} from '@/lib/core/usecases/vitals/vitalTypes';

import type { TestApp } from './testApp';

/** Saves a valid form. Returns the saved record's fields, and the error messages by field name. */
function submitForm({ context }: TestApp, schema, values, saveRecord) {
  const { data, error } = schema.safeParse(values);
  if (data) saveRecord(context, data);
  return {
    ...data,
    errors: Object.fromEntries(error?.issues.map(({ path, message }) => [path[0], message]) ?? []),
  };
}

function submitReadingForm(
  app: TestApp,
  { draft, vital },
  { unitSymbol, takenAt, ...fields }: Record<string, string>,
) {
  const { context, clock } = app;
  const unit = vital.units.find(({ symbol }) => symbol === unitSymbol) ?? vital.unit;
  const schema = createReadingSchema({ ...context, draft, vital, unit, getTime: clock.getTime });
  const values = { ...createReadingFormValues(draft, vital, context.formatter), ...fields };
  if (takenAt) values.takenAt = { localDate: takenAt.slice(0, 10), localTime: takenAt.slice(11) };
  return submitForm(app, schema, values, saveReading);
}

/** Fills in the reading form. `fields.takenAt` is `YYYY-MM-DD HH:mm`. */
export function addReading(app: TestApp, typeId: string, fields: Record<string, string>) {
  return submitReadingForm(app, createReadingEditor(app.context, typeId) as never, fields);
}

export function editReading(app: TestApp, readingId: string, fields: Record<string, string>) {
  return submitReadingForm(app, readReadingEditor(app.context, readingId) as never, fields);
}

function submitVitalTypeForm(app: TestApp, editor, fields: object) {
  const values = { ...createVitalTypeFormValues(editor, app.context.formatter), ...fields };
  return submitForm(app, createVitalTypeSchema(editor, app.context), values, saveVitalType);
}

export function addCustomVital(app: TestApp, fields: object = {}) {
  return submitVitalTypeForm(app, createVitalTypeEditor(app.context), {
    name: 'Peak flow',
    unit: 'L/min',
    ...fields,
  });
}

export function editVitalType(app: TestApp, typeId: string, fields: object) {
  return submitVitalTypeForm(app, readVitalTypeEditor(app.context, typeId), fields);
}
