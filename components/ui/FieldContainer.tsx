import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { BORDER_RADIUS, INPUT_HEIGHT, SPACING } from '@/lib/theme/layout';
import { useColors } from '@/lib/theme/useColors';

import { AppText } from './AppText';
import { LiveRegion } from './LiveRegion';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** A label above an input, and its error or hint below. */
export function FieldContainer({
  label,
  hint,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View style={[styles.field, style]}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

export function FieldError({ message }: { message: string | null | undefined }): ReactNode {
  return message ? (
    <LiveRegion role="alert" message={message}>
      <AppText variant="caption" weight="medium" color="destructive">
        {message}
      </AppText>
    </LiveRegion>
  ) : null;
}

export function useInputStyle(hasError = false): StyleProp<ViewStyle> {
  const colors = useColors();
  return [
    styles.input,
    { backgroundColor: colors.surface, borderBottomColor: hasError ? colors.destructive : colors.outline },
  ];
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  input: {
    minHeight: INPUT_HEIGHT,
    padding: SPACING.md,
    borderTopLeftRadius: BORDER_RADIUS,
    borderTopRightRadius: BORDER_RADIUS,
    borderBottomWidth: 1,
  },
});
