/* How the map is drawn. In both schemes free cells are the lightest and walls are black. */
import { useContext } from 'react';

import { SchemeContext } from './theme';

const GREYS = { light: { free: 255, unknown: 205 }, dark: { free: 150, unknown: 72 } } as const;

export function useMapGreys(): { free: number; unknown: number } {
  return GREYS[useContext(SchemeContext)];
}

/** Each stands out on white, grey and black, and carries white lettering. */
export const MAP_TONES = {
  primary: '#155DFC',
  success: '#008236',
  warning: '#CA3500',
  danger: '#C10007',
  second: '#3F3F46',
} as const;

export type MapTone = keyof typeof MAP_TONES;

/** Grids that are laid over the map. */
export const MAP_TINTS = {
  walls: { rgb: [0, 0, 0], opacity: 1 },
  globalCostmap: { rgb: [0, 146, 184], opacity: 0.45 },
  keepOut: { rgb: [255, 105, 0], opacity: 0.5 },
} as const;

export const MAP_INK = { light: '#FFFFFF', dark: '#09090B' } as const;

export const mapSize = {
  pin: 24,
  pinLabel: 120,
  dot: 7,
  laserDot: 3,
  line: 3,
  outline: 1.5,
  robotDisc: 14,
  robotHalo: 23,
  goalDot: 8,
  goalArrow: 30,
} as const;

export const mapOpacity = { area: 0.22, stale: 0.4 } as const;
