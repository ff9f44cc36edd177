import type { ReactNode } from 'react';

import { BookmarksScreen } from '@/components/bookmarks/BookmarksScreen';
import { NeedsRobot } from '@/components/shell/NeedsRobot';

export default function BookmarksRoute(): ReactNode {
  return (
    <NeedsRobot>
      <BookmarksScreen />
    </NeedsRobot>
  );
}
