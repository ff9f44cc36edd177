/** A file that the user picked. Its size comes first, so that a huge one is never read. */
export interface IncomingFile {
  byteCount: number;
  read(): Promise<Uint8Array>;
}
