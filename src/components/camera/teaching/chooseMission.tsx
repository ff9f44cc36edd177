import Plus from 'lucide-react-native/icons/plus';

import { countOf } from '@/lib/base/text';
import { missionsToTeach, type TeachSession } from '@/lib/capture/teach';
import { freeName } from '@/lib/model/freeName';
import type { MissionSummary } from '@/store/missions';
import { showOverlay } from '@/store/overlays';
import type { Session } from '@/store/session';

import { SECTIONS } from '../../shell/navigation';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Dialog } from '../../ui/overlays/Dialog';
import { askName } from '../../ui/overlays/askName';

function askWhich(missions: MissionSummary[]): Promise<MissionSummary | 'new' | undefined> {
  return showOverlay<MissionSummary | 'new'>((close) => (
    <Dialog
      title="Add waypoints to which mission?"
      actions={
        <>
          <Button label="Cancel" testID="dialog-cancel" onPress={() => close()} />
          <Button
            label="New mission"
            icon={Plus}
            variant="primary"
            testID="teach-new-mission"
            onPress={() => close('new')}
          />
        </>
      }
    >
      {missions.map((mission) => (
        <ListRow
          key={mission.id}
          title={mission.name}
          detail={countOf(mission.stepCount, 'step')}
          leading={<Icon glyph={SECTIONS.missions.icon} />}
          testID="teach-mission"
          onPress={() => close(mission)}
        />
      ))}
    </Dialog>
  ));
}

/** Null where the operator cancels. */
export async function chooseMission(session: Session): Promise<TeachSession | null> {
  const missions = await missionsToTeach(session);
  const choice = missions.length > 0 ? await askWhich(missions) : 'new';
  if (choice !== 'new') return choice ? { mission: choice, waypoint: null } : null;
  let teachSession: TeachSession | null = null;
  await askName({
    title: 'Name the new mission',
    hint: 'Then drive from spot to spot. Each waypoint that you add gets a photo on every run.',
    async save(name) {
      teachSession = {
        mission: {
          id: session.storage.newId(),
          name: freeName(
            name,
            missions.map((other) => other.name),
          ),
        },
        waypoint: null,
      };
    },
  });
  return teachSession;
}
