import { createBatteryGauge, SILENT_AFTER_MS } from './batteryGauge';
import {
  type Charge,
  type Contact,
  contactOf,
  type DockPlace,
  isPluggedIn,
  type PowerState,
  UNKNOWN_POWER,
} from './powerState';
import { distanceM, type Pose2D } from '../../base/geometry/pose';
import { createLive, type Live } from '../../base/live';
import type { Unsubscribe } from '../../base/time/clock';
import { inNamespace } from '../../model/profile';
import {
  BATTERY_TYPE,
  batterySchema,
  DOCK_STATUS_TYPE,
  dockStatusSchema,
} from '../../ros/sensorMessages';
import type { Discovery } from '../discovery/discovery';
import { listenTo, whileConnected } from '../listening';
import type { Localization, PoseEstimate } from '../localization/localization';
import type { PartContext } from '../partContext';

const THROTTLE_MS = { battery: 2000, dockStatus: 1000 };
/** A throttle can pick the same one of two packs every time, so the first messages all come. */
const UNTHROTTLED_MESSAGES = 8;
const DOCK_STATUS_TOPIC = '/dock_status';
const LEFT_DOCK_M = 0.2;

/** The one answer to "how full is it, is it docked, and does it charge?". */
export interface Power {
  /** All but `isDockedByUs` is unknown while the link is down. */
  state: Live<PowerState>;
  /** A lidar may stop on the dock, so the last known pose serves where none is live. */
  contact(home: DockPlace | null): Contact;
}

export interface DockingPower extends Power {
  setDockedByUs(isDockedByUs: boolean): void;
  noteUndocked(): void;
  /** For a base that is known to have the topic, where the bridge lists none. */
  followDockStatus(): void;
}

interface PowerParts {
  discovery: Pick<Discovery, 'catalog'>;
  localization: Pick<Localization, 'estimate'>;
}

export const lastKnownPose = (estimate: PoseEstimate): Pose2D | null =>
  estimate.kind === 'localized' ? estimate.pose : estimate.lastPose;

export function createPower(
  context: PartContext,
  { discovery, localization }: PowerParts,
): DockingPower {
  const { profile, clock } = context;
  const state = createLive(UNKNOWN_POWER);
  const update = (change: Partial<PowerState>): void =>
    state.set({ ...state.getState(), ...change });
  const pose = (): Pose2D | null => lastKnownPose(localization.estimate.getState());
  const dockStatusTopic = inNamespace(profile, DOCK_STATUS_TOPIC);
  let gauge = createBatteryGauge();
  let lastPercent: number | null = null;
  let dockedAt: Pose2D | null = null;
  let messageCount = 0;
  let stopDockStatus: Unsubscribe | null = null;
  const timers: Record<'battery' | 'dockStatus', Unsubscribe | null> = {
    battery: null,
    dockStatus: null,
  };

  const missingCharge = (): Charge =>
    lastPercent === null ? { kind: 'unknown' } : { kind: 'lost', lastPercent };

  function onSilence(topic: keyof typeof timers, change: () => Partial<PowerState>): void {
    timers[topic]?.();
    timers[topic] = clock.after(SILENT_AFTER_MS, () => update(change()));
  }

  const awaitBattery = (): void =>
    onSilence('battery', () => ({ charge: missingCharge(), supply: 'unknown', volts: null }));

  function hearBattery(message: unknown): void {
    const { data: report } = batterySchema.safeParse(message);
    if (!report) return;
    const { percent, supply, volts } = gauge.add(report, clock.uptimeMs());
    lastPercent = percent ?? lastPercent;
    awaitBattery();
    messageCount += 1;
    if (messageCount === UNTHROTTLED_MESSAGES && !gauge.hasSeveralPacks()) throttleBattery();
    update({
      charge: percent === null ? missingCharge() : { kind: 'known', percent },
      supply,
      volts,
    });
  }

  const listenToBattery = (throttleMs?: number): Unsubscribe => {
    const topic = inNamespace(profile, profile.batteryTopic);
    return listenTo(
      context,
      { topic, type: BATTERY_TYPE, delivery: 'stream', throttleMs },
      hearBattery,
    );
  };
  const stopUnthrottled = listenToBattery();

  function throttleBattery(): void {
    listenToBattery(THROTTLE_MS.battery);
    stopUnthrottled();
  }

  function hearDockStatus(message: unknown): void {
    const { data: isDocked } = dockStatusSchema.safeParse(message);
    if (isDocked === undefined) return;
    onSilence('dockStatus', () => ({ isDocked: null }));
    if (isDocked === state.getState().isDocked) return;
    gauge.restartTrend();
    update({ isDocked });
  }

  function followDockStatus(): void {
    const subscription = {
      topic: dockStatusTopic,
      type: DOCK_STATUS_TYPE,
      throttleMs: THROTTLE_MS.dockStatus,
    };
    stopDockStatus ??= listenTo(context, { ...subscription, delivery: 'stream' }, hearDockStatus);
  }

  function setDockedByUs(isDockedByUs: boolean): void {
    dockedAt = isDockedByUs ? pose() : null;
    gauge.restartTrend();
    update({ isDockedByUs });
  }

  discovery.catalog.subscribe(({ topics }) => {
    if (topics?.get(dockStatusTopic) === DOCK_STATUS_TYPE) followDockStatus();
  });
  localization.estimate.subscribe(() => {
    const now = pose();
    if (!now || !state.getState().isDockedByUs) return;
    dockedAt ??= now;
    if (distanceM(now, dockedAt) > LEFT_DOCK_M) setDockedByUs(false);
  });
  whileConnected(context, () => {
    if (lastPercent !== null) awaitBattery();
    return () => {
      for (const cancel of Object.values(timers)) cancel?.();
      gauge = createBatteryGauge();
      update({ ...UNKNOWN_POWER, isDockedByUs: state.getState().isDockedByUs });
    };
  });

  return {
    state,
    contact: (home) => contactOf(state.getState(), pose(), home),
    setDockedByUs,
    noteUndocked() {
      gauge.doubtPlug();
      setDockedByUs(false);
      if (isPluggedIn(state.getState().supply)) update({ supply: 'unknown' });
    },
    followDockStatus,
  };
}
