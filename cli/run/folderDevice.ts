/* What a phone gives the app, kept in a folder. */
import { randomUUID } from 'node:crypto';

import initSqlJs from 'sql.js';
import { WebSocket } from 'ws';

import type { FileStore } from '@/lib/base/files';
import { systemClock } from '@/lib/base/time/clock';
import { createSerialQueue } from '@/lib/base/time/serialQueue';
import { webSocketDial } from '@/lib/base/webSocketDial';
import { type JournalStore, openJournaledDriver } from '@/lib/db/journaledDriver';
import { openDatabase } from '@/lib/db/openDatabase';
import { withMemoryDatabase } from '@/lib/db/sqlJsDriver';
import type { Device, KeyValues } from '@/lib/session/session';

import { folderFiles } from './folderFiles';
import { nodeImaging } from '../imaging';

const RECORDS = 'records';
const VALUES = 'values.json';

/** Files under rising numbers. The newest database stands for all before it, so writing it is the commit. */
function journalStore(files: FileStore): JournalStore {
  const enqueue = createSerialQueue();
  const paths: string[] = [];
  let lastNumber = 0;

  async function add(extension: string, bytes: Uint8Array): Promise<void> {
    const path = `${RECORDS}/${String(++lastNumber).padStart(12, '0')}.${extension}`;
    await files.write(path, bytes);
    paths.push(path);
  }

  return {
    async read() {
      const names = (await files.list(RECORDS))
        .filter((name) => /^\d+\.(db|json)$/.test(name))
        .sort();
      lastNumber = parseInt(names.at(-1) ?? '0', 10);
      paths.push(...names.map((name) => `${RECORDS}/${name}`));
      const newest = paths.findLastIndex((path) => path.endsWith('.db'));
      const journal: Uint8Array[] = [];
      for (const path of paths.slice(newest + 1)) journal.push(await files.read(path));
      return { file: newest < 0 ? undefined : await files.read(paths[newest]!), journal };
    },
    append: (entry) => enqueue(() => add('json', entry)),
    replaceFile: (file) =>
      enqueue(async () => {
        await add('db', file);
        await files.remove(...paths.splice(0, paths.length - 1));
      }),
  };
}

async function keyValuesIn(files: FileStore): Promise<KeyValues> {
  const text = (await files.list('.')).includes(VALUES)
    ? Buffer.from(await files.read(VALUES)).toString()
    : '{}';
  const values = JSON.parse(text) as Record<string, string | undefined>;
  const enqueue = createSerialQueue();
  const set = (key: string, value?: string): Promise<void> => {
    values[key] = value;
    return enqueue(() => files.write(VALUES, Buffer.from(JSON.stringify(values))));
  };
  return { getItem: async (key) => values[key] ?? null, setItem: set, removeItem: set };
}

export async function openFolderDevice(folder: string): Promise<Device> {
  const files = folderFiles(folder);
  const db = await openDatabase(await openJournaledDriver(initSqlJs(), journalStore(files)));
  const keyValues = await keyValuesIn(files);
  return {
    storage: {
      db,
      files,
      clock: systemClock,
      newId: randomUUID,
      withScratch: async (work) => withMemoryDatabase(await initSqlJs(), work),
    },
    keyValues,
    dial: webSocketDial(WebSocket as unknown as typeof globalThis.WebSocket),
    imaging: nodeImaging(files),
  };
}
