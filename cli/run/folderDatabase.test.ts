import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { unzipSync } from 'fflate';
import { afterEach, beforeEach, expect, test } from 'vitest';

import { importFile } from '@/lib/backup/importFile';
import { listMissionSummaries } from '@/lib/db/missions';
import { listRunPhotos } from '@/lib/db/photos';
import { readRun } from '@/lib/db/runRecords';
import { listRuns } from '@/lib/db/runs';
import { picked } from '@test/support/exports';
import { sized } from '@test/support/sizes';

import { openFolderDatabase } from './folderDatabase';
import { openFolderDevice } from './folderDevice';

/** Release 0.2 ran the first backup into it, and then refused the second for its “Patrol 2”. */
const OLD = unzipSync(readFileSync('test/fixtures/folder-v2.zip'));

let folder: string;
beforeEach(() => void (folder = mkdtempSync(join(tmpdir(), 'folder-'))));
afterEach(() => rmSync(folder, { recursive: true }));

function oldFolderWith(journalEntry: string) {
  const journal = { 'history/records/000000000033.json': journalEntry };
  for (const [path, bytes] of Object.entries({ ...OLD, ...journal })) {
    mkdirSync(dirname(join(folder, path)), { recursive: true });
    writeFileSync(join(folder, path), bytes);
  }
  return join(folder, 'history');
}

test('a folder of release 0.2 opens whole, with its journal, and takes the name in its file', async () => {
  const history = oldFolderWith(JSON.stringify([['UPDATE photos SET note = ?', ['Journaled']]]));
  await (await openFolderDevice(history)).close();
  expect(existsSync(join(history, 'records'))).toBe(false);

  const { storage, close } = await openFolderDevice(history);
  const { db, files } = storage;
  const names = async () => (await listMissionSummaries(db, 'profile')).map(({ name }) => name);
  expect(await names()).toEqual(['Patrol', 'Patrol 2']);
  await importFile(storage, picked(OLD['second-backup.zip']!), { follows: true });
  expect(await names()).toEqual(['Patrol']);

  const [run] = await listRuns(db, { profileId: 'profile' }, 9);
  expect(await readRun(db, run!.id)).toMatchObject({
    laps: [[{ state: 'succeeded' }, { state: 'succeeded' }]],
  });
  const [photo] = await listRunPhotos(db, run!.id);
  expect(photo).toMatchObject({ stepLabel: 'Dial', note: 'Journaled' });
  expect(await files.read(photo!.filePath)).toHaveLength(photo!.byteCount);
  await close();
});

test('a damaged old folder is left as it is', async () => {
  const history = oldFolderWith('[["UPDATE');
  await expect(openFolderDatabase(history)).rejects.toThrow('left untouched');
  expect(['records', 'records.db'].map((name) => existsSync(join(history, name)))).toEqual([
    true,
    false,
  ]);
});

/** Each transaction outgrows SQLite's cache, so part of it is on disk before its commit. */
const WRITER = `
  const { openFolderDatabase } = require('./cli/run/folderDatabase.ts');
  openFolderDatabase(process.argv[1]).then(async ({ db }) => {
    for (;;) {
      const [{ count }] = await db.write([], async (sql) => {
        await sql.run('UPDATE ballast SET count = count + 1, bytes = randomblob(2000)');
        return sql.all('SELECT max(count) AS count FROM ballast');
      });
      require('node:fs').writeSync(1, count + ' ');
    }
  });`;

test('a kill loses no commit, and leaves no half of a transaction', async () => {
  const first = await openFolderDatabase(folder);
  await first.db.write([], (sql) =>
    sql.run(`CREATE TABLE ballast AS WITH RECURSIVE rows (n) AS (
      SELECT 1 UNION ALL SELECT n + 1 FROM rows WHERE n < 2000
    ) SELECT 0 AS count, randomblob(2000) AS bytes FROM rows`),
  );
  await first.close();
  for (let kill = 0; kill < sized(3, 40); kill++) {
    const child = spawn(process.execPath, ['--require', 'tsx/cjs', '-e', WRITER, folder]);
    let printed = '';
    await once(
      child.stdout.on('data', (text) => (printed += text)),
      'data',
    );
    await setTimeout(13 * kill);
    child.kill('SIGKILL');
    await once(child, 'close');

    const { db, close } = await openFolderDatabase(folder);
    const counts = await db.all<{ count: number }>('SELECT DISTINCT count FROM ballast');
    expect(counts).toHaveLength(1);
    expect(counts[0]!.count).toBeGreaterThanOrEqual(Number(printed.trim().split(' ').at(-1)));
    await close();
  }
});
