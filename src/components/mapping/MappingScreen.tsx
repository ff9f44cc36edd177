import { router, useLocalSearchParams } from 'expo-router';
import Crosshair from 'lucide-react-native/icons/crosshair';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Save from 'lucide-react-native/icons/save';
import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { Pose2D } from '@/lib/base/geometry/pose';
import { saveMap } from '@/lib/session/savedMaps';
import { useIsMapLive } from '@/store/map';
import { useSession } from '@/store/session';
import { storage } from '@/store/stored';
import { showToast } from '@/store/toasts';

import { InitialPoseChip } from './InitialPoseChip';
import { ModeNotice, ModeSwitch, useMappingMode } from './MappingMode';
import { SavedMapsPanel } from './SavedMapsPanel';
import { DriveScreen } from '../control/DriveScreen';
import { MapNotices, NoMapNotice } from '../map/MapNotices';
import { RobotMap } from '../map/RobotMap';
import { PoseLayer } from '../map/layers/PoseLayers';
import { LaserLayer, PlanLayer, RobotLayer } from '../map/layers/RobotLayers';
import { ToolButton } from '../ui/ToolButton';
import { askName } from '../ui/overlays/askName';

function SaveMapButton(): ReactNode {
  const { profile, robot } = useSession();
  const hasGrid = useStore(robot.map.grid, (grid) => grid !== null);
  const save = async (name: string): Promise<void> => {
    const grid = robot.map.grid.getState();
    if (!grid) throw new Error('No map has been received.');
    await saveMap(storage(), profile.id, name, grid);
    showToast({ text: `Saved “${name}” on this device`, tone: 'success' });
  };
  const hint =
    'It is saved on this device, not on the robot. Open it under Maps to export it for Nav2.';
  return (
    <ToolButton
      label="Save map"
      icon={Save}
      testID="save-map"
      disabled={!hasGrid}
      onPress={() => void askName({ title: 'Save map', hint, save })}
    />
  );
}

export function MappingScreen(): ReactNode {
  const { mode, isSwitching, choose, show } = useMappingMode();
  const canPlace = useIsMapLive();
  const [isListOpen, setIsListOpen] = useState(false);
  /** Null while the tool is off. */
  const [placing, setPlacing] = useState<{ pose: Pose2D | null } | null>(null);
  if (placing && (!canPlace || mode !== 'localization')) setPlacing(null);
  // A notice elsewhere leads here with the tool in hand.
  const isPoseAsked = useLocalSearchParams().tool === 'pose' && canPlace;
  if (isPoseAsked && !placing) {
    show('localization');
    setPlacing({ pose: null });
  }
  useEffect(() => {
    if (isPoseAsked) router.setParams({ tool: undefined });
  }, [isPoseAsked]);
  const togglePoseTool = (): void => {
    setIsListOpen(false);
    setPlacing(placing ? null : { pose: null });
  };

  return (
    <DriveScreen
      actions={<ModeSwitch mode={mode} onChoose={choose} />}
      canvas={
        <RobotMap isFullScreen onPose={placing ? (pose) => setPlacing({ pose }) : undefined}>
          <PlanLayer />
          <LaserLayer />
          <RobotLayer />
          <PoseLayer pose={placing?.pose ?? null} kind="draft" />
        </RobotMap>
      }
      notices={
        placing ? (
          <InitialPoseChip pose={placing.pose} onDone={() => setPlacing(null)} />
        ) : (
          !isListOpen && <NoMapNotice />
        )
      }
      notes={
        !isListOpen && (
          <>
            {!isSwitching && <ModeNotice mode={mode} />}
            <MapNotices />
          </>
        )
      }
      tools={
        <>
          <SaveMapButton />
          <ToolButton
            label="Maps"
            icon={FolderOpen}
            testID="saved-maps"
            isOn={isListOpen}
            onPress={() => setIsListOpen(!isListOpen)}
          />
          {mode === 'localization' && (
            <ToolButton
              label="Set pose"
              icon={Crosshair}
              testID="tool-initial-pose"
              isOn={placing !== null}
              disabled={!canPlace}
              onPress={togglePoseTool}
            />
          )}
        </>
      }
    >
      {isListOpen && <SavedMapsPanel onClose={() => setIsListOpen(false)} />}
    </DriveScreen>
  );
}
