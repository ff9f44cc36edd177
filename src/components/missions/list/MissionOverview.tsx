import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { startWords } from '@/lib/model/schedule';
import { useMission } from '@/store/missions';
import { useRunList } from '@/store/runRecords';
import { useScheduleOf } from '@/store/schedules';
import { useNow } from '@/store/useNow';
import { space } from '@/theme';

import { editMission, scheduleMission } from './MissionRow';
import { RobotMap } from '../../map/RobotMap';
import { PinLayer } from '../../map/layers/PinLayer';
import { LineLayer } from '../../map/layers/Sheet';
import { RunRow } from '../../run/RunRow';
import { Button } from '../../ui/Button';
import { Card, Row } from '../../ui/Surfaces';
import { Text } from '../../ui/Text';
import { useWaypointPins } from '../useWaypointPins';

const RUNS_SHOWN = 3;
/** Keeps the outer pins' labels whole, and enough of the map to know the place by. */
const MARGIN_M = 2;

/** A mission's next start, route and last results, beside the list on a large screen. */
export function MissionOverview({ missionId }: { missionId: string }): ReactNode {
  const mission = useMission(missionId).data;
  const runs = useRunList(missionId).query.data ?? [];
  const nextAt = useScheduleOf(missionId)?.nextAt ?? null;
  const now = useNow(10_000);
  const pins = useWaypointPins(mission?.steps);
  const route = pins.map(({ at }) => at);
  const surroundings = route.flatMap(({ x, y }) =>
    [-MARGIN_M, MARGIN_M].map((by) => ({ x: x + by, y: y + by })),
  );
  return (
    <Card testID="mission-overview">
      <Row style={styles.heading}>
        <View style={styles.words}>
          <Text variant="section" numberOfLines={1}>
            {mission?.name}
          </Text>
          <Text variant="secondary" tone="second">
            {nextAt === null ? 'No start is scheduled' : `Next start: ${startWords(nextAt, now)}`}
          </Text>
        </View>
        <Button label="Schedule" icon={AlarmClock} onPress={() => scheduleMission(missionId)} />
        <Button label="Edit" icon={Pencil} onPress={() => editMission(missionId)} />
      </Row>
      <RobotMap fitPoints={surroundings} ignoresRobot hidesButtons>
        <LineLayer lines={[mission?.loop ? [...route, ...route.slice(0, 1)] : route]} isDashed />
        <PinLayer pins={pins} />
      </RobotMap>
      {runs.slice(0, RUNS_SHOWN).map((run) => (
        <RunRow key={run.id} run={run} showsName={false} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { padding: space.sm, paddingLeft: space.md },
  words: { flex: 1 },
});
