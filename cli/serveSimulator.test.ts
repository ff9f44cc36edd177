import { once } from 'node:events';

import { afterEach, expect, it, vi } from 'vitest';
import { WebSocket } from 'ws';

import { type ServedSimulator, serveSimulator } from './serveSimulator';

let served: ServedSimulator;
afterEach(() => served.close());

const dial = () => new WebSocket(`ws://127.0.0.1:${served.port}`);
const eventually = (check: () => void) => vi.waitFor(check, { timeout: 20_000 });

async function open() {
  const socket = dial();
  await once(socket, 'open');
  return socket;
}

it('answers over a real socket, and forgets it once closed', async () => {
  served = await serveSimulator();
  const socket = await open();
  socket.send(JSON.stringify({ op: 'call_service', id: 'a', service: '/trigger_ok' }));
  const [reply] = await once(socket, 'message');
  expect(JSON.parse(String(reply))).toMatchObject({ id: 'a', values: { success: true } });
  socket.close();
  await eventually(() => expect(served.simulator.socketCount()).toBe(0));
});

it('delivers what was written just before a close', async () => {
  served = await serveSimulator({ latencyMs: 20 });
  const socket = await open();
  for (const x of [0.2, 0]) {
    socket.send(JSON.stringify({ op: 'publish', topic: '/cmd_vel', msg: { linear: { x } } }));
  }
  socket.close();
  await eventually(() =>
    expect(served.simulator.log.velocities.map(({ linear }) => linear)).toEqual([0.2, 0]),
  );
});

it('drops sockets, refuses dials and holds a handshake', async () => {
  served = await serveSimulator();
  const { simulator } = served;
  const closed = once(await open(), 'close');
  simulator.dropSockets();
  expect((await closed)[0]).toBe(1006);

  simulator.refuseDials();
  await expect(open()).rejects.toThrow();
  simulator.refuseDials(false);

  simulator.stall();
  const held = dial();
  await eventually(() => expect(simulator.socketCount()).toBe(1));
  expect(held.readyState).toBe(WebSocket.CONNECTING);
  simulator.resume();
  await once(held, 'open');
});

it('forgets a client that gave up on a held handshake', async () => {
  served = await serveSimulator();
  served.simulator.stall();
  const held = dial().on('error', () => {});
  await eventually(() => expect(served.simulator.socketCount()).toBe(1));
  held.terminate();
  served.simulator.resume();
  await eventually(() => expect(served.simulator.socketCount()).toBe(0));
});

it('says that a port is in use', async () => {
  served = await serveSimulator();
  await expect(serveSimulator({ port: served.port })).rejects.toThrow(
    `Port ${served.port} is in use`,
  );
});
