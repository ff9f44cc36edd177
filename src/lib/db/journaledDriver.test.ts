import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { aBookmark, aProfile } from '@test/support/builders';
import { aPhoto } from '@test/support/photos';
import { sized } from '@test/support/sizes';
import { SQL } from '@test/support/storage';

import { putBookmark } from './bookmarks';
import type { Database } from './database';
import { type JournalStore, openJournaledDriver } from './journaledDriver';
import { MIGRATIONS } from './migrations/migrations';
import { openDatabase } from './openDatabase';
import { findPhoto, putPhoto, saveThumbnailPath } from './photos';
import { deleteProfileRecords, listProfiles, putProfile, saveProfile } from './profiles';

const MB = 1024 * 1024;

class MemoryStore implements JournalStore {
  file: Uint8Array | undefined;
  journal: Uint8Array[] = [];
  writtenBytes = 0;
  refuses: 'nothing' | 'files' | 'everything' = 'nothing';

  read = async () => ({ file: this.file?.slice(), journal: [...this.journal] });

  async append(entry: Uint8Array) {
    if (this.refuses === 'everything') throw new Error('Quota exceeded');
    this.writtenBytes += entry.length;
    this.journal.push(entry);
  }

  async replaceFile(file: Uint8Array) {
    if (this.refuses !== 'nothing') throw new Error('Quota exceeded');
    this.writtenBytes += file.length;
    Object.assign(this, { file, journal: [] });
  }

  holds = (text: string) =>
    [this.file!, ...this.journal].some((it) => Buffer.from(it).includes(text));
}

const open = async (store: JournalStore, migrations = MIGRATIONS) =>
  openDatabase(await openJournaledDriver(Promise.resolve(SQL), store), migrations);

async function storeOfSize(megabytes: number) {
  const store = new MemoryStore();
  await open(store);
  const sqlite = new SQL.Database(store.file);
  sqlite.run(`CREATE TABLE ballast AS SELECT zeroblob(${megabytes * MB})`);
  store.file = sqlite.export();
  store.writtenBytes = 0;
  return { store, db: await open(store) };
}

const names = async (db: Database) => (await listProfiles(db)).map(({ name }) => name);

test('a write that returns rows outlives a restart too', async () => {
  const { store, db } = await storeOfSize(2);
  await saveProfile(db, aProfile());
  await db.write(['photos'], (sql) => putPhoto(sql, aPhoto()));
  await saveThumbnailPath(db, 'photo', 'small.jpg');
  expect((await findPhoto(await open(store), 'photo'))?.thumbnailPath).toBe('small.jpg');
});

test('a small database is in its file as soon as a write resolves', async () => {
  const { store, db } = await storeOfSize(0);
  await saveProfile(db, aProfile());
  expect(store.journal).toEqual([]);
  expect(new SQL.Database(store.file).exec('SELECT id FROM profiles')[0]?.values).toEqual([
    ['profile'],
  ]);
});

test('a commit to a large one stores the same few bytes at ten times the size', async () => {
  const written = [];
  for (const megabytes of [2, 20]) {
    const { store, db } = await storeOfSize(megabytes);
    await saveProfile(db, aProfile());
    await db.tidy();
    expect(await names(await open(store))).toEqual(['Lab bot']);
    written.push(store.writtenBytes);
  }
  expect(written[1]).toBe(written[0]);
  expect(written[0]).toBeLessThan(2000);
});

test('tidying folds a long journal into the file, also one from an earlier start', async () => {
  const { store, db } = await storeOfSize(2);
  await db.write([], (sql) => sql.run('INSERT INTO deleted_profiles VALUES (?)', ['x'.repeat(MB)]));
  await (await open(store)).tidy();
  expect(store.journal).toEqual([]);
  const lengths = await (
    await open(store)
  ).all('SELECT length(id) AS length FROM deleted_profiles');
  expect(lengths).toEqual([{ length: MB }]);
});

describe('a deletion leaves no trace', () => {
  async function deleteFrom(megabytes: number) {
    const { store, db } = await storeOfSize(megabytes);
    await saveProfile(db, aProfile({ name: 'Secret' }));
    expect(store.holds('Secret')).toBe(true);
    await deleteProfileRecords(db, 'profile');
    return store;
  }

  test.each([0, 2])('at once, in a file of %i MB', async (megabytes) => {
    expect((await deleteFrom(megabytes)).holds('Secret')).toBe(false);
  });

  test('in a very large file once it is tidied, even after a restart', async () => {
    const store = await deleteFrom(20);
    expect(store.writtenBytes).toBeLessThan(2000);
    await (await open(store)).tidy();
    expect(store.holds('Secret')).toBe(false);
  });
});

test('a file that is mostly deleted records shrinks, and keeps the rest in order', async () => {
  const { store, db } = await storeOfSize(2);
  for (const id of ['c', 'gone', 'a', 'b']) await saveProfile(db, aProfile({ id, name: id }));
  await deleteProfileRecords(db, 'gone');
  await db.write([], (sql) => sql.run('DELETE FROM ballast'));
  expect(store.file!.length).toBeLessThanOrEqual((await storeOfSize(0)).store.file!.length + 8192);
  expect(await names(await open(store))).toEqual(['c', 'a', 'b']);
});

describe('data that cannot be used is refused and left untouched', () => {
  type Harm = (store: MemoryStore) => unknown;
  test.each<[string, Harm, RegExp]>([
    ['a broken file', (store) => store.file!.fill(0xff, 4096, 8192), /damaged/],
    ['a broken journal entry', (store) => store.journal[0]!.fill(7, 0, 9), /damaged/],
    ['a journal without its file', (store) => (store.file = undefined), /damaged/],
    ['a newer migration', (store) => open(store, [...MIGRATIONS, ['DROP TABLE maps']]), /newer/],
  ])('%s', async (_, harm, words) => {
    const { store, db } = await storeOfSize(2);
    await saveProfile(db, aProfile());
    await harm(store);
    const { writtenBytes } = store;
    await expect(open(store)).rejects.toThrow('It has been left untouched');
    await expect(open(store)).rejects.toThrow(words);
    expect(store.writtenBytes).toBe(writtenBytes);
  });
});

test('through failed saves and kills, what is read is what resolved and what reopens', async () => {
  const turn = fc.record({
    act: fc.constantFrom('add', 'add', 'delete', 'failHalfway', 'tidy', 'kill'),
    id: fc.constantFrom('a', 'b', 'c'),
    label: fc.string({ unit: 'grapheme' }),
    refuses: fc.constantFrom<MemoryStore['refuses']>('nothing', 'nothing', 'files', 'everything'),
  });
  const dump = (db: Database) =>
    Promise.all(['profiles', 'bookmarks'].map((it) => db.all(`SELECT rowid, * FROM ${it}`)));
  const turns = fc.array(turn, { minLength: 5, maxLength: 15 });
  const property = fc.asyncProperty(fc.constantFrom(0, 1), turns, async (megabytes, chosen) => {
    let { store, db } = await storeOfSize(megabytes);
    const expected = new Set<string>();
    for (const [at, { act, id, label, refuses }] of chosen.entries()) {
      store.refuses = refuses;
      const add = () =>
        db.write([], async (sql) => {
          await putProfile(sql, aProfile({ id, name: id }));
          await putBookmark(sql, aBookmark({ id: `${at}`, profileId: id, label }));
          if (act === 'failHalfway') throw new Error('Failed');
        });
      if (act === 'kill') db = await open(store);
      else if (act === 'tidy') await db.tidy().catch(() => undefined);
      else {
        const write = act === 'delete' ? deleteProfileRecords(db, id) : add();
        if (act === 'failHalfway' || refuses === 'everything') {
          await expect(write).rejects.toThrow();
        } else {
          await write;
          expected[act](id);
        }
      }
      expect(await names(db)).toEqual([...expected]);
    }
    expect(await dump(await open(store))).toEqual(await dump(db));
  });
  await fc.assert(property, { numRuns: sized(15, 60), seed: 7 });
});
