import type { PauseView, RunOutline, RunProgress } from './runView';
import { liveHomeSteps } from '../history/homeSteps';
import { summaryOf } from '../history/totals';
import { shownResults } from '../history/visits';
import { activityOfStep, type StepActivity } from '../progress/activity';
import { forecast, type Outlook } from '../progress/forecast';
import { pauseWords } from '../progress/pauseWords';
import { outlookWords, placeInRun } from '../progress/runLine';
import { usualTimes } from '../progress/stepTimes';
import { canResume } from '../rules/pauses';
import type { LiveRun } from '../runner/liveRun';
import { hasPresentStep, goesRound, type Run } from '../state';

export function turnOf({ state: { pass, lap, index, phase } }: Run): string {
  return [pass, lap, index, phase.kind].join(' ');
}

function choiceOf({ plan, state }: Run): PauseView['choice'] {
  if (state.doubt === 'mayHaveRun') return { kind: 'doubt', canRetry: state.isLinkUp };
  const mayChoose = state.pause?.reason === 'linkLost' && !plan.isUnattended;
  return mayChoose ? { kind: 'carryOn', isOn: state.carriesOn } : null;
}

export function outlineOf(run: LiveRun): RunOutline {
  const { plan, state } = run;
  const { lap, passStartedAt, outagePoints, attempt } = state;
  const words = pauseWords(run);
  return {
    place: { kind: 'here' },
    plan,
    summary: summaryOf(run),
    turn: turnOf(run),
    lap,
    isLooping: goesRound(run),
    passStartedAt,
    results: shownResults(run),
    homeSteps: liveHomeSteps(run),
    usualTimes: usualTimes(run.earlierTimes, plan),
    outagePoints,
    attempt: attempt && {
      startedAt: attempt.startedAt,
      isReturn: state.phase.kind === 'returning',
    },
    pause: words && { ...words, choice: choiceOf(run), canResume: canResume(state) },
    canSkip: hasPresentStep(state),
  };
}

export interface Moment {
  activity: StepActivity | null;
  goalNote: string;
  /** By the run's own clock. */
  at: number;
  timeOfDay: number;
}

/** What the step under way is doing, be it one of the mission's own, a return or a leg to Home. */
function activityOfAttempt(run: Run, activity: StepActivity | null): StepActivity | null {
  const { attempt, phase } = run.state;
  if (!attempt) return null;
  if (activity?.phase === 'waitingForPerson') {
    return activityOfStep(run, { phase: activity.phase, prompt: activity.prompt });
  }
  return phase.kind === 'steps' ? activityOfStep(run, activity) : activity;
}

/** The place in the run goes through every step, so it is worked out once for all moments. */
export function progressOf(run: LiveRun, outlook: Outlook): (moment: Moment) => RunProgress {
  const place = placeInRun(run);
  return ({ activity, goalNote, at, timeOfDay }) => {
    const { fraction, leftMs } = forecast(run, outlook, activity, at);
    return {
      line: { ...place, ...outlookWords(run, activity, leftMs, timeOfDay) },
      fraction,
      activity: activityOfAttempt(run, activity),
      goalNote,
    };
  };
}
