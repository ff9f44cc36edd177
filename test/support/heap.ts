import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc');

/** What is still reachable. */
export function liveHeapBytes() {
  collectGarbage();
  return process.memoryUsage().heapUsed;
}
