import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';

import { listMissionSummarys } from '@/lib/db/missions';
import { useIsConnected, useSession } from '@/store/session';
import { useStored } from '@/store/stored';

import { MissionRow } from './MissionRow';
import { Screen } from '../../shell/Screen';
import { SECTIONS } from '../../shell/navigation';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Loaded } from '../../ui/Loaded';
import { Notice } from '../../ui/Notice';
import { Card } from '../../ui/Surfaces';

export function MissionsScreen(): ReactNode {
  const { id } = useSession().profile;
  const isConnected = useIsConnected();
  const query = useStored(['missions'], ['missions', id], (db) => listMissionSummarys(db, id));
  const hasMissions = (query.data?.length ?? 0) > 0;
  const newMission = (
    <Button
      label="New mission"
      icon={Plus}
      variant="primary"
      testID="new-mission"
      onPress={() => router.push('/mission')}
    />
  );
  return (
    <Screen title="Missions" actions={hasMissions && newMission}>
      <Card>
        <Loaded query={query}>
          {(missions) =>
            hasMissions ? (
              <FlatList data={missions} renderItem={({ item }) => <MissionRow mission={item} />} />
            ) : (
              <EmptyState
                icon={SECTIONS.missions.icon}
                title="No missions yet"
                hint="A mission drives the robot from waypoint to waypoint, and takes photos, waits or calls services on the way."
              >
                {newMission}
              </EmptyState>
            )
          }
        </Loaded>
      </Card>
      {hasMissions && !isConnected && (
        <Notice
          text="Not connected. Missions can be edited, but not run."
          testID="offline-reason"
        />
      )}
    </Screen>
  );
}
