import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import type { TodayDose } from '@/lib/core/domain/today/todayDose';
import { translateText } from '@/lib/i18n';
import { SPACING } from '@/lib/theme/layout';

import { StatusLine } from './StatusLine';

const COUNTED_STATES = ['pending', 'missed', 'taken', 'skipped'] as const;

interface GroupToggleProps {
  doses: TodayDose[];
  /** Identifies the group for screen readers. */
  time: string;
  isExpanded: boolean;
  onPress: () => void;
}

/** Summarizes a collapsible group, and shows or hides its rows. */
export function GroupToggle({ doses, time, isExpanded, onPress }: GroupToggleProps): ReactNode {
  const stateCounts = COUNTED_STATES.map((state) => ({
    state,
    count: doses.filter((dose) => dose.state === state).length,
  })).filter(({ count }) => count > 0);
  const text = stateCounts
    .map(({ state, count }) => translateText(`today.group.${state}`, { count }))
    .join(' · ');

  return (
    <PressableSurface
      aria-expanded={isExpanded}
      aria-label={translateText('today.group.actionLabel', { action: text, time })}
      onPress={onPress}
      style={styles.toggle}
    >
      <StatusLine state={stateCounts[0]?.state ?? 'taken'} text={text} />
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" size={18} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', alignItems: 'center', flexGrow: 1, maxWidth: '100%', gap: SPACING.xs },
});
