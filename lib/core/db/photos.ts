import type { Database } from './database';
import { medicines } from './schema/medicines';

export function selectPhotoFileNames(database: Database): string[] {
  return database
    .selectDistinct({ fileName: medicines.photoFileName })
    .from(medicines)
    .all()
    .flatMap(({ fileName }) => fileName ?? []);
}
