import { router } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ListChecks from 'lucide-react-native/icons/list-checks';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { countOf } from '@/lib/base/text';
import { LOOSE_ALBUM_TITLES } from '@/lib/db/galleryAlbums';
import { countAlbumPhotos, type ProfileAlbum } from '@/lib/db/galleryPhotos';
import { findRunSummary } from '@/lib/db/runs';
import { hasGaps, RUN_STATUS_WORDS, type RunSummary } from '@/lib/mission/history/summary';
import type { CapturedImage } from '@/lib/model/photo';
import { useStored } from '@/store/stored';
import { attempt } from '@/store/toasts';

import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { MenuButton } from '../../ui/overlays/Menu';
import { RunExportButtons } from '../RunExportButtons';
import { askToDeleteRuns } from '../photoActions';

interface Props {
  album: ProfileAlbum;
  first: CapturedImage | undefined;
  onSelect(): void;
}

function RunMenu({ run, photos }: { run: RunSummary; photos: string }): ReactNode {
  const items = [
    {
      label: 'Open the run',
      icon: ListChecks,
      testID: 'action-open',
      onPress: () => router.push({ pathname: '/run', params: { id: run.id } }),
    },
    {
      label: run.endedAt === null ? 'Delete, once it has ended' : 'Delete the run',
      icon: Trash,
      testID: 'action-delete',
      isDestructive: true,
      disabled: run.endedAt === null,
      onPress: () => attempt('delete the run', () => askToDeleteRuns([run.id], photos)),
    },
  ];
  return (
    <MenuButton
      label="More for this run"
      icon={EllipsisVertical}
      hidesLabel="always"
      variant="bare"
      testID="album-menu"
      items={items}
    />
  );
}

function outcomeWords({ status, waypointsMissed }: RunSummary): string {
  return waypointsMissed > 0 ? `${waypointsMissed} missed` : RUN_STATUS_WORDS[status];
}

export function AlbumHeading({ album, first, onSelect }: Props): ReactNode {
  const { data } = useStored(['photos', 'runs'], ['albumHeading', album], async (db) => ({
    photos: countOf(await countAlbumPhotos(db, album), 'photo'),
    run: album.kind === 'run' ? await findRunSummary(db, album.id) : null,
  }));
  const run = data?.run;
  const title =
    'id' in album ? (run?.missionName ?? first?.waypoint?.label) : LOOSE_ALBUM_TITLES[album.kind];
  return (
    <>
      <View style={styles.words}>
        <Text variant="section" role="heading" numberOfLines={1} testID="album-title">
          {data && title}
        </Text>
        <Text
          variant="secondary"
          tone={run && hasGaps(run) ? 'warning' : 'second'}
          numberOfLines={1}
          testID="album-count"
        >
          {run ? `${data.photos} · ${outcomeWords(run)}` : data?.photos}
        </Text>
      </View>
      {run && <RunExportButtons runId={run.id} hidesLabel="whenNarrow" />}
      <Button
        label="Select"
        icon={SquareCheck}
        hidesLabel={run ? 'whenNarrow' : undefined}
        testID="gallery-select"
        disabled={!first}
        onPress={onSelect}
      />
      {run && <RunMenu run={run} photos={data.photos} />}
    </>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
