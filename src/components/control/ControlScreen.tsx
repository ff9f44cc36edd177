import { type ReactNode, useState } from 'react';

import { nearestTo, type Point } from '@/lib/base/geometry/pose';
import { useBookmarksOnMap } from '@/store/bookmarks';
import { useIsMapLive } from '@/store/map';
import { useIsConnected, useSession } from '@/store/session';

import { BatteryReading } from './BatteryReading';
import { ControlTools } from './ControlTools';
import { DriveScreen } from './DriveScreen';
import { type DraftGoal, GoalQuestion } from './GoalQuestion';
import { bookmarkPins } from '../bookmarks/bookmarkIcons';
import { CameraPip } from '../camera/CameraPip';
import { TaughtPins } from '../camera/teaching/TaughtPins';
import { TeachSessionChip } from '../camera/teaching/TeachSessionChip';
import { NavigationNotice } from '../connection/FaultNotices';
import { MapNotices, NoMapNotice } from '../map/MapNotices';
import { RobotMap } from '../map/RobotMap';
import { PinLayer } from '../map/layers/PinLayer';
import { PoseLayer } from '../map/layers/PoseLayers';
import { GoalLayer, LaserLayer, PlanLayer, RobotLayer } from '../map/layers/RobotLayers';
import { Notice } from '../ui/Notice';

export function ControlScreen(): ReactNode {
  const { profile } = useSession();
  const isConnected = useIsConnected();
  const isMapLive = useIsMapLive();
  const bookmarks = useBookmarksOnMap();
  const [goalTool, setGoalTool] = useState<'off' | 'armed' | DraftGoal>('off');
  const canPlaceGoal = isConnected && isMapLive;
  if (goalTool !== 'off' && !canPlaceGoal) setGoalTool('off');
  const draft = typeof goalTool === 'object' ? goalTool : null;

  const offerBookmark = (at: Point, reachM: number): void => {
    const nearest = nearestTo(at, bookmarks, ({ pose }) => pose, reachM);
    if (nearest) setGoalTool(nearest);
  };

  return (
    <DriveScreen
      title={profile.name}
      actions={<BatteryReading />}
      canvas={
        <>
          <RobotMap
            isFullScreen
            onPose={goalTool === 'armed' ? (pose) => setGoalTool({ pose, label: '' }) : undefined}
            onPress={offerBookmark}
          >
            <PlanLayer />
            <LaserLayer />
            <PinLayer pins={bookmarkPins(bookmarks)} />
            <TaughtPins />
            <GoalLayer />
            <RobotLayer />
            <PoseLayer pose={draft?.pose ?? null} kind="draft" />
          </RobotMap>
          <CameraPip />
        </>
      }
      notices={
        <>
          {goalTool === 'armed' && (
            <Notice text="Press where the robot should go, and drag the way it should face" />
          )}
          {draft && (
            <GoalQuestion
              draft={draft}
              onDone={() => setGoalTool('off')}
              onNotSent={() => setGoalTool((tool) => (tool === 'off' ? draft : tool))}
            />
          )}
          {goalTool === 'off' && <TeachSessionChip />}
          {goalTool === 'off' && <NavigationNotice />}
          <NoMapNotice />
        </>
      }
      notes={<MapNotices />}
      tools={
        <ControlTools
          canPlaceGoal={canPlaceGoal}
          isPlacingGoal={goalTool === 'armed'}
          onGoalTool={() => setGoalTool(goalTool === 'armed' ? 'off' : 'armed')}
        />
      }
    />
  );
}
