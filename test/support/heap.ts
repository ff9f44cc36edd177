import { getHeapCodeStatistics, setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc');

/** The data that is still reachable. Compiled code is left out: it grows as fast as the JIT gets a core. */
export function liveHeapBytes() {
  collectGarbage();
  const { heapUsed } = process.memoryUsage();
  const code = getHeapCodeStatistics();
  return heapUsed - code.code_and_metadata_size - code.bytecode_and_metadata_size;
}
