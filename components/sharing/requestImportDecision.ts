import { type FollowedPerson, formatPersonName } from '@/lib/core/domain/sharing/followedPerson';
import type { SharePackage } from '@/lib/core/domain/sharing/sharePackage';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { findImportConflict } from '@/lib/core/usecases/sharing/importPackage';
import { describePackageDate } from '@/lib/core/usecases/sharing/updateText';
import { requestChoice } from '@/lib/hooks/prompts';
import { translateText } from '@/lib/i18n';

function describePackageDates(
  context: UseCaseContext,
  people: FollowedPerson[],
  { created }: SharePackage,
): string {
  const describeEntry = (name: string, createdAt: number): string =>
    translateText('sharing.conflict.packageDate', { name, date: describePackageDate(context, createdAt) });
  return [
    ...people.map((person) => describeEntry(formatPersonName(person), person.packageCreatedAt)),
    describeEntry(translateText('sharing.conflict.thisFile'), Date.parse(created)),
  ].join('\n\n');
}

/**
 * Asks only when there is a conflict. Resolves with the `replacedPersonId` for `importPackage`, or null when
 * the user cancels.
 */
export async function requestImportDecision(
  context: UseCaseContext,
  sharePackage: SharePackage,
): Promise<string | null> {
  const { profileId, label } = sharePackage;
  const conflict = findImportConflict(context, sharePackage);
  if (!conflict) return profileId;

  if (conflict.kind === 'olderPackage') {
    return requestChoice({
      title: translateText('sharing.conflict.olderTitle'),
      message: describePackageDates(context, [conflict.person], sharePackage),
      choices: [
        { value: profileId, label: translateText('sharing.conflict.replace'), variant: 'destructive' },
      ],
      cancelLabel: translateText('sharing.conflict.keepNewer'),
    });
  }

  const { people, isOlder } = conflict;
  const hasOneMatch = people.length === 1;
  return requestChoice({
    title: translateText('sharing.conflict.sameLabelTitle', { name: label }),
    message: [
      translateText('sharing.conflict.sameLabelMessage'),
      describePackageDates(context, people, sharePackage),
      ...(isOlder ? [translateText('sharing.conflict.older')] : []),
    ].join('\n\n'),
    choices: [
      {
        value: profileId,
        label: translateText(hasOneMatch ? 'sharing.conflict.keepBoth' : 'sharing.conflict.keepAll'),
        variant: 'primary',
      },
      ...people.map((person) => ({
        value: person.id,
        label: hasOneMatch
          ? translateText('sharing.conflict.replace')
          : translateText('sharing.conflict.replaceNamed', { name: formatPersonName(person) }),
        variant: 'destructive' as const,
      })),
    ],
  });
}
