import { clamp } from '../../base/geometry/pose';
import type { SimContext } from '../context';
import { framesOf } from './frames';
import { header } from '../graph/messages';
import { sampleOf } from '../graph/topic';

const CHARGE = { start: 0.87, low: 0.08, wild: 24.3 };
const SUPPLY = { charging: 1, discharging: 2, full: 4 };
const HOUR_MS = 3_600_000;

/** Drains at a steady rate, and fills while it is on a charger. An empty one stops nothing. */
export class Battery {
  private isCharging = false;
  private known: { charge: number; atMs: number };

  constructor(private readonly context: SimContext) {
    const { graph, timers, settings } = context;
    this.known = { charge: CHARGE.start, atMs: timers.nowMs };
    graph.addTopic('/battery_state', {
      type: 'sensor_msgs/msg/BatteryState',
      stream: (publish) =>
        timers.atRate(settings.rates.batteryHz, () => {
          const message = this.message();
          publish(sampleOf(() => message));
        }),
    });
  }

  /** From 0 to 1. */
  get charge(): number {
    const { timers, settings } = this.context;
    const perHour = this.isCharging ? settings.chargePerHour : -settings.drainPerHour;
    return clamp(this.known.charge + (perHour * (timers.nowMs - this.known.atMs)) / HOUR_MS, 0, 1);
  }

  set({ charge = this.charge, isCharging = this.isCharging }): void {
    this.known = { charge, atMs: this.context.timers.nowMs };
    this.isCharging = isCharging;
  }

  private message(): object {
    const { faults, stamp } = this.context;
    const charge = faults.has('low-battery') ? CHARGE.low : this.charge;
    const whileCharging = charge === 1 ? SUPPLY.full : SUPPLY.charging;
    return {
      header: header(stamp(), framesOf(faults).base),
      voltage: Math.fround(21 + 4.2 * charge),
      temperature: null,
      current: this.isCharging ? 2 : -1.5,
      percentage: Math.fround(faults.has('wild-battery') ? CHARGE.wild : charge),
      power_supply_status: this.isCharging ? whileCharging : SUPPLY.discharging,
      present: true,
    };
  }
}
