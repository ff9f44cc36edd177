import Crosshair from 'lucide-react-native/icons/crosshair';
import { type ReactNode, useState } from 'react';

import { nearestTo, type Point, type Pose2D } from '@/lib/base/geometry/pose';
import { useBookmarksOnMap } from '@/store/bookmarks';
import { useIsMapLive } from '@/store/map';
import { useIsConnected, useSession } from '@/store/session';
import { useColors } from '@/theme';

import { BatteryReading } from './BatteryReading';
import { ControlTools } from './ControlTools';
import { DriveMap } from './DriveMap';
import { DriveScreen } from './DriveScreen';
import { type DraftGoal, GoalQuestion } from './GoalQuestion';
import { CameraPip } from '../camera/CameraPip';
import { TeachSessionChip } from '../camera/teaching/TeachSessionChip';
import { NavigationNotice } from '../connection/FaultNotices';
import { LayersButton } from '../map/LayersButton';
import { MapNotices, NoMapNotice } from '../map/MapNotices';
import { InitialPoseChip } from '../mapping/InitialPoseChip';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Island } from '../ui/Surfaces';

/** What a press on the map does. With a goal drafted it pans again; a pose can be placed anew. */
type Tool =
  | { kind: 'none' | 'goal'; pose?: undefined }
  | ({ kind: 'draftGoal' } & DraftGoal)
  | { kind: 'pose'; pose?: Pose2D };

const NO_TOOL: Tool = { kind: 'none' };

export function ControlScreen(): ReactNode {
  const { profile } = useSession();
  const { selectedFill } = useColors();
  const isConnected = useIsConnected();
  const isMapLive = useIsMapLive();
  const bookmarks = useBookmarksOnMap();
  const [tool, setTool] = useState<Tool>(NO_TOOL);
  const canPlace = isConnected && isMapLive;
  if (tool.kind !== 'none' && !canPlace) setTool(NO_TOOL);
  const draft = tool.pose ?? null;

  const putDown = (): void => setTool(NO_TOOL);
  const toggle = (kind: 'goal' | 'pose'): void => setTool(tool.kind === kind ? NO_TOOL : { kind });
  const place = (pose: Pose2D): void =>
    setTool(tool.kind === 'pose' ? { kind: 'pose', pose } : { kind: 'draftGoal', pose, label: '' });
  const offerBookmark = (at: Point, reachM: number): void => {
    const nearest = nearestTo(at, bookmarks, ({ pose }) => pose, reachM);
    if (nearest) setTool({ ...nearest, kind: 'draftGoal' });
  };

  return (
    <DriveScreen
      title={profile.name}
      actions={
        <>
          <Island>
            <LayersButton />
            <Button
              label="Set pose"
              icon={Crosshair}
              variant="bare"
              hidesLabel="whenNarrow"
              testID="tool-initial-pose"
              role="switch"
              aria-checked={tool.kind === 'pose'}
              disabled={!canPlace}
              onPress={() => toggle('pose')}
              style={tool.kind === 'pose' && { backgroundColor: selectedFill }}
            />
          </Island>
          <BatteryReading />
        </>
      }
      canvas={
        <>
          <DriveMap
            draft={draft}
            onPose={['goal', 'pose'].includes(tool.kind) ? place : undefined}
            onPress={offerBookmark}
          />
          <CameraPip />
        </>
      }
      notices={
        <>
          {tool.kind === 'goal' && (
            <Notice text="Press where the robot should go, and drag the way it should face" />
          )}
          {tool.kind === 'draftGoal' && (
            <GoalQuestion
              draft={tool}
              onDone={putDown}
              onNotSent={() => setTool((now) => (now.kind === 'none' ? tool : now))}
            />
          )}
          {tool.kind === 'pose' && <InitialPoseChip pose={draft} onDone={putDown} />}
          {tool.kind === 'none' && (
            <>
              <TeachSessionChip />
              <NavigationNotice />
            </>
          )}
          <NoMapNotice />
        </>
      }
      notes={<MapNotices />}
      tools={
        <ControlTools
          canPlaceGoal={canPlace}
          isPlacingGoal={tool.kind === 'goal'}
          onGoalTool={() => toggle('goal')}
        />
      }
    />
  );
}
