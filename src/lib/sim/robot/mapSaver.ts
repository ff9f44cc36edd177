/* The services that save a SLAM map on the robot. What they write goes to the log. */
import { strToU8 } from 'fflate';

import { joinBytes } from '../../base/bytes/words';
import type { Grid } from '../../map/grid';
import type { SimContext } from '../context';
import { service } from '../graph/graph';
import { fields, number, text } from '../graph/schemas';
import { OCCUPIED_FROM } from '../world/world';

const FREE_UP_TO = 25;
const GREYS = { free: 254, occupied: 0, unknown: 205 };
const SLAM_RESULTS = { saved: 0, noMap: 1, failed: 255 };
/** slam_toolbox hands the name to a shell. */
const SURVIVES_A_SHELL = /^[\w./~][\w./~+,:=@-]*$/;

const saverRequest = fields({
  map_topic: text,
  map_url: text,
  image_format: text,
  map_mode: text,
  free_thresh: number,
  occupied_thresh: number,
});

function pgmOf({ width, height, cells }: Grid): Uint8Array {
  const pixels = new Uint8Array(cells.length).map((_, index) => {
    const cell = cells[(height - 1 - Math.floor(index / width)) * width + (index % width)]!;
    if (cell >= OCCUPIED_FROM) return GREYS.occupied;
    return cell >= 0 && cell <= FREE_UP_TO ? GREYS.free : GREYS.unknown;
  });
  return joinBytes([strToU8(`P5\n${width} ${height}\n255\n`), pixels]);
}

/** Always a trinary PGM. Humble's saver writes a threshold under which unknown cells load as free. */
export function serveMapSavers(
  context: SimContext,
  currentGrid: () => Grid,
  isHumble: boolean,
): void {
  const { graph, faults, recorder } = context;
  const save = (path: string): boolean => {
    if (faults.has('no-map')) return false;
    const grid = currentGrid();
    const { x, y, theta } = grid.origin;
    const yaml = [
      `image: ${path.split('/').at(-1)}.pgm`,
      'mode: trinary',
      `resolution: ${grid.resolution}`,
      `origin: [${x}, ${y}, ${theta}]`,
      'negate: 0',
      'occupied_thresh: 0.65',
      `free_thresh: ${isHumble ? 0.25 : 0.196}`,
    ];
    recorder.add('files', { path: `${path}.pgm`, bytes: pgmOf(grid) });
    recorder.add('files', { path: `${path}.yaml`, bytes: strToU8(yaml.join('\n')) });
    return true;
  };

  graph.services.add(
    '/map_saver/save_map',
    service('nav2_msgs/srv/SaveMap', saverRequest, (args, respond) => {
      recorder.add('calls', { service: '/map_saver/save_map', args });
      const topic = args.map_topic || 'map';
      const type = graph.topics.find(
        topic.startsWith('/') ? topic : graph.nodeName(`/${topic}`),
      )?.type;
      respond({ result: type === 'nav_msgs/msg/OccupancyGrid' && save(args.map_url || 'map') });
    }),
  );
  graph.services.add(
    '/slam_toolbox/save_map',
    service(
      'slam_toolbox/srv/SaveMap',
      fields({ name: fields({ data: text }) }),
      (args, respond) => {
        recorder.add('calls', { service: '/slam_toolbox/save_map', args });
        const name = args.name.data || 'map';
        if (!SURVIVES_A_SHELL.test(name)) return respond({ result: SLAM_RESULTS.failed });
        respond({ result: save(name) ? SLAM_RESULTS.saved : SLAM_RESULTS.noMap });
      },
    ),
  );
}
