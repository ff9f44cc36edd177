/* What each of database 1's events did to a run. Only events that changed something were stored. */
import type { LoggedEvent } from './logShapes';
import { isCommand, offsetFrom, StepReplay } from './replaySteps';

const INTERRUPTIONS = {
  pause: { ends: ['waypoint'], words: 'Paused on the way' },
  takeover: { ends: ['waypoint', 'action', 'capture'], words: 'Canceled when you took over' },
  outage: { ends: ['capture'], words: 'Interrupted' },
};

export class RunReplay extends StepReplay {
  take(event: LoggedEvent): void {
    const { state } = this;
    const { attempt, lastEventAt } = state;
    this.at = event.at;
    if (state.status === 'running' && attempt && event.type !== 'restarted') {
      const spentMs =
        state.spentMs + Math.max(0, event.at - Math.max(lastEventAt, attempt.startedAt));
      if (spentMs <= this.step(attempt.index).timeoutSec * 1000) state.spentMs = spentMs;
    }
    this.apply(event);
    this.noteGaps(event);
    state.lastEventAt = event.at;
  }

  private apply(event: LoggedEvent): void {
    const { state } = this;
    const { attempt } = state;
    switch (event.type) {
      case 'started': {
        const target = this.plan.mission.steps[this.waypointIndex()]?.pose;
        const offset = target && event.pose && offsetFrom(target, event.pose);
        if (offset && offset.distanceM <= 0.35 && offset.turnRad <= 0.35)
          state.place = 'atWaypoint';
        state.restPose = event.pose;
        return this.proceed();
      }
      case 'goalIdentified':
        if (attempt) attempt.goalId = event.goalId ?? null;
        return;
      case 'attemptEnded':
        if (attempt && event.outcome) this.endAttempt(attempt, event.outcome, event.pose);
        return;
      case 'timedOut': {
        if (!attempt) return;
        const message = `Timed out after ${this.step(attempt.index).timeoutSec} s`;
        return this.endAttempt(attempt, { kind: 'failed', code: 'timeout', message }, event.pose);
      }
      case 'paused': {
        const isTakeover = event.reason === 'stick' || event.reason === 'goal';
        state.wasTakenOver ||= isTakeover;
        this.disturb(isTakeover ? 'takeover' : 'pause');
        return this.pauseFor(event.reason ?? 'operator');
      }
      case 'resumed':
        return this.resume(event.offWaypoint);
      case 'skipped':
        return this.skip();
      case 'doubtSettled':
        return this.settleDoubt(event.choice);
      case 'carryOnSet':
        state.carriesOn = event.isOn === true;
        return this.carryOn();
      case 'linkLost':
        state.isLinkUp = false;
        if (event.pose) state.outagePoints = [...state.outagePoints, event.pose].slice(-20);
        return this.loseSight('linkLost');
      case 'linkRestored':
        state.isLinkUp = true;
        return this.carryOn();
      case 'leftScreen':
        state.isOnScreen = false;
        return this.loseSight('leftScreen');
      case 'returnedToScreen':
        state.isOnScreen = true;
        return;
      case 'restarted':
        return this.restart();
      case 'aborted':
        return this.abort(event.by === 'stop' ? 'Stop was pressed' : 'Aborted by the operator');
      default:
        throw new Error(`Unknown event ${event.type}`);
    }
  }

  private disturb(interruption: keyof typeof INTERRUPTIONS): void {
    const { attempt } = this.state;
    const { ends, words } = INTERRUPTIONS[interruption];
    if (attempt && ends.includes(this.step(attempt.index).type)) this.interrupt(words);
    else if (attempt && interruption === 'outage') attempt.sawOutage = true;
  }

  private loseSight(reason: string): void {
    this.disturb('outage');
    const { pause } = this.state;
    const mayBeTheLink = pause?.reason === 'notSent' || pause?.reason === 'outcomeUnknown';
    const isRecent = mayBeTheLink && Math.abs(this.at - pause.at) < 10_000;
    if (!pause || pause.reason === 'linkLost' || isRecent) this.pauseFor(reason);
  }

  private resume(offWaypoint?: string | null): void {
    const { state } = this;
    Object.assign(state, { status: 'running', pause: null, rejectedGoalsInARow: 0 });
    if (offWaypoint) state.place = offWaypoint === 'stay' ? 'away' : 'returning';
    if (offWaypoint === 'return' && state.attempt && !isCommand(this.step(state.attempt.index))) {
      this.interrupt('Interrupted');
    }
    this.proceed();
  }

  private carryOn(): void {
    const { carriesOn, pause, isLinkUp, isOnScreen, isInDoubt } = this.state;
    if (carriesOn && pause?.reason === 'linkLost' && isLinkUp && isOnScreen && !isInDoubt)
      this.resume();
  }

  private holdForResume(): void {
    const { isInDoubt, isLinkUp, carriesOn, pause } = this.state;
    if (isInDoubt && isLinkUp && carriesOn && pause?.reason === 'linkLost')
      this.pauseFor('operator');
  }

  private skip(): void {
    const step = this.step(this.state.index);
    this.holdForResume();
    this.interrupt('Skipped by the operator');
    const message = `Skipped by the operator${this.state.isInDoubt ? '. It may have run' : ''}`;
    this.closeStep({ state: 'skipped', message });
    if (step.type === 'waypoint' && step.onFailure !== 'skip') this.skipToNextWaypoint();
    this.proceed();
  }

  private settleDoubt(choice?: string): void {
    const { state } = this;
    this.holdForResume();
    if (choice === 'markDone') {
      return this.closeStep({ state: 'succeeded', message: 'Marked done by the operator' });
    }
    const attemptNumber = (this.results[state.index]?.attemptNumber ?? 1) + 1;
    this.change(state.index, { attemptNumber, message: '' });
    state.isInDoubt = false;
  }

  private restart(): void {
    const { state, at } = this;
    state.isLinkUp = false;
    state.isOnScreen = true;
    if (state.pause?.reason !== 'robotClosed') this.pauseFor('restarted');
    if (state.attempt && ['waypoint', 'wait'].includes(this.step(state.attempt.index).type)) {
      state.attempt.sawOutage = true;
      return;
    }
    this.at = state.lastEventAt;
    this.interrupt('The app closed during this step');
    this.at = at;
  }

  private abort(words: string): void {
    const { state } = this;
    const isOutOfSight =
      this.plan.mission.steps[state.index]?.type === 'waypoint' &&
      (state.attempt ? !state.isLinkUp : state.isUnaccountedFor);
    this.interrupt(words);
    if (this.results[state.index]?.state === 'active') {
      const caveat = isOutOfSight ? '. The robot may have driven on' : '';
      const message = words + (state.isInDoubt ? '. It may have run' : caveat);
      this.change(state.index, { state: 'skipped', endedAt: this.at, message, isCutShort: true });
    }
    this.end('aborted', words);
  }

  private noteGaps({ type, at, pose }: LoggedEvent): void {
    const { state } = this;
    const open = (kind: string, rest = {}): void => {
      const others = state.openEntries.filter((entry) => entry.kind !== kind);
      state.openEntries = [...others, this.note(kind, at, null, rest)];
    };
    if (type === 'linkLost') open('outage', { place: pose });
    if (type === 'leftScreen') open('offScreen');
    if (type === 'restarted' && state.pause?.reason === 'restarted') {
      this.note('appClosed', state.lastEventAt, at);
    }
    if (state.pause && !state.openEntries.some(({ kind }) => kind === 'pause')) {
      open('pause', { reason: state.pause.reason });
    }
    const isGoing = state.endedAt === null;
    const lasts: Record<string, boolean> = {
      outage: isGoing && !state.isLinkUp,
      offScreen: isGoing && !state.isOnScreen,
      pause: state.pause !== null,
    };
    for (const entry of state.openEntries) if (!lasts[entry.kind]) entry.endedAt = at;
    state.openEntries = state.openEntries.filter(({ kind }) => lasts[kind]);
  }
}
