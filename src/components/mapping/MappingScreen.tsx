import { router, useLocalSearchParams } from 'expo-router';
import Crosshair from 'lucide-react-native/icons/crosshair';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { type ReactNode, useEffect, useState } from 'react';

import type { Pose2D } from '@/lib/base/geometry/pose';
import { useIsMapLive } from '@/store/map';

import { InitialPoseChip } from './InitialPoseChip';
import { ModeNotice, useMappingMode } from './MappingMode';
import { SaveMapButton } from './SaveMapButton';
import { SavedMapsPanel } from './SavedMapsPanel';
import { DriveMap } from '../control/DriveMap';
import { DriveScreen } from '../control/DriveScreen';
import { LayersButton } from '../map/LayersButton';
import { MapNotices, NoMapNotice } from '../map/MapNotices';
import { Segments } from '../ui/Segments';
import { ToolButton, ToolGroup } from '../ui/ToolButton';

const MODES = [
  { value: 'mapping', label: 'Mapping' },
  { value: 'localization', label: 'Localization' },
] as const;

/** Null while the pose tool is off. */
type Placing = { pose: Pose2D | null } | null;

function usePoseTool(
  { mode, show }: ReturnType<typeof useMappingMode>,
  canPlace: boolean,
): [Placing, (placing: Placing) => void] {
  const [placing, setPlacing] = useState<Placing>(null);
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
  return [placing, setPlacing];
}

export function MappingScreen(): ReactNode {
  const mapping = useMappingMode();
  const { mode, isSwitching, choose } = mapping;
  const canPlace = useIsMapLive();
  const [isListOpen, setIsListOpen] = useState(false);
  const [placing, setPlacing] = usePoseTool(mapping, canPlace);
  const togglePoseTool = (): void => {
    setIsListOpen(false);
    setPlacing(placing ? null : { pose: null });
  };

  return (
    <DriveScreen
      actions={<Segments segments={MODES} selected={mode} onSelect={choose} />}
      canvas={
        <DriveMap
          draft={placing?.pose ?? null}
          onPose={placing ? (pose) => setPlacing({ pose }) : undefined}
        />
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
        <ToolGroup>
          <SaveMapButton />
          <ToolButton
            label="Maps"
            icon={FolderOpen}
            testID="saved-maps"
            isOn={isListOpen}
            onPress={() => setIsListOpen(!isListOpen)}
          />
          <LayersButton isTool />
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
        </ToolGroup>
      }
    >
      {isListOpen && <SavedMapsPanel onClose={() => setIsListOpen(false)} />}
    </DriveScreen>
  );
}
