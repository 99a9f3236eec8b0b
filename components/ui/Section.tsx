import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/layout';

import { AppText } from './AppText';

interface SectionProps {
  title: string;
  /** Shown at the end of the heading line. */
  action?: ReactNode;
  /** The space between children. The default suits `ListRow`s. */
  gap?: number;
  children?: ReactNode;
}

export function Section({ title, action, gap = 0, children }: SectionProps): ReactNode {
  return (
    <View style={[styles.section, { gap }]}>
      <View style={styles.headingRow}>
        <AppText role="heading" variant="heading" style={styles.heading}>
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: SPACING.xs },
  headingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  heading: { flexGrow: 1, maxWidth: '100%' },
});
