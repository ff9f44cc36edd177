import FilePen from 'lucide-react-native/icons/file-pen';
import type { ReactNode } from 'react';

import { countOf } from '@/lib/base/text';
import type { KeptDraft } from '@/lib/mission/editing/draftKeeper';
import { checkDiscardDraft } from '@/lib/session/missions';
import { useSession } from '@/store/session';

import { editMission } from './MissionRow';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { DELETE, RowMenu } from '../../ui/overlays/Menu';
import { carryOut } from '../../ui/overlays/confirm';

export function DraftRow({ kept }: { kept: KeptDraft }): ReactNode {
  const session = useSession();
  const { id, draft, base } = kept;
  const title = draft.name.trim() || 'New mission';
  const discard = {
    ...DELETE,
    label: 'Discard',
    onPress: () => carryOut('discard the draft', checkDiscardDraft(session, kept)),
  };
  return (
    <ListRow
      testID="draft-row"
      title={title}
      detail={`${base.name ? 'Unsaved changes' : 'Unsaved draft'} · ${countOf(draft.steps.length, 'step')}`}
      leading={<Icon glyph={FilePen} tone="warning" />}
      onPress={() => editMission(id)}
    >
      <Button
        label="Continue"
        aria-label={`Continue editing ${title}`}
        testID="draft-continue"
        onPress={() => editMission(id)}
      />
      <RowMenu subject={`the draft of ${title}`} items={[discard]} />
    </ListRow>
  );
}
