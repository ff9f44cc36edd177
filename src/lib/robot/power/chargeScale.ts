/** The message says 0 to 1, but TurtleBot 3 sends 0 to 100. Both overshoot on a full battery. */
const LARGEST_FRACTION = 1.5;
/** A battery changes by less than this between two readings. */
const STEP_PERCENT = 5;

/** A small number is a fraction, unless it follows on from percentages that were running out. */
export function createChargeScale(): (charge: number) => number {
  let lastFraction: number | null = null;
  let lastPercent: number | null = null;
  return (charge) => {
    const isNear = (last: number | null, by: number): boolean =>
      last !== null && Math.abs(charge - last) <= by;
    const isPercent =
      charge > LARGEST_FRACTION ||
      (isNear(lastPercent, STEP_PERCENT) && !isNear(lastFraction, STEP_PERCENT / 100));
    lastPercent = isPercent ? charge : null;
    if (!isPercent) lastFraction = charge;
    return Math.min(100, Math.round(isPercent ? charge : charge * 100));
  };
}
