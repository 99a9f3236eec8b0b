import type { ReactNode, Ref } from 'react';
import {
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

import { textVariantStyles } from './AppText';
import { FieldContainer, type FieldProps, useInputStyle } from './FieldContainer';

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
          selectionColor={colors.action}
          style={[
            inputStyle,
            textVariantStyles.body,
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
  input: { flex: 1, width: 0, fontFamily: FONT_FAMILIES.regular },
  multilineInput: { minHeight: 96, textAlignVertical: 'top' },
});
