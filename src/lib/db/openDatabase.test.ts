import { describe, expect, test, vi } from 'vitest';

import { aProfile } from '@test/support/builders';
import { SQL, testStorage } from '@test/support/storage';

import type { Migration } from './migrations/migrations';
import { openDatabase } from './openDatabase';
import { listProfiles, putProfile } from './profiles';
import { sqlJsDriver } from './sqlJsDriver';

const V1 = ['CREATE TABLE notes (text TEXT)'];
const V2: Migration = [
  'ALTER TABLE notes ADD COLUMN tag TEXT',
  (sql) => sql.run('UPDATE notes SET tag = ?', ['old']),
];

describe('migrations', () => {
  test('only those not yet applied run, and the data is kept', async () => {
    const driver = sqlJsDriver(new SQL.Database());
    await openDatabase(driver, [V1]);
    await driver.run("INSERT INTO notes VALUES ('kept')");
    const db = await openDatabase(driver, [V1, V2]);
    expect(await db.all('SELECT * FROM notes')).toEqual([{ text: 'kept', tag: 'old' }]);
  });

  test('one that fails halfway changes nothing', async () => {
    const driver = sqlJsDriver(new SQL.Database());
    await expect(openDatabase(driver, [V1, [...V2, 'NOT SQL']])).rejects.toThrow();
    expect(await driver.all('PRAGMA user_version')).toEqual([{ user_version: 1 }]);
    await expect(openDatabase(driver, [V1, V2])).resolves.toBeDefined();
  });
});

describe('data that cannot be used is refused and left untouched', () => {
  async function expectRefused(file: Uint8Array, words: RegExp) {
    const { all } = sqlJsDriver(new SQL.Database(file));
    const write = vi.fn();
    const opening = openDatabase({ all, exec: write, run: write, transact: write });
    await expect(opening).rejects.toThrow('It has been left untouched');
    await expect(opening).rejects.toThrow(words);
    expect(write).not.toHaveBeenCalled();
  }

  test('from a newer version', async () => {
    const { sqlite } = await testStorage();
    sqlite.exec('PRAGMA user_version = 999');
    await expectRefused(sqlite.export(), /newer version/);
  });

  test('not a database', () => expectRefused(new Uint8Array(8192).fill(7), /damaged/));

  test('with a broken page', async () => {
    const file = (await testStorage()).sqlite.export();
    await expectRefused(file.fill(0xff, 4096, 8192), /damaged/);
  });
});

describe('transactions', () => {
  test('a failed one is rolled back, tells no listener, and does not block the next', async () => {
    const { db } = await testStorage();
    const changes: unknown[] = [];
    db.onChange((kinds) => changes.push(kinds));
    const failed = db.write(['runs'], async (sql) => {
      await putProfile(sql, aProfile({ id: 'lost' }));
      throw new Error('disk full');
    });
    const seenMeanwhile = listProfiles(db);
    const next = db.write(['profiles'], (sql) => putProfile(sql, aProfile({ id: 'kept' })));
    await expect(failed).rejects.toThrow('disk full');
    await next;
    expect((await seenMeanwhile).map(({ id }) => id)).toEqual(['profile']);
    expect((await listProfiles(db)).map(({ id }) => id)).toEqual(['profile', 'kept']);
    expect(changes).toEqual([['profiles']]);
  });
});
