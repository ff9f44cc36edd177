import type { Dial } from '@/lib/base/socket';
import type { Clock } from '@/lib/base/time/clock';
import { createRobot } from '@/lib/robot/createRobot';
import type { PendingMotion } from '@/lib/robot/motion/pendingMotion';

import { mortalClock } from './mortal';
import { connectedRig, type RigOptions } from './robotRig';

/** A clock and a dial for one process of the app. After `kill` its timers and sockets are gone. */
export function killable(outer: { clock: Clock; dial: Dial }) {
  const { clock, hold, kill, isDead } = mortalClock(outer.clock);
  const dial: Dial = (url, handlers) => {
    const socket = outer.dial(url, handlers);
    return { send: (text) => void (isDead() || socket.send(text)), close: hold(socket.close) };
  };
  return { clock, dial, kill };
}

/** A connected rig whose app can be killed, and started again with what it had stored as pending. */
export async function restartableRig(options: RigOptions) {
  const rig = await connectedRig(options);
  await rig.close();
  let kill = () => {};
  const start = (pending: PendingMotion | null) => {
    const process = killable({ clock: rig.clock, dial: rig.simulator.dial });
    kill = process.kill;
    rig.robot = createRobot({ ...process, profile: rig.profile, pending });
  };
  start(null);
  await rig.clock.advance(1200);
  const restart = (afterMs = 0) => {
    const stored = JSON.stringify(rig.robot.motion.pending.getState());
    kill();
    rig.clock.jump(afterMs);
    start(JSON.parse(stored));
  };
  return Object.assign(rig, { restart });
}
