/** The app's document folder. Paths are relative to it, with `/` between their parts. */
export interface FileStore {
  /** Atomic: a reader finds the whole file or none. Makes its folders. Rejects on a full disk. */
  write(path: string, bytes: Uint8Array): Promise<void>;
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
