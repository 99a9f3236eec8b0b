import { generateHexKey } from '@/lib/core/crypto/keys';
import { migrateDatabase } from '@/lib/core/db/migrateDatabase';
import { StorageError } from '@/lib/core/db/storageError';
import type { AppServices } from '@/lib/core/services/appServices';
import type { SqlConnection } from '@/lib/core/services/sqlConnection';

async function loadDatabaseKey({ crypto, keyStore, sqlConnectionFactory }: AppServices): Promise<string> {
  const storedKey = await keyStore.getKey('databaseKey');
  if (storedKey !== null) return storedKey;
  // After Keystore loss Android also returns null, so only the absence of a file proves a first launch.
  if (await sqlConnectionFactory.hasDatabase()) {
    throw new StorageError('missingKey', 'A database exists but KeyStore has no databaseKey');
  }
  const generatedKey = generateHexKey(crypto);
  await keyStore.setKey('databaseKey', generatedKey);
  return generatedKey;
}

/** Verifies the cipher and migrates, or closes `connection` and throws. There is no unencrypted fallback. */
export function initializeConnection(connection: SqlConnection): SqlConnection {
  try {
    if (!connection.isCipherActive())
      throw new StorageError('cipherInactive', 'The connection has no cipher');
    migrateDatabase(connection);
    return connection;
  } catch (error) {
    connection.close();
    throw error;
  }
}

export async function openDatabase(services: AppServices): Promise<SqlConnection> {
  const hexKey = await loadDatabaseKey(services);
  return initializeConnection(await services.sqlConnectionFactory.openConnection(hexKey));
}
