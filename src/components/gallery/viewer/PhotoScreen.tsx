import { router } from 'expo-router';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactNode, useState } from 'react';

import { numberedTitle } from '@/lib/model/photoTitle';
import { useReviewDrafts, withDraft } from '@/store/photoReviews';
import { useViewing } from '@/store/viewing';

import { PhotoDetails } from './PhotoDetails';
import { PhotoStage } from './PhotoStage';
import { Screen } from '../../shell/Screen';
import { goBack } from '../../shell/navigation';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Loaded } from '../../ui/Loaded';
import { Card, Columns, Island } from '../../ui/Surfaces';
import { PhotoActionButtons } from '../PhotoActionButtons';
import { SideCard } from '../SideCard';

interface Props {
  id: string;
  /** Swiping then goes through that capture's photos, and not through the run's. */
  isAlongCapture: boolean;
}

const show = (id: string): void => router.setParams({ id });

function Gone(): ReactNode {
  return (
    <Card>
      <EmptyState icon={ImageOff} title="This photo has been deleted">
        <Button label="Go back" variant="primary" onPress={() => goBack('gallery')} />
      </EmptyState>
    </Card>
  );
}

export function PhotoScreen({ id, isAlongCapture }: Props): ReactNode {
  const query = useViewing(id, isAlongCapture);
  const [showsDetails, setShowsDetails] = useState(true);
  const drafts = useReviewDrafts();
  const viewing = query.data && { ...query.data, shown: withDraft(query.data.shown, drafts) };

  const leaveDeleted = (): void => {
    const neighbourId = viewing?.place.nextId ?? viewing?.place.previousId;
    if (neighbourId) show(neighbourId);
    else goBack('gallery');
  };
  const actions = viewing && (
    <Island>
      <PhotoActionButtons
        ids={[viewing.shown.photo.id]}
        variant="bare"
        hidesLabel="always"
        onDeleted={leaveDeleted}
      />
    </Island>
  );
  return (
    <Screen
      title={viewing ? numberedTitle(viewing.shown.photo) : 'Photo'}
      parent="gallery"
      actions={actions}
    >
      <Loaded query={query}>
        {() =>
          viewing ? (
            <Columns>
              <PhotoStage
                viewing={viewing}
                onShow={show}
                showsDetails={showsDetails}
                onShowDetails={setShowsDetails}
              />
              {showsDetails && (
                <SideCard>
                  <PhotoDetails viewing={viewing} />
                </SideCard>
              )}
            </Columns>
          ) : (
            <Gone />
          )
        }
      </Loaded>
    </Screen>
  );
}
