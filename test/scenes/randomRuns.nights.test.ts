/* Random rounds with a Home, over hours. The scene keeps its own account of what may move the robot. */
import fc from 'fast-check';
import { expect, test } from 'vitest';

import type { MissionStep } from '@/lib/model/mission';
import type { Outcome } from '@/lib/robot/outcome';
import { UNKNOWN_POWER } from '@/lib/robot/power/powerState';
import { aMission, aPose, aStep } from '@test/support/builders';
import { type Ask, NO_ROUTE, SUCCEEDED, UNKNOWN } from '@test/support/scriptedRobot';
import { ScriptedRun } from '@test/support/scriptedRun';
import { seedOr, sized } from '@test/support/sizes';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const [LOW, CHARGED] = [25, 80];
const PER_MINUTE = { drain: 0.4, charge: 15 };
const PER_LEG = 2;
const HOME_POSE = { ...aPose(), mapId: 'A' };

const MISHAPS = [
  ...['pause', 'stick', 'cancelCountdown', 'resume', 'resume', 'resume', 'skip', 'disarm'],
  ...['drop', 'reconnect', 'reconnect', 'restart', 'closeForMinutes', 'closeForDays', 'leave'],
  ...['remoteStop', 'oldStop', 'otherDriver', 'map', 'lost', 'cable', 'dockPower', 'disk'],
  ...['drain', 'drain', 'wait', 'wait', 'wait'],
] as const;

const aScene = fc.record({
  types: fc.array(fc.constantFrom('waypoint', 'waypoint', 'capture', 'wait', 'action', 'service'), {
    maxLength: 6,
  }),
  onFailure: fc.constantFrom('stop', 'skip', 'skip'),
  loop: fc.constantFrom(false, false, true),
  carryOnAfterLinkLoss: fc.boolean(),
  isUnattended: fc.boolean(),
  dock: fc.constantFrom('nav2', 'nav2', 'nav2', 'none'),
  startsAtHome: fc.boolean(),
  percent: fc.constantFrom(15, 28, 35, 90),
  replies: fc.array(fc.constantFrom(...Array<Outcome>(9).fill(SUCCEEDED), NO_ROUTE, UNKNOWN), {
    minLength: 7,
  }),
  mishaps: fc.array(
    fc.tuple(fc.constantFrom(...MISHAPS), fc.constantFrom(300, 4000, 15_000, 80_000)),
    {
      maxLength: 10,
      size: 'max',
    },
  ),
});

type Scene = typeof aScene extends fc.Arbitrary<infer Value> ? Value : never;

async function play(given: Scene) {
  const { dock, isUnattended, replies, onFailure, loop, carryOnAfterLinkLoss } = given;
  const scene = await ScriptedRun.create();
  const { clock } = scene;
  const faults: string[] = [];
  const seen = new Set<string>();
  const world = {
    pose: given.startsAtHome ? aPose() : aPose(-4, 0),
    percent: given.percent,
    isDocked: given.startsAtHome && dock !== 'none',
    dockHasPower: true,
    isOnCable: false,
    map: 'A',
    isLost: false,
    hasOtherDriver: false,
    isLinkUp: true,
  };
  const people = {
    tappedAt: clock.now(),
    /** Since the last tap on Resume. */
    hasHalted: false,
    stoppedAt: null as number | null,
    isStopUnheard: false,
    isDisarmed: false,
    /** The warnings that they overruled with their last tap, and the maps that they accepted. */
    overruled: [] as string[],
    acceptedMaps: [] as string[],
    hasSkipped: false,
    mayRunLow: false,
  };
  let [askCount, isTapping, countedDownAt, toldLowAt] = [0, false, -Infinity, Infinity];
  let [wasKeptFromHome, isAppClosed] = [false, false];

  const state = () => scene.runner.run.getState()?.state;
  const isCharging = () => world.isOnCable || (world.isDocked && world.dockHasPower);
  const isWayHomeBarred = () =>
    !world.isLinkUp || world.isOnCable || world.isLost || world.hasOtherDriver || world.map !== 'A';

  function show() {
    const { script } = scene;
    script.status.set(world.isLinkUp ? 'connected' : 'connecting');
    wasKeptFromHome ||= isWayHomeBarred();
    if (!world.isLinkUp) {
      script.estimate.set({ kind: 'notLocalized', reason: '', lastPose: world.pose });
      return script.power.set(UNKNOWN_POWER);
    }
    script.moveTo(world.pose);
    script.showMap(world.map);
    script.isLost.set(world.isLost);
    script.mover.set(world.hasOtherDriver ? 'externalGoal' : 'nobody');
    script.power.set({
      charge: { kind: 'known', percent: Math.round(world.percent) },
      supply: isCharging() ? 'charging' : 'draining',
      volts: null,
      isDocked: dock === 'none' ? null : world.isDocked,
      isDockedByUs: false,
    });
  }

  function judgeDeparture({ kind, name }: Ask) {
    const isHomeward = name === '/dock_robot' || name.startsWith('Go home');
    const navigates = kind === 'navigate' || isHomeward;
    const has = (code: string) => people.overruled.includes(code);
    const mapCode = isHomeward ? 'homeOnOtherMap' : 'otherMap';
    const isOwnWaypoint = kind === 'navigate' && state()!.phase.kind === 'steps';
    const against = {
      'no link': !world.isLinkUp,
      'a Stop': people.stoppedAt !== null,
      'a person’s pause': people.hasHalted,
      'another driver': world.hasOtherDriver && !has('otherDriver'),
      'a cable': world.isOnCable && !has('cable') && name !== '/undock_robot',
      'a lost localizer': navigates && world.isLost,
      'another map': navigates && world.map !== 'A' && !people.acceptedMaps.includes(mapCode),
      'its dock': !name.endsWith('dock_robot') && world.isDocked && !people.hasSkipped,
      'a low battery': isOwnWaypoint && world.percent < LOW - 1 && !people.mayRunLow,
    };
    for (const [why, holds] of Object.entries(against))
      if (holds) faults.push(`${name} was sent in spite of ${why}`);
    if (isHomeward && scene.isDiskFull) seen.add('home on a full disk');
  }

  function arrive(ask: Ask, outcome: Outcome) {
    if (ask.outcome) return;
    if (ask.name === '/dock_robot' || ask.name.startsWith('Go home'))
      wasKeptFromHome ||= outcome !== SUCCEEDED;
    if (outcome === SUCCEEDED && (ask.goal || ask.name.endsWith('dock_robot'))) {
      world.isDocked = ask.name === '/dock_robot';
      world.pose = ask.goal?.pose ?? aPose(world.isDocked ? 0 : -0.7, 0);
      world.percent -= ask.goal ? PER_LEG : 0;
      show();
    }
    ask.answer(outcome);
  }

  function onAsk(ask: Ask) {
    if (ask.name === 'failure') return ask.answer(SUCCEEDED);
    if (ask.kind === 'navigate' || ask.kind === 'action') judgeDeparture(ask);
    const outcome = ask.kind === 'rejoin' ? UNKNOWN : replies[askCount++ % replies.length]!;
    const { script } = scene;
    const answer = () => {
      if (script !== scene.script) return;
      if (world.isLinkUp) arrive(ask, outcome);
      else clock.after(5000, answer);
    };
    clock.after(ask.kind === 'navigate' ? 20_000 : 3000, answer);
  }

  function judgeResume(reason: string) {
    seen.add(`by itself after ${reason}`);
    const isAllowed =
      isUnattended || reason === 'charging' || (reason === 'linkLost' && carryOnAfterLinkLoss);
    const hasConsent = isUnattended
      ? !people.isDisarmed
      : clock.now() - people.tappedAt < 12 * HOUR_MS;
    if (!isAllowed || !hasConsent) faults.push(`it went on unasked after ${reason}`);
    if (clock.now() - countedDownAt > 100) faults.push(`no countdown after ${reason}`);
    if (reason === 'charging' && world.percent < CHARGED - 1) faults.push('it left half charged');
  }

  function watch() {
    const { runner, script } = scene;
    script.onAsk = onAsk;
    show();
    runner.countdown.shown.subscribe((now, before) => {
      if (!now && before && clock.uptimeMs() >= before.endsAtUptimeMs) countedDownAt = clock.now();
    });
    runner.alert.subscribe((alert) => {
      seen.add(`alert ${alert!.kind}`);
      if (alert!.kind === 'batteryLow') toldLowAt = Math.min(toldLowAt, world.percent);
    });
    runner.run.subscribe((run, before) => {
      seen.add(run!.state.pause?.reason ?? run!.state.endCode ?? run!.state.status);
      const ended = before?.state.pause;
      if (ended && run!.state.status === 'running' && !isTapping) judgeResume(ended.reason);
    });
  }

  function deliverStop() {
    const { script } = scene;
    clock.after(900, () => {
      const isHeard = world.isLinkUp && !isAppClosed && script === scene.script;
      if (!people.isStopUnheard || !isHeard) return;
      people.isStopUnheard = false;
      script.takeOver('stop', 'anotherConsole', clock.now() - people.stoppedAt!);
    });
  }

  async function reopen(closedMs: number) {
    scene.kill();
    isAppClosed = true;
    clock.jump(closedMs);
    await clock.advance(1000);
    wasKeptFromHome ||= closedMs > 0;
    scene.open();
    isAppClosed = false;
    watch();
    deliverStop();
  }

  function resume() {
    const question = scene.runner.resumeQuestion();
    const before = state();
    const codes = question?.consent.codes ?? [];
    isTapping = true;
    scene.runner.resume(question?.waypoint ? 'return' : null, question?.consent);
    isTapping = false;
    if (state() === before) return;
    Object.assign(people, {
      tappedAt: clock.now(),
      hasHalted: false,
      isDisarmed: false,
      overruled: codes,
    });
    people.acceptedMaps.push(...codes);
    people.mayRunLow ||= dock === 'none' && before?.phase.kind === 'atHome';
  }

  function halt(how: () => void) {
    people.hasHalted = true;
    how();
  }

  const toggle = (key: 'isLost' | 'dockHasPower') => () => (world[key] = !world[key]);
  const mishaps: Record<(typeof MISHAPS)[number], () => unknown> = {
    wait() {},
    resume,
    pause: () => halt(scene.runner.pause),
    stick: () => halt(() => scene.script.takeOver('stick')),
    cancelCountdown() {
      const counting = scene.runner.countdown.shown.getState();
      if (counting) halt(counting.cancel);
    },
    skip() {
      Object.assign(people, { hasSkipped: true, mayRunLow: true });
      scene.runner.skip();
    },
    disarm() {
      people.isDisarmed = true;
      scene.runner.withdrawConsent();
    },
    drop: () => (world.isLinkUp = false),
    reconnect: () => ((world.isLinkUp = true), deliverStop()),
    restart: () => reopen(0),
    closeForMinutes: () => reopen(6 * MINUTE_MS),
    closeForDays: () => reopen(72 * HOUR_MS),
    leave: () => [false, true].forEach(scene.script.isInForeground.set),
    remoteStop() {
      people.stoppedAt ??= clock.now();
      if (world.isLinkUp) scene.script.takeOver('stop', 'anotherConsole');
      else people.isStopUnheard = true;
    },
    oldStop: () => scene.script.takeOver('stop', 'anotherConsole', 1000 * HOUR_MS),
    otherDriver() {
      world.hasOtherDriver = !world.hasOtherDriver;
      if (!world.hasOtherDriver || !world.isLinkUp) return;
      scene.script.asks
        .findLast(({ goal }) => goal)
        ?.answer({ kind: 'replaced', by: 'anotherClient' });
    },
    map: () => (world.map = world.map === 'A' ? 'B' : 'A'),
    lost: toggle('isLost'),
    dockPower: toggle('dockHasPower'),
    cable: () => (world.isOnCable = !world.isOnCable && !world.isDocked),
    disk: () => (scene.isDiskFull = !scene.isDiskFull),
    drain: () => (world.percent = Math.min(world.percent, 23)),
  };

  const steps = ['waypoint' as const, ...given.types].map((type, index) => ({
    ...aStep(type),
    id: `s${index}`,
    label: `/s${index}`,
    pose: { ...aPose(2 + index * 2, 0), mapId: 'A' },
    facesSubject: false,
    onFailure,
  })) as MissionStep[];
  const mission = aMission(steps, { loop, carryOnAfterLinkLoss });
  const home = {
    dock,
    dockId: '',
    label: 'Home',
    pose: HOME_POSE,
    lowPercent: LOW,
    chargedPercent: CHARGED,
  };
  const stopBattery = clock.every(10_000, () => {
    const change = isCharging() ? PER_MINUTE.charge : -PER_MINUTE.drain;
    world.percent = Math.min(100, Math.max(0, world.percent + change / 6));
    show();
  });
  watch();
  await scene.runner.start({
    missionId: mission.id,
    mission,
    scope: { kind: 'whole' },
    home,
    isUnattended,
  });
  await scene.tick();
  for (const [mishap, afterMs] of given.mishaps) {
    await mishaps[mishap]();
    show();
    await clock.advance(afterMs);
  }
  await clock.advance(12 * MINUTE_MS);
  mishaps.reconnect();
  show();
  await clock.advance(12 * MINUTE_MS);
  stopBattery();
  const last = state();
  await scene.runner.close();
  scene.storage.sqlite.close();
  const isAtHome = world.isDocked || (dock === 'none' && world.pose.x === 0);
  return {
    faults,
    seen,
    last,
    world,
    people,
    isAtHome,
    wasKeptFromHome,
    toldLowAt,
    isCharging: isCharging(),
  };
}

test('random nights make no forbidden departure, and leave no battery to run flat unsaid', async () => {
  const seenInAll = new Set<string>();
  const property = fc.asyncProperty(aScene, async (given) => {
    const { faults, seen, last, world, people, isAtHome, ...night } = await play(given);
    seen.forEach((what) => seenInAll.add(what));
    expect(faults).toEqual([]);
    if (!last) return;
    if (people.stoppedAt !== null) expect(last.endedAt, 'a Stop ends it').not.toBeNull();
    else expect(last.endCode).not.toBe('remoteStop');

    const isPersons =
      people.hasHalted || people.hasSkipped || people.isDisarmed || people.stoppedAt !== null;
    if (given.isUnattended && last.endedAt !== null && !isAtHome) {
      expect(last.notHome, 'it says that it is not home').not.toBeNull();
      expect(isPersons || night.wasKeptFromHome, 'it could have gone home').toBe(true);
    }
    if (last.status === 'running' && !people.mayRunLow) expect(world.percent).toBeGreaterThan(0);
    if (last.status !== 'running' && world.percent < LOW - 6 && !night.isCharging)
      expect(night.toldLowAt, 'a falling battery is told').toBeLessThan(LOW);
  });
  await fc.assert(property, { numRuns: sized(60, 1500), seed: seedOr(4) });
  const rarer = [
    'otherMap',
    'homeOnOtherMap',
    'lostLocalizer',
    'cable',
    'notCharging',
    'remoteStop',
    'killed',
    'nobodyToAsk',
    'alert batteryLow',
    'home on a full disk',
    'by itself after charging',
    'by itself after linkLost',
  ];
  expect([...seenInAll]).toEqual(expect.arrayContaining(['succeeded', ...sized([], rarer)]));
}, 0);
