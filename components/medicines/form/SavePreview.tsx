import { memo, type ReactNode, useSyncExternalStore } from 'react';
import { useWatch } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { describeMedicineSave } from '@/lib/core/usecases/medicines/describeMedicineChange';
import type { MedicineEditor } from '@/lib/core/usecases/medicines/readMedicineEditor';
import { useRuntime } from '@/lib/hooks/useAppContext';
import { SPACING } from '@/lib/theme/layout';
import { useColors } from '@/lib/theme/useColors';

import type { MedicineFieldProps } from './fieldProps';

/** Tells what saving would do. Memoized, because each render plans the medicine's doses. */
export const SavePreview = memo(function SavePreview({
  control,
  editor,
}: MedicineFieldProps & { editor: MedicineEditor }): ReactNode {
  const colors = useColors();
  const { context, revisionCounter } = useRuntime();
  // The outcome also depends on the time and on doses that are logged while the form is open.
  useSyncExternalStore(revisionCounter.subscribe, revisionCounter.getRevision);
  const lines = describeMedicineSave(context, editor, useWatch({ control, name: 'schedule' }));
  if (lines.length === 0) return null;

  return (
    <ScrollView
      role="status"
      tabIndex={0}
      persistentScrollbar
      style={[styles.preview, { borderTopColor: colors.divider }]}
    >
      <LiveRegion message={lines.join(' ')} isInitiallySilent={editor.medicineId !== null}>
        {lines.map((line, lineIndex) => (
          <AppText
            key={line}
            variant="compactCaption"
            color={lineIndex === lines.length - 1 ? 'textSecondary' : 'textPrimary'}
            align="center"
          >
            {line}
          </AppText>
        ))}
      </LiveRegion>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  preview: {
    flexGrow: 0,
    // Keeps the fields visible above the keyboard.
    maxHeight: 148,
    marginTop: -SPACING.md,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
  },
});
