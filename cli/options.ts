import { InvalidArgumentError, Option } from 'commander';

import { LOOPBACK } from './listen';
import { numberField } from '../src/lib/model/fields';

export function numberIn(range: Parameters<typeof numberField>[0]): (typed: string) => number {
  return (typed) => {
    const parsed = numberField(range).safeParse(typed);
    if (parsed.success) return parsed.data;
    throw new InvalidArgumentError(`${parsed.error.issues[0]!.message}.`);
  };
}

export function portOption(usual: number): Option {
  return new Option('--port <number>', 'the port to listen on, or 0 for any free one')
    .argParser(numberIn({ min: 0, max: 65_535, isWhole: true }))
    .default(usual);
}

export function hostOption(): Option {
  return new Option('--host <address>', 'where to listen; 0.0.0.0 lets other devices in').default(
    LOOPBACK,
  );
}

export function urlOf(scheme: string, host: string, port: number): string {
  return `${scheme}://${host.includes(':') ? `[${host}]` : host || LOOPBACK}:${port}`;
}
