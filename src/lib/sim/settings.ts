import type { Encoding } from './bridge/encoding';
import type { Pose2D } from '../base/geometry/pose';

/** Messages a second. A topic costs nothing while nobody subscribes. */
interface Rates {
  tfHz: number;
  odomHz: number;
  poseHz: number;
  scanHz: number;
  cameraHz: number;
  feedbackHz: number;
  batteryHz: number;
}

export interface Settings {
  mode: 'localization' | 'slam';
  rosapi: boolean;
  /** Such as `/robot1`, or empty. */
  namespace: string;
  /** One way. */
  latencyMs: number;
  /** Shared by all sockets. */
  bandwidthMbit: number;
  /** That cap holds for what the robot sends, and clients send without one. It is read at the start. */
  hasFastUplink: boolean;
  maxMessageBytes: number;
  /** Nav2's cruising speed. */
  speedMps: number;
  turnRadps: number;
  /** With more than one, a request to the planner must name its own. */
  plannerPlugins: string[];
  /** Each leg takes longer or shorter by up to this share. */
  legVariation: number;
  /** Goals end on the spot, and not up to 0.25 m and 14° from it. */
  stopsExactly: boolean;
  /** How far a Spin carries the base past its target. */
  spinOvershootRad: number;
  /** How long a server takes to accept a client's goal. */
  acceptMs: number;
  /** `number_of_retries` in Nav2's behavior tree. With 0, a blocked goal aborts within a second. */
  recoveryRetries: number;
  seed: number;
  /** Between the poses of a plan. */
  planSpacingM: number;
  /** How far short the fault `false-arrival` stops. */
  falseArrivalM: number;
  /** How long a velocity holds without a new one. */
  commandTimeoutMs: number;
  /** How long a finished goal stays on the status topic. */
  goalMemoryMs: number;
  /** How far the robot's clock is ahead of the one passed in. */
  clockSkewMs: number;
  /** Shares of a full battery. */
  drainPerHour: number;
  chargePerHour: number;
  scanBeams: number;
  /** The width of drawn pictures, which are 16:9. */
  cameraWidth: number;
  /** How far gauges swing about their reading, as a share of the dial. */
  needleWander: number;
  /** The JPEG or PNG seen from a pose, in place of a drawn one. */
  picture: ((pose: Pose2D) => Uint8Array) | null;
  /** What encoding a map costs the bridge, for each megabyte of its JSON. */
  mapEncodingMsPerMB: Record<Encoding, number> | null;
  rates: Rates;
}

export type SettingChanges = Partial<Omit<Settings, 'rates'>> & { rates?: Partial<Rates> };

const DEFAULTS: Settings = {
  mode: 'localization',
  rosapi: true,
  namespace: '',
  latencyMs: 0,
  bandwidthMbit: Infinity,
  hasFastUplink: false,
  maxMessageBytes: 10_000_000,
  speedMps: 0.5,
  turnRadps: 1.5,
  plannerPlugins: ['GridBased'],
  legVariation: 0,
  stopsExactly: false,
  spinOvershootRad: 0,
  acceptMs: 4,
  recoveryRetries: 6,
  seed: 1,
  planSpacingM: 0.025,
  falseArrivalM: 3,
  commandTimeoutMs: Infinity,
  goalMemoryMs: 900_000,
  clockSkewMs: 0,
  drainPerHour: 0.06,
  chargePerHour: 0.5,
  scanBeams: 360,
  cameraWidth: 640,
  needleWander: 0.08,
  picture: null,
  mapEncodingMsPerMB: null,
  rates: {
    tfHz: 20,
    odomHz: 20,
    poseHz: 10,
    scanHz: 5,
    cameraHz: 10,
    feedbackHz: 100,
    batteryHz: 1,
  },
};

export function withDefaults(changes: SettingChanges): Settings {
  const given = Object.entries(changes).filter(([, value]) => value !== undefined);
  return {
    ...DEFAULTS,
    ...Object.fromEntries(given),
    rates: { ...DEFAULTS.rates, ...changes.rates },
  };
}
