import type { ReactNode, RefObject } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { readToday } from '@/lib/core/usecases/today/readToday';
import { useReadModel } from '@/lib/hooks/useReadModel';
import { SPACING } from '@/lib/theme/layout';

import { DoseList } from './DoseList';
import { useFrozenValue } from './doubleTapGuard';
import { StableHeightView } from './StableHeightView';
import { TodayBanners } from './TodayBanners';
import { TodaySummary } from './TodaySummary';
import { KeptTimeZoneLine } from './TravelNotice';
import { useScrollToCurrentGroup } from './useScrollToCurrentGroup';

export function TodayContent({ scrollViewRef }: { scrollViewRef: RefObject<ScrollView | null> }): ReactNode {
  const model = useReadModel(readToday);
  const frozenModel = useFrozenValue(model);
  const { contentRef, summaryRef, currentGroupRef } = useScrollToCurrentGroup(scrollViewRef, frozenModel);

  return (
    <View ref={contentRef} style={[styles.stack, styles.content]}>
      <StableHeightView style={styles.stack}>
        <TodayBanners />
        {(model.regimenStatus === 'active' || model.groups.length > 0) && (
          <View ref={summaryRef}>
            <TodaySummary model={model} />
            <KeptTimeZoneLine />
          </View>
        )}
      </StableHeightView>
      <DoseList model={frozenModel} currentGroupRef={currentGroupRef} scrollViewRef={scrollViewRef} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  stack: { gap: SPACING.lg },
});
