import { generatePasscode } from '@/lib/core/crypto/passcode';
import { deleteShareProfile, updateShareProfile, upsertShareProfile } from '@/lib/core/db/shareProfiles';
import type { ShareProfileDraft } from '@/lib/core/domain/sharing/shareProfile';
import type { UseCaseContext } from '@/lib/core/usecases/context';

export function saveShareProfile(
  { database, runTransaction, services }: UseCaseContext,
  draft: ShareProfileDraft,
): void {
  runTransaction(() => upsertShareProfile(database, draft, generatePasscode(services.crypto)));
}

export function removeShareProfile({ database, runTransaction }: UseCaseContext, profileId: string): void {
  runTransaction(() => deleteShareProfile(database, profileId));
}

export function confirmPasscode({ database, runTransaction }: UseCaseContext, profileId: string): void {
  runTransaction(() => updateShareProfile(database, profileId, { isPasscodeConfirmed: true }));
}

export function renewPasscode(
  { database, runTransaction, services }: UseCaseContext,
  profileId: string,
): void {
  const passcode = generatePasscode(services.crypto);
  runTransaction(() => updateShareProfile(database, profileId, { passcode, isPasscodeConfirmed: false }));
}
