import { createServer } from 'node:http';
import type { Duplex } from 'node:stream';

import { type WebSocket, WebSocketServer } from 'ws';

import { type Address, listen, shutDown } from './listen';
import { systemClock } from '../src/lib/base/time/clock';
import { createSimulator, type Simulator, type SimulatorOptions } from '../src/lib/sim/simulator';
import { createWarehouse } from '../src/lib/sim/world/warehouse';

export interface ServedSimulator {
  port: number;
  simulator: Simulator;
  close(): Promise<void>;
}

/** The simulator on a real WebSocket port, by default in the demo's warehouse. */
export async function serveSimulator(
  options: Partial<SimulatorOptions> & Address = {},
): Promise<ServedSimulator> {
  const { port, host, clock = systemClock, world = createWarehouse(), ...settings } = options;
  const simulator = createSimulator({ ...settings, clock, world });
  const webSockets = new WebSocketServer({ noServer: true });
  const streams = new Set<Duplex>();
  const server = createServer((_, response) => {
    response.writeHead(400).end('This is the simulated robot. Add its address in the app.\n');
  });

  // The handshake waits for the simulator's own network, so that stalls and refusals apply to it.
  server.on('upgrade', (request, stream, head) => {
    let client: WebSocket | undefined;
    const inner = simulator.dial(request.url ?? '', {
      onOpen: () =>
        webSockets.handleUpgrade(request, stream, head, (upgraded) => {
          client = upgraded;
          client.on('message', (data) => inner.send(data.toString()));
          client.on('error', () => stream.destroy());
        }),
      onText: (text) => client?.send(text),
      onBytes: (bytes) => client?.send(bytes),
      onClose: () => stream.destroy(),
    });
    streams.add(stream);
    stream.on('error', () => stream.destroy());
    stream.on('close', () => {
      streams.delete(stream);
      // ws reads the last frames out of the stream in its own listener, which runs after this one.
      setImmediate(() => inner.close());
    });
  });

  return {
    port: await listen(server, { port, host }),
    simulator,
    async close() {
      simulator.close();
      for (const stream of streams) stream.destroy();
      await shutDown(server);
    },
  };
}
