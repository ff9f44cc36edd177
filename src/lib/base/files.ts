import type { OnProgress } from './time/progress';

/** The app's document folder. Paths are relative to it, with `/` between their parts. */
export interface FileStore {
  /** Atomic: a reader finds the whole file or none. Makes its folders. Rejects on a full disk. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** For many small files, where a store has a quicker way than one by one. */
  writeAll?(files: readonly [path: string, bytes: Uint8Array][]): Promise<void>;
  /** Rejects where there is no such file. */
  read(path: string): Promise<Uint8Array>;
  /** The names of the files directly in a folder. A missing folder has none. */
  list(folder: string): Promise<string[]>;
  /** These two accept what is already gone. */
  remove(...paths: string[]): Promise<void>;
  removeFolder(folder: string): Promise<void>;
  /** Null where the platform cannot say. */
  freeBytes(): Promise<number | null>;
}

/** All of a profile's files lie under this folder, and are deleted with it. */
export function profileFolder(profileId: string): string {
  return `profiles/${profileId}`;
}

export const folderOf = (path: string): string => path.slice(0, path.lastIndexOf('/'));

/** A file that the user picked. Its size comes first, so that a huge one is never read. */
export interface IncomingFile {
  byteCount: number;
  /** The whole file by default. `end` is not past its size. */
  read(start?: number, end?: number): Promise<Uint8Array>;
}

export function readText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new Error('This file is not UTF-8 text. If it was edited, save it again as UTF-8.', {
      cause,
    });
  }
}

/** A file made for the share sheet or a download, in pieces so that it is never whole in memory. */
export interface OutgoingFile {
  name: string;
  mimeType: string;
  writeTo(append: (bytes: Uint8Array) => Promise<void>, onProgress?: OnProgress): Promise<void>;
}

const MAX_NAME_CHARACTERS = 50;

/** A user's text as one part of a file name that every file system takes. */
export function safeFileName(text: string): string {
  const visible = text.replace(/\u200D|\uFE0E|\uFE0F/gu, '');
  const plain = visible.replace(/[\p{Cc}\p{Cf}\\/:*?"<>|]+/gu, '_').replace(/\s+/g, ' ');
  const short = [...plain].slice(0, MAX_NAME_CHARACTERS).join('');
  const name = short.replace(/^[. -]+|[. ]+$/g, '');
  if (/^_*$/.test(name)) return 'unnamed';
  return /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i.test(name) ? `_${name}` : name;
}

export function wholeFile(name: string, mimeType: string, bytes: Uint8Array): OutgoingFile {
  return { name, mimeType, writeTo: (append) => append(bytes) };
}
