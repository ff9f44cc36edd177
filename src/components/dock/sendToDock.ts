import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';

import type { Maneuver } from '@/lib/robot/docking/byHand';
import type { Dock } from '@/lib/robot/docking/dockActions';
import { checkDocking } from '@/lib/session/dockByHand';
import { alertOperator } from '@/platform/alerts';
import type { Session } from '@/store/session';

import { ask } from '../ui/overlays/confirm';

/** For a button or a menu item, less its `onPress`. */
export const MANEUVERS = [
  { maneuver: 'dock', label: 'Dock', icon: LogIn, testID: 'dock' },
  { maneuver: 'undock', label: 'Undock', icon: LogOut, testID: 'undock' },
] as const;

/** True once it has begun, and the dock chip follows it. */
export async function sendToDock(
  session: Session,
  maneuver: Maneuver,
  dock: Dock,
): Promise<boolean> {
  const proceed = await ask(checkDocking(session, maneuver, dock));
  void proceed?.().then(({ kind }) => (kind === 'failed' ? alertOperator('trouble') : undefined));
  return proceed !== null;
}
