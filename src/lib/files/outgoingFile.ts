/** A file made for the share sheet or a download, in pieces so that it is never whole in memory. */
export interface OutgoingFile {
  name: string;
  mimeType: string;
  writeTo(append: (bytes: Uint8Array) => Promise<void>): Promise<void>;
}

const MAX_NAME_CHARACTERS = 50;

/** A user's text as one part of a file name that every file system takes. */
export function safeFileName(text: string): string {
  const plain = text.replace(/[\p{Cc}\p{Cf}\\/:*?"<>|]+/gu, '_').replace(/\s+/g, ' ');
  const short = [...plain].slice(0, MAX_NAME_CHARACTERS).join('');
  const name = short.replace(/^[. -]+|[. ]+$/g, '');
  const isWindowsDevice = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i.test(name);
  return name === '' || isWindowsDevice ? `_${name}` : name;
}

export function wholeFile(name: string, mimeType: string, bytes: Uint8Array): OutgoingFile {
  return { name, mimeType, writeTo: (append) => append(bytes) };
}
