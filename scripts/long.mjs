// Every test at its full size, on a fresh seed, with the slow browser tests.
import { randomInt } from 'node:crypto';

process.env.LONG = '1';
process.env.SEED ??= String(randomInt(2 ** 31));
console.log(`SEED=${process.env.SEED}`);
process.argv.push('test:logic', 'test:phones', 'e2e:built');
await import('./stages.mjs');
