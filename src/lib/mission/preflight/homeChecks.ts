/* What the preflight says of Home, and of whether the charge will last. */
import type { Finding } from './checks';
import type { Grid } from '../../map/grid';
import type { Home } from '../../model/home';
import type { MapIdentity } from '../../model/knownMap';
import { inNamespace, type RobotProfile } from '../../model/profile';
import type { Catalog } from '../../robot/discovery/discovery';
import { dockActionsOf } from '../../robot/docking/dockActions';

const LOW_WITHOUT_HOME_PERCENT = 20;

export interface HomeFacts {
  home: Home | null;
  profile: RobotProfile;
  catalog: Catalog;
  grid: Grid | null;
  map: MapIdentity;
  chargePercent: number | null;
  /** What the mission's latest whole rounds took. Empty for a part of it. */
  usedPercents: readonly number[];
}

function chargeFinding({ home, chargePercent, usedPercents }: HomeFacts): Finding {
  if (chargePercent === null) return null;
  if (home ? chargePercent < home.lowPercent : chargePercent <= LOW_WITHOUT_HOME_PERCENT) {
    const hint = home ? 'The run goes home to charge first.' : 'It may not last the run.';
    return { title: `The robot’s battery is at ${chargePercent}%`, hint };
  }
  const usedPercent = Math.max(0, ...usedPercents);
  if (chargePercent - usedPercent >= (home?.lowPercent ?? 0)) return null;
  const canDock = home !== null && home.dock !== 'none';
  const then = canDock
    ? 'The run charges on the way.'
    : home && 'The run will wait at home for a charge.';
  return {
    kind: canDock ? 'note' : 'warning',
    title: 'The charge will not last',
    hint: `Earlier runs took up to ${usedPercent}%, and it has ${chargePercent}%. ${then ?? 'Charge it first.'}`,
  };
}

function dockFinding({ home, profile, catalog: { actions } }: HomeFacts): Finding {
  const names = home ? dockActionsOf(home).map((name) => inNamespace(profile, name)) : [];
  const absent = names.find((name) => actions !== null && !actions.includes(name));
  const hint = 'It cannot dock or undock. Change Home in Bookmarks.';
  return absent ? { title: `The robot has no action ${absent}`, hint } : null;
}

function mapFinding({ home, map }: HomeFacts): Finding {
  if (!home || !map.isOther(home.pose.mapId)) return null;
  const hint = 'It may now point at another place. Move or confirm it under Bookmarks.';
  return { title: `Home was made on another map: ${home.label}`, hint };
}

export function homeFindings(facts: HomeFacts): Finding[] {
  return [chargeFinding(facts), dockFinding(facts), mapFinding(facts)];
}
