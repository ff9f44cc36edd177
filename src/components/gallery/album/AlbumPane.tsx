import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import type { CapturedImage } from '@/lib/model/photo';
import { type ProfileAlbum, useAlbumPhotos } from '@/store/gallery';
import { size, space, themedStyles } from '@/theme';

import { AlbumHeading } from './AlbumHeading';
import { AlbumLead } from './AlbumLead';
import { PhotoGrid } from './PhotoGrid';
import { SelectionBar } from './SelectionBar';
import { SECTIONS } from '../../shell/navigation';
import { EmptyState } from '../../ui/EmptyState';
import { Loaded } from '../../ui/Loaded';
import { Row } from '../../ui/Surfaces';

export function AlbumPane({ album }: { album: ProfileAlbum }): ReactNode {
  const styles = useStyles();
  const { query, showMore } = useAlbumPhotos(album);
  /** Null while not selecting. */
  const [selection, setSelection] = useState<ReadonlySet<string> | null>(null);

  const toggle = ({ id }: CapturedImage): void =>
    setSelection((before) => {
      const after = new Set(before);
      if (!after.delete(id)) after.add(id);
      return after;
    });
  const open = (id: string): void =>
    router.push({
      pathname: '/photo',
      params: album.kind === 'capture' ? { id, along: 'capture' } : { id },
    });

  return (
    <Loaded query={query}>
      {(observations) => (
        <>
          <Row style={styles.head}>
            {selection ? (
              <SelectionBar album={album} selection={selection} onChange={setSelection} />
            ) : (
              <AlbumHeading
                album={album}
                first={observations[0]}
                onSelect={() => setSelection(new Set())}
              />
            )}
          </Row>
          {observations.length === 0 ? (
            <EmptyState
              icon={SECTIONS.gallery.icon}
              title="No photos here"
              hint="Choose a run or a waypoint from the list."
            />
          ) : (
            <PhotoGrid
              observations={observations}
              isByCapture={album.kind === 'capture'}
              header={<AlbumLead album={album} first={observations[0]} onOpen={open} />}
              selection={selection}
              onPress={selection ? toggle : ({ id }) => open(id)}
              onLongPress={toggle}
              onEndReached={showMore}
            />
          )}
        </>
      )}
    </Loaded>
  );
}

const useStyles = themedStyles((colors) => ({
  head: {
    gap: space.xs,
    padding: space.sm,
    paddingLeft: space.md,
    borderBottomWidth: size.border,
    borderBottomColor: colors.divider,
  },
}));
