/* The reader on other people's photos, as `npm run read` runs it, with no box given. */
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, it } from 'vitest';

import { quantile } from '@/lib/capture/subject/numbers';

import { sampleGaugesFolder } from './support/samples';
import { sized } from './support/sizes';
import { readCases } from '../scripts/readCases';

// The shares hold of the whole set, which takes a minute.
it.skipIf(sized(true, !existsSync(sampleGaugesFolder)))(
  'reads 90% of dials to 2% and names 80% of states, and none wrongly',
  async () => {
    const cases = JSON.parse(readFileSync(join(sampleGaugesFolder, 'cases.json'), 'utf8'));
    const results = [];
    for (const instrument of cases.instruments) {
      const { kind, range } = instrument;
      const photos = [...instrument.photos];
      const instruments = [{ ...instrument, photos: photos.map(({ file }) => ({ file })) }];
      for await (const { value } of readCases(sampleGaugesFolder, { instruments })) {
        const { value: truth, expect: expected } = photos.shift();
        const isNumber = kind === 'dial' && truth !== null;
        const error = isNumber
          ? Math.abs(value - truth) / (range[1] - range[0])
          : +(value !== truth);
        results.push({ kind, expected, error: value === null ? null : error });
      }
    }
    const errorsOf = (wanted) =>
      results
        .filter((each) => each.kind === wanted && each.expected === 'read')
        .map(({ error }) => error);
    const given = (errors) => errors.filter((error) => error !== null);
    const [dials, states] = [errorsOf('dial'), errorsOf('state')];
    expect(results.filter(({ error }) => error > 0.05)).toEqual([]);
    expect(given(dials).length / dials.length).toBeGreaterThanOrEqual(0.9);
    expect(quantile(given(dials), 0.5)).toBeLessThan(0.009);
    expect(quantile(given(dials), 0.95)).toBeLessThan(0.02);
    expect(given(states).length / states.length).toBeGreaterThanOrEqual(0.8);
  },
  600_000,
);
