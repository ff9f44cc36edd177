import { router } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Sheet from 'lucide-react-native/icons/sheet';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { countOf } from '@/lib/base/text';
import { photoTitle } from '@/lib/model/photoTitle';
import { type RunSummary, statusWords } from '@/lib/model/runSummary';
import type { Observation } from '@/lib/readings/observations';
import { useFindings } from '@/store/findings';
import { LOOSE_ALBUM_TITLES, type ProfileAlbum, useAlbumFacts } from '@/store/gallery';

import { shareReadings } from '../../readings/shareReadings';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { MenuButton } from '../../ui/overlays/Menu';
import { RunExportButtons } from '../RunExportButtons';
import { askToDeleteRuns } from '../photoActions';

interface Props {
  album: ProfileAlbum;
  first: Observation | undefined;
  onSelect(): void;
}

function RunMenu({ run }: { run: RunSummary }): ReactNode {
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
      onPress: () => askToDeleteRuns([run.id]),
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

function Words({ album, first }: Omit<Props, 'onSelect'>): ReactNode {
  const { data } = useAlbumFacts(album);
  const photos = data ? countOf(data.photoCount, 'photo') : '';
  const run = data?.run;
  const findings = useFindings(run?.id).data;
  const captureTitle = first && photoTitle(first.capture ?? first.photo);
  const title = 'id' in album ? (run?.missionName ?? captureTitle) : LOOSE_ALBUM_TITLES[album.kind];
  return (
    <View style={styles.words}>
      <Text variant="section" role="heading" numberOfLines={1} testID="album-title">
        {data && title}
      </Text>
      <Text
        variant="secondary"
        tone={findings?.length ? 'warning' : 'second'}
        numberOfLines={1}
        testID="album-count"
      >
        {run ? `${photos} · ${statusWords(run)}` : photos}
      </Text>
    </View>
  );
}

export function AlbumHeading({ album, first, onSelect }: Props): ReactNode {
  const run = useAlbumFacts(album).data?.run;
  const missionId = album.kind === 'capture' ? first?.photo.missionId : null;
  return (
    <>
      <Words album={album} first={first} />
      {run && <RunExportButtons runId={run.id} hidesLabel="whenNarrow" />}
      {missionId && (
        <Button
          label="Mission CSV"
          icon={Sheet}
          hidesLabel="whenNarrow"
          testID="export-readings"
          onPress={() => shareReadings(missionId)}
        />
      )}
      <Button
        label="Select"
        icon={SquareCheck}
        hidesLabel={run ? 'whenNarrow' : undefined}
        testID="gallery-select"
        disabled={!first}
        onPress={onSelect}
      />
      {run && <RunMenu run={run} />}
    </>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
