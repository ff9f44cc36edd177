import type { RunView } from './runView';
import type { Point } from '../../base/geometry/pose';
import type { Live } from '../../base/live';
import type { Consent } from '../../model/consent';
import type { DoubtChoice, ResumeChoice } from '../events';
import type { ResumeQuestion } from '../rules/departures';

/** Each sets a state and never toggles, so that a repeat changes nothing. */
export type RunOrder =
  | { type: 'pause' | 'abort' | 'skip' | 'confirmPrompt' }
  /** Both are empty at first, and then answer the question that came back. */
  | { type: 'resume'; choice: ResumeChoice | null; consent?: Consent }
  | { type: 'settleDoubt'; choice: DoubtChoice }
  | { type: 'setCarryOn'; isOn: boolean };

/** An order, with the run and the turn that its sender was looking at. */
export type RunCommand = RunOrder & { runId: string; turn: string };

export type CommandReply =
  | { kind: 'done' }
  /** Nothing was done. Send the command again with an answer. */
  | { kind: 'asked'; question: ResumeQuestion }
  | { kind: 'refused'; message: string };

/** Where screens get a run from, and send their commands. */
export interface RunSource {
  /** The latest run, kept after it ends. */
  view: Live<RunView | null>;
  /** Where the robot has been seen to drive in this lap. */
  trail: Live<readonly Point[]>;
  /** The time by the run's own clock. */
  now(): number;
  send(command: RunCommand): Promise<CommandReply>;
}
