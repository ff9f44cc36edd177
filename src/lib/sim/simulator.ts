import { Bridge } from './bridge/bridge';
import { type BridgeKind, BRIDGES, type BridgeTraits } from './bridge/kinds';
import { Session } from './bridge/session';
import type { Counts } from './bridge/traffic';
import { createContext } from './context';
import type { Fault } from './faults';
import type { Log } from './log';
import { type Nav2, type Nav2Controls, serveNav2 } from './nav2/nav2';
import { Network } from './network/network';
import { Base, type Velocity } from './robot/base';
import { Battery } from './robot/battery';
import { serveCamera } from './robot/camera';
import { serveChatter, serveServices } from './robot/extras';
import { serveLaser } from './robot/laser';
import { servePose } from './robot/localization';
import { serveMapSavers } from './robot/mapSaver';
import { serveMap } from './robot/mapServer';
import { serveOdometry, serveTransforms } from './robot/odometry';
import { directScenes } from './scenes';
import { type SettingChanges, type Settings, withDefaults } from './settings';
import { findStart } from './world/places';
import { Terrain } from './world/terrain';
import type { World } from './world/world';
import type { Point, Pose2D } from '../base/geometry/pose';
import type { Unsubscribe, Clock } from '../base/time/clock';

export interface SimulatorOptions extends SettingChanges {
  clock: Clock;
  world: World;
  bridge?: BridgeKind | BridgeTraits;
  faults?: Fault[];
}

export interface Simulator extends Pick<
  Nav2,
  'liveGoals' | 'send' | 'sendGoal' | 'freeze' | 'thaw'
> {
  /** Reaches this robot, whatever the host. */
  dial: Network['dial'];
  dialOnRobot: Network['dial'];
  log: Log;
  nav2: Nav2Controls;
  /** Latency, bandwidth, speeds, lag and pictures can be changed while it runs. */
  settings: Settings;
  /** Where the robot really is, or was at an uptime within the last 30 s. */
  pose(atMs?: number): Pose2D;
  /** How the wheels really turn. */
  velocity(): Velocity;
  socketCount(): number;
  /** What clients have cost the bridge so far: for one topic, service or action, or for all. */
  traffic(name?: string): Counts;
  /** From 0 to 1. */
  charge(): number;
  /** `isCharging` is a cable that someone has plugged in or pulled. */
  setBattery(state: { charge?: number; isCharging?: boolean }): void;
  setFault(fault: Fault, isOn?: boolean): void;
  dropSockets(): void;
  refuseDials(isRefusing?: boolean): void;
  /** No traffic passes and nothing closes. Held bytes arrive after `resume`. */
  stall(): void;
  /** The same for the sockets that are open now, while new ones work. */
  stallOpenSockets(): void;
  resume(): void;
  setUnresponsive(isUnresponsive?: boolean): void;
  /** Puts a cart there, and returns a way to take it off. The usual size leaves no route to it. */
  block(spot: Point, radiusM?: number): Unsubscribe;
  teleport(pose: Pose2D): void;
  /**
   * The dock is where the robot started. It charges there until it drives off. Nav2 knows
   * nothing of a robot that is put there `isByHand`, just as after its own restart.
   */
  putOnDock(how?: { isByHand?: boolean }): void;
  isDocked(): boolean;
  replaceWorld(world: World): void;
  /** Leaves no timer, and tells no client. */
  close(): void;
}

const CART_RADIUS_M = 0.65;

/** A Nav2 robot behind a rosbridge, behind a network. */
export function createSimulator(options: SimulatorOptions): Simulator {
  const { clock, world, bridge: kind = 'jazzy', faults = [], ...changes } = options;
  const traits = typeof kind === 'string' ? BRIDGES[kind] : kind;
  const context = createContext(clock, withDefaults(changes));
  const terrain = new Terrain(world);
  const start = world.start ?? findStart(world);
  const base = new Base(context, terrain, start);
  const battery = new Battery(context);
  const isHumble = traits.distro === 'humble';
  const nav2 = serveNav2(context, { terrain, base, battery, isHumble });
  const mapServer = serveMap(context, terrain, base);

  const teleport = (pose: Pose2D): void => {
    base.place(pose);
    if (nav2.dock.isOccupied) nav2.dock.setOccupied(false);
    nav2.notice();
  };
  const changeTerrain = (change: () => void): void => {
    change();
    base.command(base.velocityAt());
    nav2.notice();
  };
  const block = ({ x, y }: Point, radiusM = CART_RADIUS_M): Unsubscribe => {
    const cart = { x, y, radiusM };
    changeTerrain(() => (terrain.carts = [...terrain.carts, cart]));
    return () => void (terrain.carts = terrain.carts.filter((other) => other !== cart));
  };
  const setFault = (fault: Fault, isOn = true): void => {
    const wasOn = context.faults.delete(fault);
    if (isOn) context.faults.add(fault);
    if (fault === 'ws-path') network.path = isOn ? '/ws' : null;
    if (fault === 'wheels-held' && isOn) base.make([]);
    nav2.notice();
    if (isOn && fault === 'ignore-goals') nav2.rememberEarlierGoal();
    if (wasOn && !isOn && (fault === 'no-map' || fault === 'late-map')) mapServer.republish(true);
  };

  serveTransforms(context, base);
  servePose(context, { base, place: teleport, isOnlySource: traits.isMinimal });
  serveLaser(context, terrain, base);
  serveCamera(context, terrain, base);
  serveOdometry(context, base);
  serveChatter(context);
  if (context.settings.mode === 'slam') serveMapSavers(context, mapServer.grid, isHumble);
  serveServices(context, mapServer.republish);

  const bridge: Bridge = new Bridge(context, traits, (name) => cues.onTopicSent(name));
  const network: Network = new Network(context.timers, context.settings, (peer) => {
    cues.onConnection();
    return new Session(bridge, peer);
  });
  const cues = directScenes(context, { network, bridge, nav2, mapServer, start, block });
  const stalls: Unsubscribe[] = [];
  for (const fault of faults) setFault(fault);
  nav2.controls.activate();

  return {
    dial: network.dial,
    dialOnRobot: network.dialOnRobot,
    log: context.recorder.log,
    settings: context.settings,
    pose: (atMs) => base.poseAt(atMs),
    velocity: () => base.velocityAt(),
    socketCount: () => network.socketCount,
    traffic: (name) => bridge.traffic.of(name),
    charge: () => battery.charge,
    setBattery: (state) => battery.set(state),
    liveGoals: nav2.liveGoals,
    nav2: nav2.controls,
    send: nav2.send,
    sendGoal: nav2.sendGoal,
    freeze: nav2.freeze,
    thaw: nav2.thaw,
    setFault,
    dropSockets: () => network.dropAll(),
    refuseDials: (isRefusing = true) => void (network.isRefusing = isRefusing),
    stall: () => void stalls.push(network.holdAll()),
    stallOpenSockets: () => void stalls.push(network.holdOpenSockets()),
    resume: () => stalls.splice(0).forEach((release) => release()),
    setUnresponsive: (isUnresponsive = true) => void (bridge.isUnresponsive = isUnresponsive),
    block,
    teleport,
    putOnDock({ isByHand = false } = {}) {
      nav2.dockingServer.hasSeenDock = !isByHand;
      teleport(nav2.dock.pose);
      nav2.dock.setOccupied(true);
    },
    isDocked: () => nav2.dock.isOccupied,
    replaceWorld(next) {
      changeTerrain(() => (terrain.world = next));
      mapServer.followWorld();
    },
    close() {
      context.timers.close();
      network.dropAll();
    },
  };
}
