import { spawnSync } from 'node:child_process';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { hasPython, picked } from '@test/support/exports';
import { sized } from '@test/support/sizes';

import { listZip, readZipEntry } from './readZip';
import { writeZip } from './writeZip';

/** It holds the signatures by which a streaming reader would find a file's end. */
const PHOTO = Buffer.from('\xff\xd8PK\x07\x08PK\x03\x04PK\x05\x06\xff\xd9', 'latin1');
const TEXT = Buffer.from('{"label":"Pompe n°3"}\n'.repeat(50));

async function zipOf(files: readonly (readonly [path: string, bytes: Buffer])[]) {
  const pieces: Uint8Array[] = [];
  const zip = writeZip(async (bytes) => void pieces.push(bytes));
  for (const [path, bytes] of files) await zip.add(path, bytes, { at: 0, isText: bytes === TEXT });
  await zip.end();
  return Buffer.concat(pieces);
}

async function unzip(bytes: Uint8Array) {
  const files: Record<string, Buffer> = {};
  for (const entry of await listZip(picked(bytes))) {
    files[entry.path] = Buffer.from(await readZipEntry(picked(bytes), entry));
  }
  return files;
}

function python(script: string, input: Buffer) {
  const header = 'import io, sys, zipfile\ndata = sys.stdin.buffer.read()\n';
  const { stdout, stderr } = spawnSync('python3', ['-c', header + script], { input });
  expect(String(stderr)).toBe('');
  return stdout;
}

test.runIf(hasPython).each([2, 66_000])(
  'Python reads what is written, at %i files',
  async (count) => {
    const photos = Array.from({ length: count - 1 }, (_, at) => [`${at}.jpg`, PHOTO] as const);
    const zip = await zipOf([...photos, ['泵/a.json', TEXT]]);
    const script = `archive = zipfile.ZipFile(io.BytesIO(data))
sys.stdout.buffer.write(b'%d' % len(archive.namelist()) + archive.read('0.jpg') + archive.read('\\u6cf5/a.json'))`;
    expect(python(script, zip)).toEqual(Buffer.concat([Buffer.from(`${count}`), PHOTO, TEXT]));
    expect(await listZip(picked(zip))).toHaveLength(count);
  },
);

test.runIf(hasPython)(
  'what Python writes is read, with its sizes in ZIP64 fields and a comment',
  async () => {
    const script = `zipfile.ZIP64_LIMIT = 5
with zipfile.ZipFile(sys.stdout.buffer, 'w', zipfile.ZIP_DEFLATED) as archive:
  archive.comment = b'From the lab'
  for name in 'ab': archive.writestr(name, data)`;
    expect(await unzip(python(script, TEXT))).toEqual({ a: TEXT, b: TEXT });
  },
);

test('a cut or changed archive is refused in plain words, or gives its files unchanged', async () => {
  const zip = await zipOf([
    ['a.jpg', PHOTO],
    ['b.json', TEXT],
  ]);
  const place = fc.nat(zip.length - 1);
  const cut = place.map((end) => zip.subarray(0, end));
  const changed = fc
    .tuple(place, fc.nat(255))
    .map(([at, byte]) => Buffer.from(zip).fill(byte, at, at + 1));
  await fc.assert(
    fc.asyncProperty(fc.oneof(cut, changed), (bytes) =>
      unzip(bytes).then(
        (files) =>
          Object.values(files).forEach((file) => expect([PHOTO, TEXT]).toContainEqual(file)),
        (error: Error) =>
          void expect(error.message).toMatch(/damaged|cannot be read|64 MB at most/),
      ),
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('a list of files over 64 MB, as of 340,000 photos and their thumbnails, is read back', async () => {
  const count = sized(1200, 680_000);
  const nameLength = Math.ceil((66 * 2 ** 20) / count) - 46;
  const pieces: Uint8Array[] = [];
  const zip = writeZip(async (bytes) => void pieces.push(bytes));
  for (let index = 0; index < count; index++)
    await zip.add(String(index).padStart(nameLength, '0'), Uint8Array.of(index), { at: 0 });
  await zip.end();
  const file = picked(Buffer.concat(pieces));
  const entries = await listZip(file);
  expect(entries).toHaveLength(count);
  expect(await readZipEntry(file, entries.at(-1)!)).toEqual(Buffer.of(count - 1));
});
