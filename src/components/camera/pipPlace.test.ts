import fc from 'fast-check';
import { expect, it } from 'vitest';

import { clearOfControls } from './pipPlace';

const margins = { top: 56, left: 8, right: 108, bottom: 60, stick: { width: 202, height: 144 } };
const view = { width: 160, height: 134 };
const anywhere = fc.integer({ min: -2000, max: 2000 });

it('wherever it is dropped, it lands clear of the controls, and stays there', () => {
  const areas = fc.record({
    width: fc.integer({ min: 568, max: 1400 }),
    height: fc.integer({ min: 320, max: 1000 }),
  });
  const property = fc.property(fc.record({ x: anywhere, y: anywhere }), areas, (wanted, area) => {
    const { x, y } = clearOfControls(wanted, view, area, margins);
    expect(x >= 8 && x + 160 <= area.width - 108).toBe(true);
    expect(y >= 56 && y + 134 <= area.height - 60).toBe(true);
    expect(x >= 202 || y + 134 <= area.height - 144).toBe(true);
    expect(clearOfControls({ x, y }, view, area, margins)).toEqual({ x, y });
  });
  fc.assert(property, { seed: 1 });
});
