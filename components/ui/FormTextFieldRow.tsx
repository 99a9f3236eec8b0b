import type { ReactNode } from 'react';
import { type Control, type FieldValues, get, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/layout';
import { useIsNarrowLayout } from '@/lib/theme/useIsNarrowLayout';

import { FieldError } from './FieldContainer';
import { FormTextField, type FormTextFieldProps } from './FormTextField';

interface FormTextFieldRowProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  fields: Omit<FormTextFieldProps<Values, Output>, 'control'>[];
}

/** Text fields side by side, with their errors below the row. A narrow layout stacks them. */
export function FormTextFieldRow<Values extends FieldValues, Output>({
  control,
  fields,
}: FormTextFieldRowProps<Values, Output>): ReactNode {
  const { errors } = useFormState({ control });
  if (useIsNarrowLayout()) {
    return (
      <View style={styles.column}>
        {fields.map((field) => (
          <FormTextField key={field.name} {...field} control={control} />
        ))}
      </View>
    );
  }

  const invalidFields = fields.flatMap(({ name, label }) => {
    const message = get(errors, `${name}.message`) as string | undefined;
    return message ? { name, label, message } : [];
  });
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {fields.map((field) => (
          <FormTextField
            key={field.name}
            {...field}
            control={control}
            isErrorTextHidden
            style={styles.field}
          />
        ))}
      </View>
      {invalidFields.map(({ name, label, message }) => (
        <FieldError key={name} message={invalidFields.length > 1 ? `${label}: ${message}` : message} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  column: { gap: SPACING.md },
  field: { flex: 1 },
});
