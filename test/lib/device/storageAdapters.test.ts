import { existsSync, mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import SqliteDatabase from 'better-sqlite3-multiple-ciphers';

import { createDeviceKeyStore } from '@/lib/device/keyStore';
import { createDeviceSqlConnectionFactory } from '@/lib/device/sqlConnection';
import { createFakeExpoFileSystem } from '@/test/fakes/expoFileSystem';
import { openSqlCipherFile } from '@/test/fakes/sqlConnection';
import { createTemporaryDirectory } from '@/test/support/cleanup';

const HEX_KEY = 'ab'.repeat(32);

/** Runs the adapter on the part of expo-sqlite's API that it uses, backed by real SQLCipher files. */
function createSqlAdapter({ hasCipher = true } = {}) {
  const fileSystem = createFakeExpoFileSystem(createTemporaryDirectory());
  const directory = join(fileSystem.Paths.document.uri, 'SQLite');
  const openStatements = new Set();

  async function openDatabaseAsync(databaseName: string) {
    mkdirSync(directory, { recursive: true });
    const database = new SqliteDatabase(join(directory, databaseName));
    database.exec(`pragma cipher = 'sqlcipher'; pragma legacy = 4`);
    return {
      execSync: (sqlText: string) => database.exec(sqlText),
      closeSync: () => database.close(),
      prepareSync(sqlText: string) {
        const statement = database.prepare(
          sqlText.replace('pragma cipher_version', `select '4' where ${hasCipher}`),
        );
        openStatements.add(statement);
        return {
          executeForRawResultSync: (parameters) =>
            statement.reader
              ? { changes: 0, getAllSync: () => statement.raw().all(...parameters) }
              : { changes: statement.run(...parameters).changes, getAllSync: () => [] },
          getColumnNamesSync: () => (statement.reader ? statement.columns().map(({ name }) => name) : []),
          finalizeSync: () => openStatements.delete(statement),
        };
      },
    };
  }
  return {
    factory: createDeviceSqlConnectionFactory({ openDatabaseAsync }, fileSystem),
    directory,
    openStatements,
  };
}

function writeSchemaVersion(connection, version: number) {
  connection.execute(`pragma user_version = ${version}`);
  connection.close();
}

test('the SQL adapter writes a SQLCipher file under the raw key and finalizes every statement', async () => {
  const { factory, directory, openStatements } = createSqlAdapter();
  expect(await factory.hasDatabase()).toBe(false);
  const connection = await factory.openConnection(HEX_KEY);
  connection.execute('create table names (name text unique)');

  expect(connection.isCipherActive()).toBe(true);
  expect(connection.execute('insert into names values (?)', ['Metformin']).changeCount).toBe(1);
  expect(() => connection.execute('insert into names values (?)', ['Metformin'])).toThrow('UNIQUE');
  expect(connection.execute('select name from names')).toMatchObject({
    columnNames: ['name'],
    rows: [['Metformin']],
  });
  expect(openStatements.size).toBe(0);
  connection.close();

  const otherKeyConnection = openSqlCipherFile(join(directory, 'dosewren.db'), '00'.repeat(32));
  expect(() => otherKeyConnection.execute('select name from names')).toThrow('not a database');
  otherKeyConnection.close();
  expect(await factory.hasDatabase()).toBe(true);
  await factory.deleteDatabase();
  expect(readdirSync(directory)).toEqual([]);
});

test('the SQL adapter detects a build without SQLCipher', async () => {
  const connection = await createSqlAdapter({ hasCipher: false }).factory.openConnection(HEX_KEY);
  expect(connection.isCipherActive()).toBe(false);
  connection.close();
});

test.each([
  ['never started', 1, () => undefined],
  ['interrupted', 2, (_, directory) => rmSync(join(directory, 'dosewren.db'))],
  ['complete', 2, (factory) => factory.promoteStagingDatabase()],
])(
  'after a promotion that is %s, the SQL adapter opens version %i',
  async (_, expectedVersion, runPromotion) => {
    const { factory, directory } = createSqlAdapter();
    const journalPath = join(directory, 'dosewren.db-journal');
    writeSchemaVersion(await factory.openConnection(HEX_KEY), 1);
    writeSchemaVersion(await factory.openStagingConnection(HEX_KEY), 2);
    writeFileSync(journalPath, '');

    await runPromotion(factory, directory);
    expect(await factory.hasDatabase()).toBe(true);
    const connection = await factory.openConnection(HEX_KEY);
    expect(existsSync(journalPath)).toBe(expectedVersion === 1);
    expect(connection.execute('pragma user_version').rows).toEqual([[expectedVersion]]);
    connection.close();
  },
);

test('the key store keeps keys on this device only, readable after the first unlock', async () => {
  const secureStore = {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: jest.fn(async () => HEX_KEY),
    setItemAsync: jest.fn(),
    deleteItemAsync: jest.fn(),
  };
  const keyStore = createDeviceKeyStore(secureStore);
  await keyStore.setKey('databaseKey', HEX_KEY);
  expect(await keyStore.getKey('databaseKey')).toBe(HEX_KEY);
  await keyStore.deleteKey('databaseKey');

  expect(secureStore.setItemAsync).toHaveBeenCalledWith('databaseKey', HEX_KEY, { keychainAccessible: 1 });
  expect(secureStore.deleteItemAsync).toHaveBeenCalledWith('databaseKey', { keychainAccessible: 1 });
});
