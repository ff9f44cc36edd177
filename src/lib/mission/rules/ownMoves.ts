/* What a paused run does when nobody resumes it, by its resume policy. */
import { abort, cutShort } from './choices';
import { closeStep, LISTEN_FIRST_MS } from './cursor';
import type { Draft } from './draft';
import { endWhereItStands, failToGetHome, finish, isCharged } from './home';
import { openSince, resume } from './pauses';
import { waypointLeft } from './place';
import { reason } from '../../model/run';
import type { Moment, OwnMove } from '../events';
import { PAUSE_TITLES } from '../progress/pauseWords';
import { POLICY_LIMITS, RESUME_POLICIES, type Resumer, resumerOf } from '../resumePolicy';
import { goesHome, isWatched, presentStep, type Run, type RunState } from '../state';

/** Another console's Stop cancels the goal a moment before it is heard as a Stop. */
const STOP_HEARD_WITHIN_MS = 3000;

type Pause = NonNullable<RunState['pause']>;

function hasExpired({ plan, state }: Run, pause: Pause, now: number): boolean {
  if (!plan.isUnattended) return false;
  const { expiresAfterMs } = RESUME_POLICIES[pause.reason];
  if (state.isLinkUp) return now - Math.max(pause.at, state.watchedSince) > expiresAfterMs;
  return now - openSince(state, 'outage', now) > Math.max(expiresAfterMs, POLICY_LIMITS.noLinkMs);
}

function isDue(run: Run, pause: Pause, resumer: Resumer, now: number): boolean {
  const { state } = run;
  if (!isWatched(state) || now - state.watchedSince < LISTEN_FIRST_MS) return false;
  if (resumer === 'charge') return pause.reason === 'charging' && isCharged(run);
  return resumer === 'link' || now - pause.at >= POLICY_LIMITS.retryAfterMs;
}

/** Those that are due now, the best first. The first that the interlock lets pass is made. */
export function movesDue(run: Run, { at }: Moment): OwnMove[] {
  const { pause, phase, doubt, triesAlone } = run.state;
  const resumer = resumerOf(run, at);
  if (!pause || resumer === 'person') return [];
  const isOut = phase.kind === 'steps' || phase.kind === 'returning';
  const mayGoHome = isOut && goesHome(run) && RESUME_POLICIES[pause.reason].mayGoHome;
  if (hasExpired(run, pause, at)) return mayGoHome ? ['goHome', 'expire'] : ['expire'];
  if (!isDue(run, pause, resumer, at)) return [];
  const isDoubtFatal = doubt === 'mayHaveRun' && presentStep(run).onFailure === 'stop';
  if (resumer !== 'retry' || (triesAlone < POLICY_LIMITS.tries && !isDoubtFatal)) return ['resume'];
  return [mayGoHome ? 'goHome' : 'giveUp'];
}

/** A program has no Resume, and whatever started it is waiting for its end. */
export function isStrandedWithoutScreen(run: Run, now: number): boolean {
  const { pause } = run.state;
  if (now - openSince(run.state, 'outage', now) > POLICY_LIMITS.programNoLinkMs) return true;
  return (
    pause !== null && resumerOf(run, now) === 'person' && now - pause.at > STOP_HEARD_WITHIN_MS
  );
}

/** A command that may have run is never repeated. */
function resumeAlone(draft: Draft): void {
  const { plan, state, seen, at } = draft;
  if (resumerOf(draft, at) === 'retry') state.triesAlone += 1;
  if (state.doubt === 'mayHaveRun') {
    draft.effects.push({ type: 'cancel' });
    closeStep(draft, { ...reason('notRepeated', { doubt: 'mayHaveRun' }), state: 'skipped' });
  }
  const mayReturn = plan.isUnattended || state.phase.kind === 'atHome';
  resume(draft, mayReturn && waypointLeft(draft, seen) ? 'return' : null);
}

export function moveByItself(draft: Draft, move: OwnMove): void {
  const { state } = draft;
  if (move === 'resume') return resumeAlone(draft);
  if (move === 'expire') return abort(draft, 'nobodyToAsk');
  const why = { code: 'nobodyToAsk', message: PAUSE_TITLES[state.pause!.reason] } as const;
  cutShort(draft, why.code);
  if (state.phase.kind === 'toEnd') return failToGetHome(draft, state.phase.ending, why);
  if (move === 'giveUp') return endWhereItStands(draft, { status: 'failed', ...why }, why);
  finish(draft, { status: 'failed', ...why });
  state.triesAlone = 0;
  resume(draft, null);
}

/** The run ends as of when the app was last there, since that is all that it lasted. */
export function endIfLongAway(
  draft: Draft,
  awaySince: number,
  cause: 'killed' | 'nobodyToAsk',
): void {
  const { plan, state, at } = draft;
  const isStale = plan.isUnattended && at - awaySince > POLICY_LIMITS.appAwayMs;
  if (isStale && resumerOf(draft, at) !== 'person')
    abort({ ...draft, at: Math.max(awaySince, state.lastEventAt) }, cause);
}
