import { eq } from 'drizzle-orm';

import type { Database } from './database';
import { medicines } from './schema/medicines';

export function selectPhotoFileNames(database: Database): string[] {
  return database
    .selectDistinct({ fileName: medicines.photoFileName })
    .from(medicines)
    .all()
    .flatMap(({ fileName }) => fileName ?? []);
}

/** A reference that `newFileNames` does not map is removed. Needs a transaction. */
export function replacePhotoFileNames(
  database: Database,
  newFileNames: ReadonlyMap<string | null, string>,
): void {
  for (const { id, photoFileName } of database.select().from(medicines).all()) {
    database
      .update(medicines)
      .set({ photoFileName: newFileNames.get(photoFileName) ?? null })
      .where(eq(medicines.id, id))
      .run();
  }
}
