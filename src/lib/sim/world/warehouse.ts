import { type Box, drawFloor, type Fixture, mapPose, type World } from './world';

const box = (x: number, y: number, widthM: number, depthM: number): Box => ({
  x,
  y,
  widthM,
  depthM,
});

const FLOOR = box(0, 0, 20, 12);

const WALLS = [
  // An office in the north-west corner, with its door to the south.
  box(0, 8.4, 1.4, 0.15),
  box(2.7, 8.4, 1.3, 0.15),
  box(3.85, 8.4, 0.15, 3.6),
  // Pillars.
  box(4.8, 3.8, 0.4, 0.4),
  box(15.8, 0, 0.4, 0.4),
];

const looking = (look: Fixture['look'], ...boxes: Box[]): Fixture[] =>
  boxes.map((place) => ({ ...place, look }));

const FIXTURES = [
  ...looking('rack', box(6.25, 4.6, 5, 1), box(13.75, 4.6, 3.75, 1), box(5, 11, 5, 1)),
  ...looking('rack', box(6.25, 7.6, 5, 1), box(13.75, 7.6, 3.75, 1), box(15, 11, 5, 1)),
  ...looking(
    'crate',
    box(0, 4.5, 1, 1),
    box(0, 6, 1.5, 1),
    box(2.5, 5.5, 1, 1),
    box(11.5, 0, 2, 1),
  ),
  ...looking('pump', box(7.4, 0, 1.2, 1.2)),
  ...looking('compressor', box(18.8, 1.4, 1.2, 1.2)),
  ...looking('boiler', box(11.4, 11, 1.2, 1)),
];

/** Each machine has its gauge, and a pose from which the gauge fills the picture. */
export const WAREHOUSE_PLACES = {
  dock: mapPose(2, 2.5, 0),
  pump: mapPose(8, 2.55, -Math.PI / 2),
  compressor: mapPose(17.45, 2, 0),
  boiler: mapPose(12, 9.65, Math.PI / 2),
  aisle: mapPose(5.5, 6.6, 0),
};

export function createWarehouse(): World {
  return {
    grid: drawFloor(FLOOR, [...WALLS, ...FIXTURES], 0.05),
    start: WAREHOUSE_PLACES.dock,
    fixtures: FIXTURES,
    gauges: [
      { x: 8, y: 1.2, number: 1, reading: 0.42 },
      { x: 18.8, y: 2, number: 2, reading: 0.6 },
      { x: 12, y: 11, number: 3, reading: 0.78 },
    ],
  };
}
