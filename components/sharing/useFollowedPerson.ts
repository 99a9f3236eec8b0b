import { useMemo } from 'react';

import { DISPLAY_TIME_ZONE, getTimestampOffset } from '@/lib/core/domain/sharing/timestamp';
import type { LocalDate } from '@/lib/core/domain/time/localDate';
import { toLocalDate } from '@/lib/core/domain/time/wallTime';
import {
  type PackageContent,
  readFollowedPerson,
  readPackageContent,
} from '@/lib/core/usecases/sharing/followedPeople';
import { useRuntime } from '@/lib/hooks/useAppContext';
import { useReadModel } from '@/lib/hooks/useReadModel';

export interface FollowedPersonView {
  id: string;
  name: string;
  packageDateText: string;
  /** The sender's current date. */
  today: LocalDate;
  content: PackageContent;
}

/** Parses the package only when it changes. Returns null for an unknown `personId`. */
export function useFollowedPerson(personId: string): FollowedPersonView | null {
  const { context } = useRuntime();
  const person = useReadModel(readFollowedPerson, personId);
  const packageJson = person?.packageJson;
  const content = useMemo(
    () => (packageJson ? readPackageContent(context, packageJson) : null),
    [context, packageJson],
  );
  if (!person || !content) return null;

  const today = toLocalDate(person.now + getTimestampOffset(content.created), DISPLAY_TIME_ZONE);
  const packageDateText = content.hasOtherUtcOffset
    ? context.translateText('sharing.person.inPhoneTimeZone', { dateText: person.packageDateText })
    : person.packageDateText;
  return { id: personId, name: person.name, packageDateText, today, content };
}
