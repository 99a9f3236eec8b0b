import migrations from '@/drizzle/migrations.json';
import { migrateDatabase } from '@/lib/core/db/migrateDatabase';
import {
  addSampleRecords,
  createBackupBytes,
  createFastCryptoApp,
  dumpRecords,
  hashStoredFiles,
  restoreBackup,
} from '@/test/support/backup';
import { addMedicine } from '@/test/support/medicines';

/** Makes every SQL statement that matches `statementPattern`, and every file operation, a step that can be made to fail. */
async function createFaultInjectingApp(statementPattern = /^(begin|insert|update|delete|commit)/) {
  const app = await createFastCryptoApp();
  const { fileStore, sqlConnectionFactory } = app.services;
  let remainingStepCount = Infinity;

  function countStep() {
    if (remainingStepCount-- === 0) throw new Error('Injected failure');
  }
  function interceptMethod(service, methodName: string, wrapResult = (result) => result) {
    const method = service[methodName];
    service[methodName] = async (...methodArguments) => {
      countStep();
      return wrapResult(await method(...methodArguments));
    };
  }
  const wrapConnection = (connection) => ({
    ...connection,
    execute(sqlText: string, parameters) {
      if (statementPattern.test(sqlText)) countStep();
      return connection.execute(sqlText, parameters);
    },
  });
  interceptMethod(fileStore, 'writeFile');
  interceptMethod(sqlConnectionFactory, 'openConnection', wrapConnection);
  interceptMethod(sqlConnectionFactory, 'openStagingConnection', wrapConnection);
  // The promotion is the last step of a restore.
  interceptMethod(sqlConnectionFactory, 'promoteStagingDatabase', () => (remainingStepCount = Infinity));
  await app.relaunch();

  /** Fails each step in turn until `runOperation` succeeds. Returns the number of steps. */
  async function failEachStep(runOperation: () => unknown, readState = () => dumpRecords(app)) {
    const initialState = await readState();
    for (let stepIndex = 0; ; stepIndex += 1) {
      remainingStepCount = stepIndex;
      const [result] = await Promise.allSettled([(async () => runOperation())()]);
      const wasFailureInjected = remainingStepCount < 0;
      remainingStepCount = Infinity;
      expect(result.status).toBe(wasFailureInjected ? 'rejected' : 'fulfilled');
      if (!wasFailureInjected) return stepIndex;
      expect(await readState()).toEqual(initialState);
    }
  }
  return { app, failEachStep };
}

test('a failure at any write step of Take changes nothing', async () => {
  const { app, failEachStep } = await createFaultInjectingApp();
  const metformin = addMedicine(app);
  expect(await failEachStep(() => metformin.applyAction('take', '08:00'))).toBeGreaterThanOrEqual(3);
  expect(metformin.describeDay()).toEqual(['08:00 taken', '20:00 pending']);
});

test('a failure at any write step of an edit changes nothing', async () => {
  const { app, failEachStep } = await createFaultInjectingApp();
  const metformin = addMedicine(app);
  expect(
    await failEachStep(() => metformin.saveEdit({ name: 'Renamed', times: ['09:00'] })),
  ).toBeGreaterThanOrEqual(6);
  expect(metformin.describeDay()).toEqual(['09:00 pending']);
});

test('a failure at any step of a migration leaves the file byte-identical, and a table rebuild keeps its rows', async () => {
  const { app, failEachStep } = await createFaultInjectingApp(/^(?!select|rollback|pragma foreign_keys)/);
  const doseCount = addMedicine(app).listDoses().length;
  await app.runtime.stop();
  const connection = await app.services.sqlConnectionFactory.openConnection(
    await app.services.keyStore.getKey('databaseKey'),
  );
  const laterMigrations = [
    ['alter table doses add column remark text', "update doses set remark = 'migrated'"],
    [
      'create table rebuilt (id text primary key, name text)',
      'insert into rebuilt select id, name from medicines',
      'drop table medicines',
      'alter table rebuilt rename to medicines',
    ],
  ];

  const stepCount = await failEachStep(
    () => migrateDatabase(connection, [...migrations, ...laterMigrations]),
    () => hashStoredFiles(app.dataDirectory),
  );
  expect(stepCount).toBeGreaterThanOrEqual(10);
  expect(connection.execute("select count(*) from doses where remark = 'migrated'").rows).toEqual([
    [doseCount],
  ]);
  connection.close();
});

test('a failure at any write step of a restore changes no record, photo or reminder', async () => {
  const sourceApp = await createFastCryptoApp();
  await addSampleRecords(sourceApp);
  const backupBytes = await createBackupBytes(sourceApp);
  const { app, failEachStep } = await createFaultInjectingApp();
  await addSampleRecords(app);

  const readState = async () => [
    await dumpRecords(app),
    app.services.reminders.getState().pendingNotifications,
  ];
  expect(await failEachStep(() => restoreBackup(app, backupBytes), readState)).toBeGreaterThanOrEqual(20);
  expect((await dumpRecords(app)).medicines).toEqual((await dumpRecords(sourceApp)).medicines);
  expect(hashStoredFiles(app.dataDirectory).map(([path]) => path)).toEqual([
    'dosewren.db',
    expect.stringMatching(/^files/),
  ]);
});
