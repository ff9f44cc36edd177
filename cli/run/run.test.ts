import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readFileSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { aMission, aPose, aProfile, aStep } from '@test/support/builders';
import { readPage } from '@test/support/exports';

import { type ServedSimulator, serveSimulator } from '../serveSimulator';

let folder: string;
let served: ServedSimulator;
const children: ChildProcess[] = [];

beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), 'run-'));
  served = await serveSimulator({ port: 0 });
  const { x, y } = served.simulator.pose();
  const missions = [
    aMission(
      [
        aStep('waypoint', { label: 'Pump', pose: aPose(x + 0.6, y) }),
        aStep('capture', { retries: 3 }),
      ],
      {
        name: 'Short',
      },
    ),
    aMission(
      [2, 0].map((metres) => aStep('waypoint', { pose: aPose(x + metres, y) })),
      { name: 'Endless', loop: true },
    ),
  ].map(({ id: _id, ...mission }) => mission);
  const profile = aProfile({ host: '127.0.0.1', port: served.port });
  const content = {
    format: 'robot-navigation-control profile',
    version: 1,
    profile,
    bookmarks: [],
    missions,
  };
  writeFileSync(join(folder, 'robot.json'), JSON.stringify(content));
});

afterEach(async () => {
  for (const child of children.splice(0)) child.kill('SIGKILL');
  await served.close();
  rmSync(folder, { recursive: true });
});

function run(...options: string[]) {
  const words = [
    'run',
    join(folder, 'robot.json'),
    '--out',
    join(folder, 'out'),
    '--json',
    ...options,
  ];
  const child = spawn(process.execPath, ['--import', 'tsx', 'cli/main.ts', ...words]);
  children.push(child);
  const events: Record<string, string>[] = [];
  createInterface(child.stdout).on('line', (line) => events.push(JSON.parse(line)));
  return { child, events, exitCode: once(child, 'close').then(([code]) => code) };
}

async function untilDriving({ child, events }: ReturnType<typeof run>) {
  await vi.waitUntil(
    () => served.simulator.log.goals.length > 0 || child.exitCode !== null,
    200_000,
  );
  expect(child.exitCode, JSON.stringify(events)).toBeNull();
}

test('a second copy is refused, and SIGTERM stops the robot', async () => {
  const first = run('--mission', 'Endless');
  await untilDriving(first);
  const second = run('--mission', 'Short');
  expect(await second.exitCode).toBe(2);
  expect(second.events).toMatchObject([{ text: 'Not started. Another run is using this folder.' }]);
  expect(readFileSync(join(folder, 'out/not-started.txt'), 'utf8')).toContain('Another run');

  first.child.kill('SIGTERM');
  expect(await first.exitCode).toBe(1);
  expect(first.events.at(-1)).toMatchObject({
    event: 'ended',
    summary: { endCode: 'signal', endMessage: 'It got SIGTERM' },
  });
  expect(served.simulator.liveGoals()).toEqual([]);
  expect(existsSync(join(folder, 'out/history/lock'))).toBe(false);
});

test('a killed run is closed by the next, which brings back its photo', async () => {
  const killed = run('--mission', 'Endless');
  await untilDriving(killed);
  killed.child.kill('SIGKILL');
  await killed.exitCode;
  utimesSync(join(folder, 'out/history/lock'), 0, 0);

  const { events, exitCode } = run('--mission', 'short');
  expect(await exitCode, JSON.stringify(events)).toBe(0);
  const [earlier, progress] = events.filter(({ event }) => event !== 'finding');
  expect(earlier).toMatchObject({ event: 'earlierRun', summary: { endCode: 'killed' } });
  expect(progress?.text).toContain('Waypoint 1 of 1 · Pump');
  expect(readPage(readFileSync(events.at(-1)!.report!)).pictures().length).toBeGreaterThan(0);
});

test('a missing option is a run that could not start', async () => {
  expect(await run().exitCode).toBe(2);
});
