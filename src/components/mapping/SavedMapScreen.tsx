import MapIcon from 'lucide-react-native/icons/map';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { formatDistance } from '@/lib/base/text';
import { type SavedMap, useSavedGrid, useSavedMap } from '@/store/map';

import { askToDeleteMap, askToRenameMap, describeMap, exportMap } from './savedMapActions';
import { MapCanvas } from '../map/MapCanvas';
import { OriginYawNotice } from '../map/MapNotices';
import { CanvasScreen } from '../shell/CanvasScreen';
import { Screen } from '../shell/Screen';
import { goBack } from '../shell/navigation';
import { EmptyState } from '../ui/EmptyState';
import { Loaded } from '../ui/Loaded';
import { Notice } from '../ui/Notice';
import { Card } from '../ui/Surfaces';
import { ToolButton } from '../ui/ToolButton';

function Viewer({ map }: { map: SavedMap }): ReactNode {
  const query = useSavedGrid(map);
  const [isExporting, setIsExporting] = useState(false);
  const share = async (): Promise<void> => {
    setIsExporting(true);
    await exportMap(map);
    setIsExporting(false);
  };
  const remove = async (): Promise<void> => {
    if (await askToDeleteMap(map)) goBack('mapping');
  };
  return (
    <CanvasScreen
      title={map.name}
      parent="mapping"
      canvas={<Loaded query={query}>{(grid) => <MapCanvas grid={grid} isFullScreen />}</Loaded>}
      notices={<OriginYawNotice grid={map} />}
      tools={
        <>
          <ToolButton
            label={isExporting ? 'Exporting' : 'Export'}
            icon={Share}
            testID="action-export"
            disabled={!query.data || isExporting}
            onPress={share}
          />
          <ToolButton
            label="Rename"
            icon={Pencil}
            testID="action-edit"
            onPress={() => askToRenameMap(map)}
          />
          <ToolButton
            label="Delete"
            icon={Trash}
            tone="danger"
            testID="action-delete"
            onPress={remove}
          />
        </>
      }
      footer={
        <Notice
          testID="map-facts"
          text={`${describeMap(map)} · ${formatDistance(map.resolution)} cells`}
        />
      }
    />
  );
}

export function SavedMapScreen({ id }: { id: string }): ReactNode {
  const query = useSavedMap(id);
  if (query.data) return <Viewer map={query.data} />;
  return (
    <Screen title="Saved map" parent="mapping">
      <Card>
        <Loaded query={query}>
          {() => <EmptyState icon={MapIcon} title="No such map" hint="It may have been deleted." />}
        </Loaded>
      </Card>
    </Screen>
  );
}
