import { decryptContainer } from '@/lib/core/crypto/container';
import { ContainerError } from '@/lib/core/crypto/containerError';
import {
  deleteFollowedPerson,
  selectFollowedPeople,
  upsertFollowedPerson,
} from '@/lib/core/db/followedPeople';
import type { Bytes } from '@/lib/core/domain/bytes';
import {
  assignLabelNumber,
  filterByLabel,
  type FollowedPerson,
} from '@/lib/core/domain/sharing/followedPerson';
import type { SharePackage } from '@/lib/core/domain/sharing/sharePackage';
import { parseSharePackage } from '@/lib/core/formats/sharePackage';
import type { WebCrypto } from '@/lib/core/services/webCrypto';
import type { UseCaseContext } from '@/lib/core/usecases/context';

type ImportConflict =
  | { kind: 'olderPackage'; person: FollowedPerson }
  /** `isOlder` is true when the package is older than that of any of `people`. */
  | { kind: 'sameLabel'; people: FollowedPerson[]; isOlder: boolean };

/** Decrypts and validates a package in memory. Throws `ContainerError`. */
export async function openPackage(
  crypto: WebCrypto,
  fileBytes: Bytes,
  passcode: string,
): Promise<SharePackage> {
  const [chunk] = await decryptContainer(crypto, fileBytes, { kind: 'sharePackage', passcode });
  if (!chunk) throw new ContainerError('damaged', 'The package has no chunk');
  return parseSharePackage(chunk);
}

/** Returns what the user must decide before `importPackage`, or null. */
export function findImportConflict(
  { database }: UseCaseContext,
  { profileId, label, created }: SharePackage,
): ImportConflict | null {
  const followedPeople = selectFollowedPeople(database);
  const hasNewerPackage = ({ packageCreatedAt }: FollowedPerson): boolean =>
    packageCreatedAt > Date.parse(created);

  const person = followedPeople.find(({ id }) => id === profileId);
  if (person) return hasNewerPackage(person) ? { kind: 'olderPackage', person } : null;
  const people = filterByLabel(followedPeople, label);
  return people.length > 0 ? { kind: 'sameLabel', people, isOlder: people.some(hasNewerPackage) } : null;
}

/** Stores the package in place of that of `replacedPersonId`, which defaults to the package's own sender. */
export function importPackage(
  { database, runTransaction, services }: UseCaseContext,
  sharePackage: SharePackage,
  replacedPersonId: string = sharePackage.profileId,
): void {
  const { profileId, label, created } = sharePackage;
  runTransaction(() => {
    const labelNumber = assignLabelNumber(selectFollowedPeople(database), replacedPersonId, label);
    deleteFollowedPerson(database, replacedPersonId);
    upsertFollowedPerson(database, {
      id: profileId,
      label,
      labelNumber,
      packageCreatedAt: Date.parse(created),
      importedAt: services.clock.getTime(),
      packageJson: JSON.stringify(sharePackage),
    });
  });
}
