import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { listContentStyle } from '@/components/ui/ScreenContainer';
import type { FollowedDay } from '@/lib/core/domain/sharing/followedDoses';
import type { FollowedVital } from '@/lib/core/domain/sharing/followedVitals';
import type { SharedDose } from '@/lib/core/domain/sharing/sharePackage';
import type { PackageContent } from '@/lib/core/usecases/sharing/followedPeople';
import { translateText } from '@/lib/i18n';

import { FollowedDayHeading, FollowedDoseRow, FollowedVitalRow } from './PackageRows';
import { PackageSummary } from './PackageSummary';
import type { FollowedPersonView } from './useFollowedPerson';

type ListItem =
  | { kind: 'vital'; value: FollowedVital }
  | { kind: 'day'; value: FollowedDay }
  | { kind: 'dose'; value: SharedDose };

function listItems({ vitals, days }: PackageContent): ListItem[] {
  return [
    ...vitals.map((value): ListItem => ({ kind: 'vital', value })),
    ...days.flatMap((day): ListItem[] => [
      { kind: 'day', value: day },
      ...day.doses.map((value): ListItem => ({ kind: 'dose', value })),
    ]),
  ];
}

export function PackageList({ person }: { person: FollowedPersonView }): ReactNode {
  const { content } = person;
  const items = useMemo(() => listItems(content), [content]);

  function renderItem({ item: { kind, value } }: { item: ListItem }): ReactElement {
    if (kind === 'vital') return <FollowedVitalRow person={person} value={value} />;
    if (kind === 'day') return <FollowedDayHeading person={person} value={value} />;
    return <FollowedDoseRow person={person} value={value} />;
  }

  return (
    <FlashList
      data={items}
      getItemType={({ kind }) => kind}
      renderItem={renderItem}
      // Read-only rows take no focus, so a keyboard scrolls the list itself.
      tabIndex={0}
      contentContainerStyle={listContentStyle}
      ListHeaderComponent={<PackageSummary person={person} />}
      ListEmptyComponent={
        <EmptyState
          icon="file-tray-outline"
          title={translateText('sharing.person.emptyTitle')}
          message={translateText('sharing.person.emptyMessage', { count: content.periodDays })}
        />
      }
    />
  );
}
