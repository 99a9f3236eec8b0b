import { type ReactNode, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { TodayContent } from '@/components/today/TodayContent';
import { AppText } from '@/components/ui/AppText';
import { ScreenContainer } from '@/components/ui/ScreenContainer';
import { readDisplayContext } from '@/lib/core/usecases/today/displayContext';
import { useFormatter } from '@/lib/hooks/useAppContext';
import { useReadModel } from '@/lib/hooks/useReadModel';
import { translateText } from '@/lib/i18n';

export default function TodayScreen(): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const { today } = useReadModel(readDisplayContext);
  const dateText = (
    <AppText variant="compactCaption" color="textSecondary">
      {useFormatter().formatDate(today, 'long')}
    </AppText>
  );

  return (
    <ScreenContainer
      isTab
      title={translateText('navigation.today')}
      headerAction={dateText}
      scrollViewRef={scrollViewRef}
    >
      <TodayContent scrollViewRef={scrollViewRef} />
    </ScreenContainer>
  );
}
