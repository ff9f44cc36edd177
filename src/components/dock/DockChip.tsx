import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Navigation from 'lucide-react-native/icons/navigation';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ManualDocking } from '@/lib/robot/docking/byHand';
import { useIsConnected, useRobotValue, useSession } from '@/store/session';
import type { Tone } from '@/theme';

import { Button, IconButton } from '../ui/Button';
import { Chip } from '../ui/Chip';
import type { Glyph } from '../ui/Icon';

const PHASES = {
  docking: 'Docking',
  undocking: 'Undocking',
  checkingCharge: 'Checking the charge',
};
const ENDS = {
  dock: { done: 'Docked', failed: 'Docking failed' },
  undock: { done: 'Undocked', failed: 'Undocking failed' },
};

interface Looks {
  title: string;
  detail?: string;
  icon: Glyph;
  tone: Tone;
}

function looksOf(docking: ManualDocking, isConnected: boolean): Looks {
  if (docking.kind === 'underWay') {
    const detail = isConnected ? docking.dock.label : 'when last heard';
    const isBackingOff = docking.maneuver === 'dock' && docking.phase === 'undocking';
    return {
      title: isBackingOff ? 'Docking again' : PHASES[docking.phase],
      detail,
      icon: Navigation,
      tone: 'primary',
    };
  }
  const { outcome } = docking;
  const words = ENDS[docking.maneuver];
  switch (outcome.kind) {
    case 'succeeded': {
      const detail = outcome.message === 'Succeeded' ? '' : outcome.message;
      return { title: words.done, detail, icon: CircleCheck, tone: 'success' };
    }
    case 'canceled':
      return { title: 'Canceled', icon: CircleSlash, tone: 'second' };
    case 'replaced':
      return {
        title: 'Replaced',
        detail: 'Another goal took its place',
        icon: CircleSlash,
        tone: 'warning',
      };
    case 'unknown':
      return { title: 'Unknown', detail: outcome.message, icon: CircleAlert, tone: 'warning' };
    default:
      return { title: words.failed, detail: outcome.message, icon: CircleAlert, tone: 'danger' };
  }
}

/** The state of a docking or undocking by hand. */
export function DockChip(): ReactNode {
  const { byHand } = useSession().robot.docking;
  const docking = useRobotValue((robot) => robot.docking.byHand.shown);
  const isConnected = useIsConnected();
  if (!docking) return null;
  const isUnderWay = docking.kind === 'underWay';
  return (
    <Chip
      {...looksOf(docking, isConnected)}
      testID="dock-status"
      pinned={isUnderWay && <Button label="Cancel" testID="dock-cancel" onPress={byHand.cancel} />}
      style={styles.chip}
    >
      {!isUnderWay && (
        <IconButton label="Dismiss" icon={X} testID="dock-dismiss" onPress={byHand.dismiss} />
      )}
    </Chip>
  );
}

const styles = StyleSheet.create({ chip: { marginRight: 'auto' } });
