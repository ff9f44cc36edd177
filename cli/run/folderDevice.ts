/* What a phone gives the app, kept in a folder. */
import { randomUUID } from 'node:crypto';

import { WebSocket } from 'ws';

import type { FileStore } from '@/lib/base/files';
import { systemClock } from '@/lib/base/time/clock';
import { createSerialQueue } from '@/lib/base/time/serialQueue';
import { webSocketDial } from '@/lib/base/webSocketDial';
import type { Device, KeyValues } from '@/lib/session/device';

import { openFolderDatabase, withScratchIn } from './folderDatabase';
import { folderFiles } from './folderFiles';
import { nodeImaging, type PixelWork } from '../imaging';
import { startThread } from '../threads/startThread';

const VALUES = 'values.json';
/** A small heap is swept often, so that decoded photos, which lie outside it, do not pile up. */
const IMAGING_HEAP_MB = 48;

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

/** The caller holds the folder's lock. A kill in place of `close` loses nothing. */
export async function openFolderDevice(
  folder: string,
): Promise<Device & { close(): Promise<void> }> {
  const files = folderFiles(folder);
  const { db, close } = await openFolderDatabase(folder);
  const keyValues = await keyValuesIn(files);
  return {
    storage: {
      db,
      files,
      clock: systemClock,
      newId: randomUUID,
      withScratch: (work) => withScratchIn(folder, work),
    },
    keyValues,
    close,
    dial: webSocketDial(WebSocket as unknown as typeof globalThis.WebSocket),
    imaging: nodeImaging(files, startThread<PixelWork>('imagingThread', IMAGING_HEAP_MB)),
  };
}
