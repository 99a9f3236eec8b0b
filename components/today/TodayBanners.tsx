import { memo, type ReactNode } from 'react';

import { ReminderProblemBanner } from '@/components/reminders/ReminderProblemBanner';
import { OfflineWarningBanner } from '@/components/subscription/OfflineWarningBanner';

import { TravelBanner } from './TravelNotice';

/** Each banner reads its own state, and renders null unless its condition applies. */
export const TodayBanners = memo(function TodayBanners(): ReactNode {
  return (
    <>
      <ReminderProblemBanner />
      <TravelBanner />
      <OfflineWarningBanner />
    </>
  );
});
