import { Fragment, type ReactNode } from 'react';

import { useOptionalSession } from '@/store/session';

import { Screen } from './Screen';
import { openSection, SECTIONS } from './navigation';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Card } from '../ui/Surfaces';

/** Wraps a route that belongs to one robot. Its content starts afresh for another. */
export function NeedsRobot({ children }: { children: ReactNode }): ReactNode {
  const session = useOptionalSession();
  if (session) return <Fragment key={session.profile.id}>{children}</Fragment>;
  return (
    <Screen>
      <Card>
        <EmptyState
          icon={SECTIONS.profiles.icon}
          title="No robot chosen"
          hint="Maps, bookmarks, missions and photos belong to a robot. Choose one first."
        >
          <Button
            label="Choose a robot"
            variant="primary"
            onPress={() => openSection('profiles')}
          />
        </EmptyState>
      </Card>
    </Screen>
  );
}
