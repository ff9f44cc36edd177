import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { openEventCommand } from './eventCommand';

const PATIENT = {
  turnMs: 60_000,
  runningCount: 2,
  waitingCount: 3,
  runMs: 60_000,
  partingMs: 60_000,
};

let folder: string;
beforeEach(() => void (folder = mkdtempSync(join(tmpdir(), 'events-'))));
afterEach(() => rmSync(folder, { recursive: true }));

const textsIn = (name: string) =>
  readFileSync(join(folder, name), { encoding: 'utf8', flag: 'a+' })
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line).text);

test('events come in order, and their text never reaches the shell', async () => {
  const command = openEventCommand(`cat >> ${folder}/events`, expect.unreachable, PATIENT);
  const texts = [`$(touch ${folder}/made)`, `'; touch ${folder}/made; "`, 'Pompe\nn°3'];
  for (const text of texts) command.tell({ event: 'notStarted', text });
  await command.close();
  expect(textsIn('events')).toEqual(texts);
  expect(existsSync(join(folder, 'made'))).toBe(false);
});

test('a command that fails, or reads nothing, is reported and holds up no other', async () => {
  const warnings: string[] = [];
  const command = openEventCommand('exit 3', (words) => warnings.push(words), PATIENT);
  command.tell({ event: 'notStarted', text: 'x'.repeat(1e6) });
  command.tell({ event: 'storageFull', text: '' });
  await command.close();
  expect(warnings).toEqual([
    'The command for “notStarted” failed: it ended with 3',
    'The command for “storageFull” failed: it ended with 3',
  ]);
});

test('commands that hang do not pile up, and are ended', async () => {
  const warnings: string[] = [];
  const command = openEventCommand(
    `cat >> ${folder}/events; sleep 600`,
    (words) => warnings.push(words),
    { ...PATIENT, turnMs: 1, partingMs: 1 },
  );
  for (const text of 'abcde') command.tell({ event: 'notStarted', text });
  await vi.waitUntil(() => textsIn('events').length === 2, 60_000);
  await command.close();
  await vi.waitUntil(() => warnings.length === 4, 60_000);
  expect(textsIn('events').sort()).toEqual(['a', 'c']);
  expect(warnings[0]).toContain('missed this: b');
  expect(warnings[3]).toContain('SIGKILL');
});
