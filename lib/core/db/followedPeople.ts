import { eq } from 'drizzle-orm';

import type { FollowedPerson } from '@/lib/core/domain/sharing/followedPerson';

import type { Database } from './database';
import { followedPeople } from './schema/sharing';

type FollowedPersonRow = typeof followedPeople.$inferSelect;

/** Does not read the packages. */
export function selectFollowedPeople(database: Database): FollowedPerson[] {
  const { id, label, labelNumber, packageCreatedAt, importedAt } = followedPeople;
  return database
    .select({ id, label, labelNumber, packageCreatedAt, importedAt })
    .from(followedPeople)
    .all()
    .sort(
      (first, second) =>
        first.label.toLowerCase().localeCompare(second.label.toLowerCase()) ||
        first.labelNumber - second.labelNumber,
    );
}

export function selectFollowedPerson(database: Database, personId: string): FollowedPersonRow | undefined {
  return database.select().from(followedPeople).where(eq(followedPeople.id, personId)).get();
}

export function upsertFollowedPerson(database: Database, row: FollowedPersonRow): void {
  database
    .insert(followedPeople)
    .values(row)
    .onConflictDoUpdate({ target: followedPeople.id, set: row })
    .run();
}

export function deleteFollowedPerson(database: Database, personId: string): void {
  database.delete(followedPeople).where(eq(followedPeople.id, personId)).run();
}
