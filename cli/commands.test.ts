import { type ChildProcess, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, afterEach, describe, expect, it } from 'vitest';
import { WebSocket } from 'ws';

import { aPose } from '@test/support/builders';

import { loadFrames } from './loadFrames';
import { serveConsole } from './serveConsole';

const MAIN = ['--import', 'tsx', 'cli/main.ts'];
const folder = mkdtempSync(join(tmpdir(), 'cli-'));
let child: ChildProcess | undefined;

afterEach(() => void child?.kill());
afterAll(() => rmSync(folder, { recursive: true }));

describe('sim', () => {
  it('listens on loopback with the faults asked for', async () => {
    const options = '--port 0 --bridge humble --fault stamped-velocity namespaced --bandwidth 0,5';
    child = spawn(process.execPath, [...MAIN, 'sim', ...options.split(' ')]);
    const [firstLines] = await once(child.stdout!, 'data');
    const socket = new WebSocket(/ws:\/\/127\.0\.0\.1:\d+/.exec(String(firstLines))![0]);
    await once(socket, 'open');
    const args = { topic: '/robot1/cmd_vel' };
    socket.send(JSON.stringify({ op: 'call_service', service: '/rosapi/topic_type', args }));
    const [reply] = await once(socket, 'message');
    expect(JSON.parse(String(reply)).values.type).toBe('geometry_msgs/msg/TwistStamped');
    socket.close();
  });

  it.each([
    [['--port', '70000'], 'Enter a whole number from 0 to 65535'],
    [['--map', 'nowhere.yaml'], 'Cannot use nowhere.yaml: it does not exist'],
  ])('refuses %s in one line', (options, message) => {
    const { status, stderr } = spawnSync(process.execPath, [...MAIN, 'sim', ...options]);
    expect(status).toBe(1);
    expect(String(stderr).trim().split('\n')).toEqual([expect.stringContaining(message)]);
  });
});

it("shows a folder's pictures by place, and refuses what is not one", () => {
  expect(() => loadFrames(folder)).toThrow('it holds no JPEG or PNG file');
  const jpeg = (last: number) => Buffer.from([0xff, 0xd8, 0xff, last]);
  for (const number of [0, 1, 2]) writeFileSync(join(folder, `${number}.JPG`), jpeg(number));
  const pictureAt = loadFrames(folder);
  expect([-2, 0, 0.1, 2].map((x) => pictureAt(aPose(x, 0)))).toEqual([2, 0, 0, 1].map(jpeg));
  writeFileSync(join(folder, 'notes.png'), 'text');
  expect(() => loadFrames(folder)).toThrow('notes.png: it is not a JPEG or PNG');
});

it('serves the one page for every route, and 404 for a missing file', async () => {
  await expect(serveConsole(folder)).rejects.toThrow('npm run export:web');
  writeFileSync(join(folder, 'index.html'), 'the console');
  const { port, close } = await serveConsole(folder);
  const get = (path: string) => fetch(`http://127.0.0.1:${port}${path}`);
  expect(await (await get('/mission?id=1.5')).text()).toBe('the console');
  expect((await get('/gone.js')).status).toBe(404);
  await close();
});
