import { clamp } from '../../base/geometry/pose';
import type { SimContext } from '../context';
import { header } from '../graph/messages';
import { sampleOf } from '../graph/topic';

const CHARGE = { start: 0.87, low: 0.08, wild: 24.3, secondPack: 0.9 };
const SUPPLY = { unknown: 0, charging: 1, discharging: 2, full: 4 };
const AMPS = { charging: 2, draining: -1.2 };
const HOUR_MS = 3_600_000;

/** Drains at a steady rate, and fills while it is on a charger. An empty one stops nothing. */
export class Battery {
  private isCharging = false;
  private known: { charge: number; atMs: number };

  constructor(private readonly context: SimContext) {
    const { graph, timers, settings, faults } = context;
    this.known = { charge: CHARGE.start, atMs: timers.nowMs };
    graph.addTopic('/battery_state', {
      type: 'sensor_msgs/msg/BatteryState',
      stream: (publish) =>
        timers.atRate(settings.rates.batteryHz, () => {
          if (faults.has('silent-battery')) return;
          const charge = faults.has('low-battery') ? CHARGE.low : this.charge;
          for (const pack of faults.has('two-packs') ? [charge, CHARGE.secondPack] : [charge]) {
            const message = this.message(pack);
            publish(sampleOf(() => message));
          }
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

  private supply(charge: number): { current: number | null; power_supply_status: number } {
    const { faults } = this.context;
    if (faults.has('battery-without-status'))
      return { current: null, power_supply_status: SUPPLY.unknown };
    const isFull = faults.has('battery-always-full') || (this.isCharging && charge === 1);
    const status = this.isCharging ? SUPPLY.charging : SUPPLY.discharging;
    return {
      current: this.isCharging ? AMPS.charging : AMPS.draining,
      power_supply_status: isFull ? SUPPLY.full : status,
    };
  }

  /** rosbridge sends NaN as null. */
  private message(charge: number): object {
    const { faults, stamp } = this.context;
    const percentage = Math.fround(faults.has('wild-battery') ? CHARGE.wild : charge);
    return {
      header: header(stamp(), ''),
      voltage: Math.fround(21 + 4.2 * charge),
      temperature: null,
      charge: null,
      capacity: null,
      design_capacity: null,
      percentage: faults.has('battery-nan') ? null : percentage,
      ...this.supply(charge),
      power_supply_health: 0,
      power_supply_technology: 0,
      present: true,
      cell_voltage: [],
      cell_temperature: [],
      location: '',
      serial_number: '',
    };
  }
}
