/* A system sheet covers Stop, and bulk work holds its thread. Neither starts while the robot moves. */
import type { Session } from './session';
import type { OutgoingFile } from '../base/files';
import { waitUntil } from '../base/time/waiting';

/** Long enough for a robot that has just been stopped to come to rest. */
const BRAKING_MS = 1500;

/** Rejects unless the robot stands, or cannot be reached, when Stop is of no use either way. */
export async function requireRest(session: Session | null): Promise<void> {
  if (!session?.busy.getState()) return;
  const { robot, busy, storage } = session;
  if (robot.connection.status.getState() === 'error') return;
  await waitUntil(storage.clock, { timeoutMs: BRAKING_MS }, () => busy.getState() === null);
  if (busy.getState())
    throw new Error(
      'The robot is under way, and Stop could not be pressed meanwhile. Try again once the robot stands.',
    );
}

/** The sheet opens once the file is whole, and the robot may have set off by then. */
export function writtenAtRest(session: Session | null, file: OutgoingFile): OutgoingFile {
  return {
    ...file,
    async writeTo(append) {
      await requireRest(session);
      await file.writeTo(append);
      await requireRest(session);
    },
  };
}
