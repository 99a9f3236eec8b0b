import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DoseStateIcon } from '@/components/doses/DoseStateIcon';
import { AppText } from '@/components/ui/AppText';
import { InertView } from '@/components/ui/InertView';
import { translateText } from '@/lib/i18n';
import { BORDER_RADIUS, SPACING } from '@/lib/theme/layout';
import { useColors } from '@/lib/theme/useColors';

import { useRecentAction } from './doubleTapGuard';

const RESULTING_STATES = { take: 'taken', skip: 'skipped', snooze: 'snoozed', undo: 'pending' } as const;

/** While the row's layout is frozen, covers `children` with the result of its action at the same size. */
export function ActionFeedback({ rowId, children }: { rowId: string; children: ReactNode }): ReactNode {
  const colors = useColors();
  const actionType = useRecentAction(rowId);
  return (
    <View>
      <InertView isInert={actionType !== undefined} style={actionType && styles.hidden}>
        {children}
      </InertView>
      {actionType && (
        <View
          role="status"
          style={[StyleSheet.absoluteFill, styles.result, { backgroundColor: colors.surface }]}
        >
          <DoseStateIcon state={RESULTING_STATES[actionType]} />
          <AppText weight="semiBold" color={actionType === 'take' ? 'success' : 'textSecondary'}>
            {translateText(`today.feedback.${actionType}`)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
  result: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: BORDER_RADIUS,
  },
});
