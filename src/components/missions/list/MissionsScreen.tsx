import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { FlatList } from 'react-native';

import { useDrafts, useMissionSummaries } from '@/store/missions';
import { useIsConnected, useSession } from '@/store/session';
import { useBreakpoints } from '@/theme';

import { DraftRow } from './DraftRow';
import { MissionOverview } from './MissionOverview';
import { editMission, MissionRow } from './MissionRow';
import { AttentionButton } from '../../findings/AttentionButton';
import { ConflictsNotice } from '../../profiles/showConflicts';
import { Screen } from '../../shell/Screen';
import { SECTIONS } from '../../shell/navigation';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Loaded } from '../../ui/Loaded';
import { Notice } from '../../ui/Notice';
import { Card, Columns } from '../../ui/Surfaces';
import { useRevealAdded } from '../../ui/useRevealAdded';

/** Mounted only while it shows, so that typing in the editor does not read every draft again. */
function Drafts(): ReactNode {
  return useDrafts().data?.map((kept) => <DraftRow key={kept.id} kept={kept} />);
}

export function MissionsScreen(): ReactNode {
  const { newId } = useSession().storage;
  const isConnected = useIsConnected();
  const query = useMissionSummaries();
  const revealAdded = useRevealAdded(query.data?.length);
  const hasMissions = (query.data?.length ?? 0) > 0;
  const { isRoomy } = useBreakpoints();
  const [selectedId, select] = useState<string>();
  const shown = isRoomy
    ? (query.data?.find(({ id }) => id === selectedId) ?? query.data?.[0])
    : undefined;
  const newMission = (
    <Button
      label="New mission"
      icon={Plus}
      variant="primary"
      testID="new-mission"
      onPress={() => editMission(newId())}
    />
  );
  return (
    <Screen title="Missions" actions={hasMissions && newMission}>
      <AttentionButton />
      <Columns>
        <Card>
          <ConflictsNotice />
          <Loaded query={query}>
            {(missions) => (
              <FlatList
                {...revealAdded}
                data={missions}
                renderItem={({ item }) => (
                  <MissionRow
                    mission={item}
                    isSelected={item === shown}
                    onSelect={shown && item !== shown ? () => select(item.id) : undefined}
                  />
                )}
                contentContainerStyle={!hasMissions && { flexGrow: 1 }}
                ListHeaderComponent={Drafts}
                ListEmptyComponent={
                  <EmptyState
                    icon={SECTIONS.missions.icon}
                    title="No missions yet"
                    hint="A mission drives the robot from waypoint to waypoint, and takes photos, waits or calls services on the way."
                  >
                    {newMission}
                  </EmptyState>
                }
              />
            )}
          </Loaded>
        </Card>
        {shown && <MissionOverview key={shown.id} missionId={shown.id} />}
      </Columns>
      {hasMissions && !isConnected && (
        <Notice
          text="Not connected. Missions can be edited, but not run."
          testID="offline-reason"
        />
      )}
    </Screen>
  );
}
