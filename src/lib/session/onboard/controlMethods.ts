/* What a phone can ask of the runner. Each is what a screen asks of its own device. */
import { z } from 'zod';

import { method, type Methods, NO_ARGS } from '../../onboard/callServer';
import {
  armingSchema,
  type CheckReply,
  missionIdSchema,
  runCommandSchema,
  runRequestSchema,
} from '../../onboard/controlCalls';
import { SILENT_AFTER_MS } from '../../onboard/runnerState';
import type { ViewLog } from '../../onboard/viewLog';
import type { Checked } from '../checked';
import type { Session } from '../session';

const MOST_TICKETS = 8;
/** These only halt, so they count however late they come. */
const HALTING = ['pause', 'abort'];

interface Parts {
  session(): Session;
  viewLog: ViewLog;
  /** By the runner's counter: when Stop, the stick or a goal by hand last took the robot. */
  takenOverMs(): number;
}

export function controlMethods({ session, viewLog, takenOverMs }: Parts): Methods {
  const tickets = new Map<string, { of: Session; proceed(): Promise<unknown> }>();

  /** A stalled socket can deliver a call minutes late, or after a Stop that was pressed later. */
  function requireFresh(heardMs: number): void {
    const ageMs = session().storage.clock.uptimeMs() - heardMs;
    if (ageMs < 0 || ageMs > SILENT_AFTER_MS)
      throw new Error('That reached the robot too late, so it was not done.');
    if (heardMs < takenOverMs()) throw new Error('Someone has just stopped or taken the robot.');
  }

  function withTicket<Asked>(checked: Checked<unknown, Asked>): CheckReply<Asked> {
    if (checked.kind === 'refused') return checked;
    const ticket = session().storage.newId();
    if (tickets.size === MOST_TICKETS) tickets.delete(tickets.keys().next().value!);
    tickets.set(ticket, { of: session(), proceed: checked.proceed });
    return { kind: 'ready', questions: checked.questions, ticket };
  }

  return {
    view: method(z.number(), (since) => viewLog.since(since)),
    trail: method(NO_ARGS, () => session().runs.trail.getState()),
    staticFrames: method(NO_ARGS, () => session().robot.localization.staticFrames.messages()),
    command: method(runCommandSchema, (command, heardMs) => {
      if (!HALTING.includes(command.type)) requireFresh(heardMs);
      return session().runs.send(command);
    }),
    checkRun: method(runRequestSchema, async (request) =>
      withTicket(await session().runs.checkRun(async () => request)),
    ),
    checkArm: method(armingSchema, async ({ missionId, schedule }) =>
      withTicket(await session().runs.checkArm(missionId, schedule)),
    ),
    proceed: method(z.string(), (ticket, heardMs) => {
      requireFresh(heardMs);
      const held = tickets.get(ticket);
      tickets.delete(ticket);
      if (held?.of !== session()) throw new Error('The question was open too long. Ask again.');
      return held.proceed();
    }),
    disarm: method(missionIdSchema, async ({ missionId }) => {
      await session().runs.disarm(missionId);
    }),
    cancelCountdown: method(NO_ARGS, () => session().runs.countdown.getState()?.cancel()),
  };
}
