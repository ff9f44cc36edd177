// Runs npm scripts in turn, and prints how long each took.
import { spawnSync } from 'node:child_process';

for (const stage of process.argv.slice(2)) {
  const startedMs = performance.now();
  const { status } = spawnSync(`npm run -s ${stage}`, { shell: true, stdio: 'inherit' });
  const seconds = Math.round((performance.now() - startedMs) / 1000);
  console.log(`${stage} ${status === 0 ? 'took' : 'FAILED after'} ${seconds} s`);
  if (status !== 0) process.exitCode = 1;
}
