import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { Command, Help, Option } from 'commander';

import { LOOPBACK } from './listen';
import { loadFrames } from './loadFrames';
import { loadMap } from './loadMap';
import { runOnboard } from './onboard/onboardCommand';
import { hostOption, numberIn, portOption, urlOf } from './options';
import { serveSimulator } from './serveSimulator';
import { type BridgeKind, BRIDGES } from '../src/lib/sim/bridge/kinds';
import { type Fault, FAULTS } from '../src/lib/sim/faults';
import { createGaugeHall } from '../src/lib/sim/world/gaugeHall';
import { createWarehouse } from '../src/lib/sim/world/warehouse';
import { withGaugeCovered, type World } from '../src/lib/sim/world/world';

interface SimOptions {
  map?: string;
  frames?: string;
  gauges?: number;
  cover?: number;
  port: number;
  host: string;
  bridge: BridgeKind;
  fault?: Fault[];
  bandwidth?: number;
  latency?: number;
  speed?: number;
  slam?: boolean;
  unknownBlocked?: boolean;
  rosapi: boolean;
  onboard?: boolean;
}

const FAULT_LIST = Object.entries(FAULTS).map(([name, scene]) => `  ${name.padEnd(20)}${scene}`);

function worldOf({ map, gauges, cover }: SimOptions): World {
  if (map !== undefined) return { grid: loadMap(map) };
  return withGaugeCovered(
    gauges === undefined ? createWarehouse() : createGaugeHall(gauges),
    cover,
  );
}

const EVERY_ADDRESS = ['', '0.0.0.0', '::'];

/** The simulated robot starts afresh each time, and so does its runner. */
async function runRunnerBeside(host: string, port: number): Promise<void> {
  const dir = mkdtempSync(join(tmpdir(), 'simulated-runner-'));
  process.on('exit', () => rmSync(dir, { recursive: true, force: true }));
  await runOnboard({ dir, port, host: EVERY_ADDRESS.includes(host) ? LOOPBACK : host });
}

async function runSim(options: SimOptions): Promise<void> {
  const { frames, host, bridge, fault: faults = [] } = options;
  const world = worldOf(options);
  const { port, simulator } = await serveSimulator({
    world: { ...world, isUnknownBlocked: options.unknownBlocked },
    picture: frames === undefined ? null : loadFrames(frames),
    port: options.port,
    host,
    bridge,
    faults,
    bandwidthMbit: options.bandwidth,
    latencyMs: options.latency,
    speedMps: options.speed,
    mode: options.slam ? 'slam' : 'localization',
    rosapi: options.rosapi,
  });
  const { width, height, resolution } = world.grid;
  const { x, y } = simulator.pose();
  console.log(`Simulator robot at ${urlOf('ws', host, port)} (${bridge} bridge)`);
  console.log(`Map: ${width} x ${height} cells of ${resolution} m`);
  console.log(`Start: x ${x.toFixed(2)}, y ${y.toFixed(2)}`);
  for (const fault of faults) console.log(`Fault: ${FAULTS[fault]}`);
  if (options.onboard) await runRunnerBeside(host, port);
}

export function simCommand(): Command {
  const faultOption = new Option('--fault <name...>', 'faults to switch on, from the list below');
  return new Command('sim')
    .description('Serve a simulated Nav2 robot over rosbridge.')
    .option('--map <file.yaml>', "a Nav2 map, PGM or PNG (default: the demo's warehouse)")
    .option('--frames <folder>', 'JPEG or PNG files for the camera to show, chosen by place')
    .addOption(
      new Option('--gauges <count>', 'a hall of gauges, each 2.5 m from the last along y = 4')
        .argParser(numberIn({ min: 1, max: 99, isWhole: true }))
        .conflicts('map'),
    )
    .option(
      '--cover <number>',
      'hang a rag over that gauge',
      numberIn({ min: 1, max: 99, isWhole: true }),
    )
    .addOption(portOption(9090))
    .addOption(hostOption())
    .addOption(
      new Option('--bridge <kind>', 'the rosbridge to imitate')
        .choices(Object.keys(BRIDGES))
        .default('jazzy'),
    )
    .addOption(faultOption.choices(Object.keys(FAULTS)))
    .option(
      '--bandwidth <Mbit/s>',
      'a cap shared by all sockets',
      numberIn({ min: 0.01, max: 1e4 }),
    )
    .option('--latency <ms>', 'the delay each way', numberIn({ min: 0, max: 60_000 }))
    .option(
      '--speed <m/s>',
      'the speed of navigation (default: 0.5)',
      numberIn({ min: 0.01, max: 20 }),
    )
    .option('--slam', 'build the map while driving')
    .option('--unknown-blocked', 'treat unknown cells as walls')
    .option('--onboard', 'with a runner on the robot, whose data lasts until this ends')
    .option('--no-rosapi', 'leave out rosapi')
    .configureHelp({
      optionDescription(option) {
        // The faults have a list of their own, which says what each does.
        if (option === faultOption) return option.description;
        return Help.prototype.optionDescription.call(this, option);
      },
    })
    .addHelpText('after', `\nFaults:\n${FAULT_LIST.join('\n')}`)
    .action(runSim);
}
