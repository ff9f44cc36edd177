import Plus from 'lucide-react-native/icons/plus';

import type { Lesson } from '@/lib/capture/teach';
import { listMissionHeadings, type MissionHeading } from '@/lib/db/missions';
import { countOf } from '@/lib/text/format';
import { showOverlay } from '@/store/overlays';
import { storage } from '@/store/stored';

import { SECTIONS } from '../../shell/navigation';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Dialog } from '../../ui/overlays/Dialog';
import { askName } from '../../ui/overlays/askName';

function askWhich(missions: MissionHeading[]): Promise<MissionHeading | 'new' | undefined> {
  return showOverlay<MissionHeading | 'new'>((close) => (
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
export async function chooseMission(profileId: string): Promise<Lesson | null> {
  const { db, newId } = storage();
  const missions = await listMissionHeadings(db, profileId);
  const choice = missions.length > 0 ? await askWhich(missions) : 'new';
  if (choice !== 'new') return choice ? { mission: choice, waypoint: null } : null;
  let lesson: Lesson | null = null;
  await askName({
    title: 'Name the new mission',
    hint: 'Then drive from spot to spot. Each waypoint that you add gets a photo on every run.',
    async save(name) {
      lesson = { mission: { id: newId(), name }, waypoint: null };
    },
  });
  return lesson;
}
