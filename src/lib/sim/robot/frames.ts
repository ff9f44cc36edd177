import type { Fault } from '../faults';

export type Frames = Record<'odom' | 'footprint' | 'base' | 'laser' | 'camera', string>;

const STOCK: Frames = {
  odom: 'odom',
  footprint: 'base_footprint',
  base: 'base_link',
  laser: 'base_scan',
  camera: 'camera_link',
};

/** The names of a robot's TF frames. */
export function framesOf(faults: Set<Fault>, robot = 'robot1'): Frames {
  if (faults.has('lio-frames')) {
    return { ...STOCK, odom: 'camera_init', footprint: 'body', base: 'body' };
  }
  if (!faults.has('shared-tf')) return STOCK;
  const prefixed = Object.entries(STOCK).map(([part, name]) => [part, `${robot}/${name}`]);
  return Object.fromEntries(prefixed) as Frames;
}
