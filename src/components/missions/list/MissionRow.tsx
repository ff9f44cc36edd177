import { router } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bot from 'lucide-react-native/icons/bot';
import Footprints from 'lucide-react-native/icons/footprints';
import History from 'lucide-react-native/icons/history';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import Route from 'lucide-react-native/icons/route';
import Sheet from 'lucide-react-native/icons/sheet';
import type { ReactNode } from 'react';

import { countOf } from '@/lib/base/text';
import { copyMission } from '@/lib/mission/editing/missionStore';
import type { RobotProfile } from '@/lib/model/profile';
import { checkDeleteMission, wholeRun } from '@/lib/session/missions';
import { forgetTeachSessionOf } from '@/store/camera';
import type { MissionSummary } from '@/store/missions';
import { showOverlay } from '@/store/overlays';
import { useStoredRobots } from '@/store/profiles';
import { useIsUnsent } from '@/store/runner';
import { useScheduleOf } from '@/store/schedules';
import { useIsConnected, useSession } from '@/store/session';
import { attempt, showToast } from '@/store/toasts';

import { startTeaching } from '../../camera/teaching/startTeaching';
import { shareReadings } from '../../readings/shareReadings';
import { LastRunResult } from '../../run/LastRunResult';
import { startRun } from '../../run/startRun';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { Dialog } from '../../ui/overlays/Dialog';
import { DELETE, DUPLICATE, EDIT, type MenuItem, RowMenu } from '../../ui/overlays/Menu';
import { carryOut } from '../../ui/overlays/confirm';

export function editMission(id: string): void {
  router.push({ pathname: '/mission', params: { id } });
}

export function scheduleMission(missionId: string): void {
  router.push({ pathname: '/schedule', params: { missionId } });
}

function askRobot(
  title: string,
  robots: readonly RobotProfile[],
): Promise<RobotProfile | undefined> {
  return showOverlay<RobotProfile>((close) => (
    <Dialog
      title={title}
      actions={<Button label="Cancel" testID="dialog-cancel" onPress={() => close()} />}
    >
      <Text tone="second">Its bookmarks go with it. The two robots must use the same map.</Text>
      {robots.map((robot) => (
        <ListRow
          key={robot.id}
          testID="robot-option"
          title={robot.name}
          leading={<Icon glyph={Bot} tone="second" />}
          onPress={() => close(robot)}
        />
      ))}
    </Dialog>
  ));
}

interface Props {
  mission: MissionSummary;
  isSelected: boolean;
  /** In place of opening the editor. */
  onSelect?(): void;
}

export function MissionRow({ mission, isSelected, onSelect }: Props): ReactNode {
  const { id, name, loop, stepCount, waypointCount } = mission;
  const session = useSession();
  const isConnected = useIsConnected();
  const others = useStoredRobots().data?.filter((robot) => robot.id !== session.profile.id) ?? [];
  const entry = useScheduleOf(id);
  const scheduled = entry && (entry.nextAt === null ? 'schedule off' : 'scheduled');
  const isUnsent = useIsUnsent(id);
  // A narrow screen cuts the end of the line.
  const facts = [
    scheduled,
    isUnsent && 'the robot has an older version',
    waypointCount > 0 && countOf(waypointCount, 'waypoint'),
    countOf(stepCount, 'step'),
    loop && 'loops',
  ];
  const edit = (): void => editMission(id);
  const copyTo = (robot: RobotProfile): Promise<boolean> =>
    attempt('copy the mission', async () => {
      const copy = await copyMission(session.storage, id, robot.id);
      showToast({ text: `Added ${copy.name} to ${robot.name}` });
    });
  const copyElsewhere = async (): Promise<void> => {
    const robot = await askRobot(`Copy ${name} to`, others);
    if (robot) await copyTo(robot);
  };
  const remove = async (): Promise<void> => {
    if (await carryOut('delete the mission', checkDeleteMission(session, mission)))
      forgetTeachSessionOf(id);
  };
  const actions: MenuItem[] = [
    { ...EDIT, onPress: edit },
    {
      label: 'Teach by driving',
      icon: Footprints,
      testID: 'action-teach',
      onPress: () => startTeaching({ id, name }),
    },
    {
      label: 'Schedule',
      icon: AlarmClock,
      testID: 'action-schedule',
      onPress: () => scheduleMission(id),
    },
    {
      label: 'Past runs',
      icon: History,
      testID: 'action-history',
      onPress: () => router.push({ pathname: '/runs', params: { missionId: id } }),
    },
    {
      label: 'Readings as CSV',
      icon: Sheet,
      testID: 'action-readings',
      onPress: () => shareReadings(id),
    },
    { ...DUPLICATE, onPress: () => copyTo(session.profile) },
    ...(others.length > 0
      ? [{ label: 'Copy to a robot', icon: Bot, testID: 'action-copy-to', onPress: copyElsewhere }]
      : []),
    { ...DELETE, onPress: remove },
  ];
  return (
    <ListRow
      testID="mission-row"
      title={name}
      detail={facts.filter(Boolean).join(' · ')}
      leading={<Icon glyph={loop ? Repeat : Route} tone="second" />}
      isSelected={isSelected}
      onPress={onSelect ?? edit}
    >
      <LastRunResult missionId={id} />
      <Button
        label="Run"
        aria-label={`Run ${name}`}
        icon={Play}
        testID="mission-run"
        disabled={!isConnected}
        onPress={() => startRun(session, () => wholeRun(session, id))}
      />
      <RowMenu subject={name} items={actions} />
    </ListRow>
  );
}
