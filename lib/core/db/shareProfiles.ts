import { eq } from 'drizzle-orm';

import type { ShareProfile, ShareProfileDraft } from '@/lib/core/domain/sharing/shareProfile';

import type { Database } from './database';
import { shareProfiles } from './schema/sharing';

export function selectShareProfiles(database: Database): ShareProfile[] {
  return database
    .select()
    .from(shareProfiles)
    .all()
    .sort((first, second) => first.followerLabel.localeCompare(second.followerLabel));
}

export function selectShareProfile(database: Database, profileId: string): ShareProfile | undefined {
  return database.select().from(shareProfiles).where(eq(shareProfiles.id, profileId)).get();
}

/** An existing profile keeps its passcode. */
export function upsertShareProfile(
  database: Database,
  draft: ShareProfileDraft,
  initialPasscode: string,
): void {
  database
    .insert(shareProfiles)
    .values({ ...draft, passcode: initialPasscode })
    .onConflictDoUpdate({ target: shareProfiles.id, set: draft })
    .run();
}

export function updateShareProfile(
  database: Database,
  profileId: string,
  changes: Partial<ShareProfile>,
): void {
  database.update(shareProfiles).set(changes).where(eq(shareProfiles.id, profileId)).run();
}

export function deleteShareProfile(database: Database, profileId: string): void {
  database.delete(shareProfiles).where(eq(shareProfiles.id, profileId)).run();
}
