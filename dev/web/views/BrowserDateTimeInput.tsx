import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useInputStyle } from '@/components/ui/FieldContainer';
import { useTextScaleStore } from '@/dev/web/textScale';
import type { DateTimeInputProps } from '@/lib/runtime/platformViews';
import { SPACING } from '@/lib/theme/layout';
import { FONT_FAMILIES, TEXT_VARIANTS } from '@/lib/theme/typography';
import { useColors } from '@/lib/theme/useColors';

const DATE_LIMITS = { min: '1900-01-01', max: '2100-12-31' };

export function BrowserDateTimeInput({
  mode,
  accessibilityLabel,
  value,
  onChange,
}: DateTimeInputProps): ReactNode {
  const { textScale } = useTextScaleStore();
  // A phone's picker always holds a complete value, so a partly typed one stays inside this component.
  const [partialValue, setPartialValue] = useState<string | null>(null);

  return (
    <View style={[useInputStyle(), { padding: 0 }]}>
      <input
        type={mode}
        required
        {...(mode === 'date' && DATE_LIMITS)}
        aria-label={accessibilityLabel}
        value={partialValue ?? value}
        onChange={({ target }) => {
          setPartialValue(target.validity.valid ? null : target.value);
          if (target.validity.valid) onChange(target.value);
        }}
        onBlur={() => setPartialValue(null)}
        style={{
          minWidth: 0,
          maxWidth: '100%',
          flexGrow: 1,
          boxSizing: 'border-box',
          padding: SPACING.md,
          border: 0,
          background: 'none',
          color: useColors().textPrimary,
          fontFamily: FONT_FAMILIES.regular,
          fontSize: TEXT_VARIANTS.body.fontSize * textScale,
        }}
      />
    </View>
  );
}
