import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Footprints from 'lucide-react-native/icons/footprints';
import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import Route from 'lucide-react-native/icons/route';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { countOf } from '@/lib/base/text';
import { deleteMission, findMission, type MissionSummary } from '@/lib/db/missions';
import { duplicateMission } from '@/lib/mission/editing/missionStore';
import { forgetTeachSessionOf } from '@/store/camera';
import { useIsConnected } from '@/store/session';
import { storage } from '@/store/stored';
import { attempt } from '@/store/toasts';

import { startTeaching } from '../../camera/teaching/startTeaching';
import { LastRunResult } from '../../run/LastRunResult';
import { useStartRun } from '../../run/useStartRun';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { type MenuItem, RowMenu } from '../../ui/overlays/Menu';
import { confirm } from '../../ui/overlays/confirm';

async function askToDelete({ id, name }: MissionSummary): Promise<void> {
  const isConfirmed = await confirm({
    title: `Delete ${name}?`,
    message: 'Its past runs and their photos are kept in the Gallery.',
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  forgetTeachSessionOf(id);
  await attempt('delete the mission', () => deleteMission(storage().db, id));
}

export function MissionRow({ mission }: { mission: MissionSummary }): ReactNode {
  const { id, name, loop, stepCount } = mission;
  const isConnected = useIsConnected();
  const startRun = useStartRun();
  const run = (): void =>
    startRun(async () => {
      const stored = await findMission(storage().db, id);
      return stored && { missionId: id, mission: stored, scope: { kind: 'whole' } };
    });
  const edit = (): void => router.push({ pathname: '/mission', params: { id } });
  const actions: MenuItem[] = [
    { label: 'Edit', icon: Pencil, testID: 'action-edit', onPress: edit },
    {
      label: 'Teach by driving',
      icon: Footprints,
      testID: 'action-teach',
      onPress: () => startTeaching({ id, name }),
    },
    {
      label: 'Past runs',
      icon: History,
      testID: 'action-history',
      onPress: () => router.push({ pathname: '/runs', params: { missionId: id } }),
    },
    {
      label: 'Duplicate',
      icon: Copy,
      testID: 'action-duplicate',
      onPress: () => attempt('duplicate the mission', () => duplicateMission(storage(), id)),
    },
    {
      label: 'Delete',
      icon: Trash,
      testID: 'action-delete',
      isDestructive: true,
      onPress: () => askToDelete(mission),
    },
  ];
  return (
    <ListRow
      testID="mission-row"
      title={name}
      detail={`${countOf(stepCount, 'step')}${loop ? ' · loops' : ''}`}
      leading={<Icon glyph={loop ? Repeat : Route} tone="second" />}
      onPress={edit}
    >
      <LastRunResult missionId={id} />
      <Button
        label="Run"
        aria-label={`Run ${name}`}
        icon={Play}
        testID="mission-run"
        disabled={!isConnected}
        onPress={run}
      />
      <RowMenu subject={name} items={actions} />
    </ListRow>
  );
}
