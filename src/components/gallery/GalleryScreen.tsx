import HardDrive from 'lucide-react-native/icons/hard-drive';
import { type ReactNode, useState } from 'react';

import { type Album, albumKey, homeAlbumOf } from '@/lib/model/album';
import type { CapturedImage } from '@/lib/model/photo';
import { useNewestPhoto } from '@/store/gallery';
import { useSession } from '@/store/session';

import { AlbumList } from './AlbumList';
import { SideCard } from './SideCard';
import { showStorageDialog } from './StorageDialog';
import { AlbumPane } from './album/AlbumPane';
import { Screen } from '../shell/Screen';
import { openSection, SECTIONS } from '../shell/navigation';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Loaded } from '../ui/Loaded';
import { Card, Columns } from '../ui/Surfaces';

interface Props {
  /** Without one, it opens on the album of the newest photo. */
  asked?: Album;
}

function NoPhotos(): ReactNode {
  return (
    <Card>
      <EmptyState
        icon={SECTIONS.gallery.icon}
        title="No photos yet"
        hint="Photos from a mission’s capture steps and from the Camera screen are kept here."
      >
        <Button label="Open Missions" variant="primary" onPress={() => openSection('missions')} />
        <Button label="Open Camera" onPress={() => openSection('camera')} />
      </EmptyState>
    </Card>
  );
}

function Albums({ asked, newest }: Props & { newest: CapturedImage }): ReactNode {
  const profileId = useSession().profile.id;
  // It stays on this album when a newer photo arrives in another.
  const [album, setAlbum] = useState(asked ?? homeAlbumOf(newest));
  return (
    <Columns>
      <SideCard>
        <AlbumList selected={album} onSelect={setAlbum} />
      </SideCard>
      <Card>
        <AlbumPane key={albumKey(album)} album={{ ...album, profileId }} />
      </Card>
    </Columns>
  );
}

export function GalleryScreen({ asked }: Props): ReactNode {
  const query = useNewestPhoto();
  const storageButton = (
    <Button
      label="Storage"
      icon={HardDrive}
      variant="floating"
      testID="gallery-storage"
      onPress={showStorageDialog}
    />
  );
  return (
    <Screen title="Gallery" actions={storageButton} staysMounted>
      <Loaded query={query}>
        {(newest) =>
          newest ? (
            <Albums key={asked && albumKey(asked)} asked={asked} newest={newest} />
          ) : (
            <NoPhotos />
          )
        }
      </Loaded>
    </Screen>
  );
}
