import type { SimContext } from '../context';
import { type Sample, sampleOf } from '../graph/topic';

const LEVELS = { info: 20, warn: 30, error: 40 };
/** ROS keeps a log line this long for late subscribers. */
const LIFESPAN_MS = 10_000;

export type Rosout = (level: keyof typeof LEVELS, node: string, text: string) => void;

export function serveRosout({ graph, timers, stamp }: SimContext): Rosout {
  let lines: { atMs: number; sample: Sample }[] = [];
  const recent = (): typeof lines => lines.filter(({ atMs }) => timers.nowMs - atMs < LIFESPAN_MS);
  const topic = graph.addTopic('/rosout', {
    type: 'rcl_interfaces/msg/Log',
    latched: () => recent().map(({ sample }) => sample),
  });
  return (level, node, msg) => {
    const name = graph.nodeName(node).slice(1).replaceAll('/', '.');
    const line = {
      stamp: stamp(),
      level: LEVELS[level],
      name,
      msg,
      file: '',
      function: '',
      line: 0,
    };
    const sample = sampleOf(() => line);
    lines = [...recent(), { atMs: timers.nowMs, sample }];
    topic.publish(sample);
  };
}
