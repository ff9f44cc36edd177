/* Exported files, read back by programs that share no code with what wrote them. */
import { spawnSync } from 'node:child_process';

import { JSDOM } from 'jsdom';

import type { IncomingFile, OutgoingFile } from '@/lib/base/files';

export async function bytesOf(file: OutgoingFile) {
  const pieces: Buffer[] = [];
  await file.writeTo(async (bytes) => void pieces.push(Buffer.from(bytes)));
  return Buffer.concat(pieces);
}

export function picked(bytes: Uint8Array): IncomingFile {
  return { byteCount: bytes.length, read: async (start, end) => bytes.subarray(start, end) };
}

export function readPage(html: Buffer) {
  const { document } = new JSDOM(html).window;
  const all = (selector: string, root: ParentNode = document) => [
    ...root.querySelectorAll(selector),
  ];
  const texts = (selector: string, root?: ParentNode) =>
    all(selector, root).map(({ textContent }) => textContent.replace(/\s+/g, ' ').trim());
  const pictures = (root?: ParentNode) =>
    all('img', root).map((image) =>
      Buffer.from(image.getAttribute('src')!.replace(/^data:image\/\w+;base64,/, ''), 'base64'),
    );
  return { document, all, texts, pictures };
}

export const hasPython = spawnSync('python3', ['--version']).status === 0;

const READ_ARCHIVE = `
import base64, csv, io, json, sys, zipfile
archive = zipfile.ZipFile(io.BytesIO(sys.stdin.buffer.read()))
table = io.StringIO(archive.read('photos.csv').decode('utf-8-sig'), newline='')
files = [[name, base64.b64encode(archive.read(name)).decode()] for name in archive.namelist()]
print(json.dumps({'files': files, 'rows': list(csv.DictReader(table))}))
`;

/** By Python's zipfile, which checks each CRC, and its csv. */
export function readArchive(zip: Buffer) {
  const python = spawnSync('python3', ['-c', READ_ARCHIVE], { input: zip, maxBuffer: 2 ** 28 });
  if (python.status !== 0) throw new Error(String(python.stderr));
  const { files, rows } = JSON.parse(String(python.stdout)) as {
    files: [string, string][];
    rows: Record<string, string>[];
  };
  const contents = new Map(files.map(([name, base64]) => [name, Buffer.from(base64, 'base64')]));
  return { names: files.map(([name]) => name), contents, rows };
}
