import type { ReactNode, Ref } from 'react';
import {
  Platform,
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  type TextStyle,
  View,
} from 'react-native';

import { SPACING } from '@/lib/theme/layout';
import { FONT_FAMILIES, TEXT_VARIANTS } from '@/lib/theme/typography';
import { useColors } from '@/lib/theme/useColors';

import { FieldContainer, type FieldProps, useInputStyle } from './FieldContainer';

/** Android paints the selection behind the text in exactly the given color; iOS lightens it. */
const SELECTION_ALPHA_HEX = Platform.OS === 'android' ? '4D' : 'FF';

export interface TextInputFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  /** Shown beside the input, such as a unit or a button. */
  trailing?: ReactNode;
  /** Marks the input as invalid and leaves the text of `error` to the parent. */
  isErrorTextHidden?: boolean;
  ref?: Ref<TextInput>;
}

export function TextInputField({
  label,
  hint,
  error,
  style,
  trailing,
  isErrorTextHidden,
  ...inputProps
}: TextInputFieldProps): ReactNode {
  const colors = useColors();
  const inputStyle = useInputStyle(Boolean(error)) as StyleProp<TextStyle>;
  return (
    <FieldContainer label={label} hint={hint} error={isErrorTextHidden ? undefined : error} style={style}>
      <View style={styles.row}>
        <TextInput
          aria-label={label}
          // Autocorrect changes medicine names, and adds what is typed to the keyboard's unencrypted dictionary.
          autoCorrect={false}
          autoComplete="off"
          maxFontSizeMultiplier={TEXT_VARIANTS.body.maxScale}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.action}
          selectionColor={colors.action + SELECTION_ALPHA_HEX}
          selectionHandleColor={colors.action}
          // iOS scrolls a multiline input above the keyboard only if the input does not scroll itself.
          scrollEnabled={false}
          style={[
            inputStyle,
            styles.input,
            inputProps.multiline && styles.multilineInput,
            { color: colors.textPrimary },
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldContainer>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  // It has no `lineHeight`, with which iOS draws an input's text below its center.
  input: { flex: 1, width: 0, fontFamily: FONT_FAMILIES.regular, fontSize: TEXT_VARIANTS.body.fontSize },
  multilineInput: { minHeight: 96, textAlignVertical: 'top' },
});
