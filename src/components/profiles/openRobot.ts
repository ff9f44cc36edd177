import type { RobotProfile } from '@/lib/model/profile';
import { checkConnect, untilMapIsAsked } from '@/lib/session/profiles';
import { sessions } from '@/store/session';

import { openSection } from '../shell/navigation';
import { carryOut } from '../ui/overlays/confirm';

export async function openRobot(profile: RobotProfile): Promise<void> {
  if (!(await carryOut('open the robot', checkConnect(sessions(), profile)))) return;
  await untilMapIsAsked(sessions());
  openSection('control');
}
