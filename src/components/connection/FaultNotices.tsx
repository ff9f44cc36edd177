/* Notices over the map, each with the way to its fix. */
import type { ReactNode } from 'react';

import type { HealthItem, HealthLine, HealthReport } from '@/lib/robot/health/health';
import { useHealth } from '@/store/health';

import { RemedyButton } from './RemedyButton';
import { showCheck } from './showCheck';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

const faultOf = ({ lines }: HealthReport, item: HealthItem): HealthLine | undefined =>
  lines.find((line) => line.item === item && line.state === 'fault');

export function CheckButton(): ReactNode {
  return (
    <Button
      label="Check"
      aria-label="Show the connection check"
      variant="bare"
      testID="notice-check"
      onPress={showCheck}
    />
  );
}

function FaultNotice({ item, testID }: { item: HealthItem; testID: string }): ReactNode {
  const finding = useHealth((report) => faultOf(report, item)?.finding);
  const remedy = useHealth((report) => faultOf(report, item)?.remedy);
  if (finding === undefined) return null;
  return (
    <Notice testID={testID} tone="warning" text={finding}>
      {remedy ? <RemedyButton remedy={remedy} variant="bare" /> : <CheckButton />}
    </Notice>
  );
}

/** The first thing that keeps the robot from navigating. The rest often follows from it. */
export function NavigationNotice(): ReactNode {
  const isElsewhere = useHealth(({ namespaceFixes }) => namespaceFixes.length > 0);
  const hasPose = useHealth((report) => !faultOf(report, 'localization'));
  const isInactive = useHealth((report) => faultOf(report, 'navigation')?.remedy === 'restartNav2');
  if (isElsewhere) {
    return (
      <Notice
        testID="other-namespace"
        tone="warning"
        text="The robot’s topics are under another namespace"
      >
        <CheckButton />
      </Notice>
    );
  }
  if (!hasPose) return <FaultNotice item="localization" testID="not-localized" />;
  // A robot that is only driven by hand runs no Nav2, which is left to the badge.
  return isInactive && <FaultNotice item="navigation" testID="nav2-inactive" />;
}
