/* Turns the messages of one battery topic into one steady reading. */
import { createChargeScale } from './chargeScale';
import { isPluggedIn, type Supply } from './powerState';
import type { BatteryReport } from '../../ros/sensorMessages';

export const SILENT_AFTER_MS = 60_000;
/** Holds two readings of each of three packs that take turns without a name. */
const WINDOW = 6;
const ENOUGH_TO_DROP_ONE = 4;
/** Successive readings further apart than this are of different packs, or one is wild. */
const PACK_GAP_PERCENT = 5;
const WILD_READING_JUMPS = 2;
/** A charger that holds a full battery lets less than this flow either way. */
const CLEAR_CURRENT_A = 0.3;
/** A percentage worked out from the voltage trembles by less than these. */
const TREND_PERCENT = { fall: 3, rise: 2 };
/** Of packs that disagree, the first one here speaks for the robot. */
const SUPPLY_RANKS: readonly Supply[] = ['charging', 'full', 'losing', 'draining'];

interface Pack {
  percents: number[];
  /** The last two, which may be of two packs without a name. */
  reports: BatteryReport[];
  heardAtMs: number;
}

interface Trend {
  peak: number;
  low: number;
}

export interface GaugeReading {
  /** Of the emptiest pack. */
  percent: number | null;
  supply: Supply;
  volts: number | null;
}

export interface BatteryGauge {
  add(report: BatteryReport, atMs: number): GaugeReading;
  hasSeveralPacks(): boolean;
  /** The charger has just changed, so the earlier fall says nothing of it. */
  restartTrend(): void;
  /** The robot has driven off, so a battery that still says it is plugged in is late, or wrong. */
  doubtPlug(): void;
}

/** The second lowest passes over one wild reading, and stays with the emptiest of several packs. */
function steadyPercent({ percents }: Pack): number | null {
  const sorted = [...percents].sort((a, b) => a - b);
  return sorted[sorted.length < ENOUGH_TO_DROP_ONE ? 0 : 1] ?? null;
}

function takesTurns({ percents }: Pack): boolean {
  const jumps = percents
    .slice(1)
    .filter((each, i) => Math.abs(each - percents[i]!) > PACK_GAP_PERCENT);
  return jumps.length > WILD_READING_JUMPS;
}

function followTrend(trend: Trend | null, percent: number): Trend {
  const isRising = !trend || percent > trend.peak || percent >= trend.low + TREND_PERCENT.rise;
  return isRising
    ? { peak: percent, low: percent }
    : { ...trend, low: Math.min(trend.low, percent) };
}

function supplyOf(status: BatteryReport['status'], amps: number, isFalling: boolean): Supply {
  const isDraining = isFalling || amps <= -CLEAR_CURRENT_A;
  if (status === 'charging') return isDraining ? 'losing' : 'charging';
  if (status === 'discharging' || isDraining) return 'draining';
  if (status === 'full') return 'full';
  return status === 'unknown' && amps >= CLEAR_CURRENT_A ? 'charging' : 'unknown';
}

export function createBatteryGauge(): BatteryGauge {
  const packs = new Map<string, Pack>();
  const toPercent = createChargeScale();
  let trend: Trend | null = null;
  /** Some drivers give the current without its sign, or with the opposite one. */
  let isCurrentSigned = true;
  let lastClaim: Supply = 'unknown';
  let isPlugDoubted = false;

  function remember(report: BatteryReport, atMs: number): void {
    for (const [name, { heardAtMs }] of packs) {
      if (atMs - heardAtMs > SILENT_AFTER_MS) packs.delete(name);
    }
    const { percents = [], reports = [] } = packs.get(report.pack) ?? {};
    packs.set(report.pack, {
      percents:
        report.charge === null ? [] : [...percents, toPercent(report.charge)].slice(-WINDOW),
      reports: [...reports.slice(-1), report],
      heardAtMs: atMs,
    });
    if (report.status === 'discharging' && report.amps >= CLEAR_CURRENT_A) isCurrentSigned = false;
  }

  function supply(isFalling: boolean): Supply {
    const supplies = [...packs.values()]
      .flatMap((pack) => pack.reports.slice(takesTurns(pack) ? -2 : -1))
      .map(({ status, amps }) => supplyOf(status, isCurrentSigned ? amps : 0, isFalling));
    return SUPPLY_RANKS.find((each) => supplies.includes(each)) ?? 'unknown';
  }

  return {
    add(report, atMs) {
      remember(report, atMs);
      const percents = [...packs.values()].flatMap((pack) => steadyPercent(pack) ?? []);
      const percent = percents.length > 0 ? Math.min(...percents) : null;
      const claim = supply(false);
      trend = percent === null ? null : followTrend(claim === lastClaim ? trend : null, percent);
      lastClaim = claim;
      const isFalling = trend !== null && trend.peak - trend.low >= TREND_PERCENT.fall;
      isPlugDoubted &&= isPluggedIn(claim);
      return {
        percent,
        supply: isPlugDoubted ? 'unknown' : supply(isFalling),
        volts: report.volts,
      };
    },
    hasSeveralPacks: () => packs.size > 1 || [...packs.values()].some(takesTurns),
    doubtPlug: () => void (isPlugDoubted = isPluggedIn(lastClaim)),
    restartTrend: () => void (trend = null),
  };
}
