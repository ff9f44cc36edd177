import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import type { Point, Pose2D } from '@/lib/base/geometry/pose';
import { endedOffTarget } from '@/lib/mission/findings/findingsOf';
import { type Visit, visitsOfLap, type WaypointVerdict } from '@/lib/mission/history/visits';
import { foundRoutes, legsOf } from '@/lib/mission/preflight/routeCheck';
import { trailLines } from '@/lib/mission/runner/trail';
import type { LapResults, RunPlan } from '@/lib/model/run';
import { useRunTrail, useTravel } from '@/store/run';
import { useStoredTrail } from '@/store/runRecords';
import type { MapTone } from '@/theme/map';

import { PastMap } from '../map/PastMap';
import { RobotMap } from '../map/RobotMap';
import { type Pin, PinLayer } from '../map/layers/PinLayer';
import { PlanLayer, RobotLayer } from '../map/layers/RobotLayers';
import { LineLayer } from '../map/layers/Sheet';

interface Props {
  plan: RunPlan;
  lap: number;
  results: LapResults;
  outagePoints: readonly Point[];
  isLive?: boolean;
}

const TONES: Record<WaypointVerdict, MapTone> = {
  reached: 'success',
  missed: 'danger',
  active: 'primary',
  notTried: 'second',
};

/** Trouble is labelled as well as coloured, and is never crowded out by other pins. */
function pinOf({ waypoint, number, verdict, result }: Visit): Pin[] {
  if (!waypoint) return [];
  const pin = {
    id: waypoint.id,
    at: result?.target ?? waypoint.pose,
    number,
    tone: TONES[verdict],
  };
  if (verdict === 'missed') return [{ ...pin, label: 'Missed', isHighlighted: true }];
  if (result && endedOffTarget(result)) return [{ ...pin, tone: 'warning', label: 'Off target' }];
  return [{ ...pin, isHighlighted: verdict === 'active' }];
}

function routeOf({ mission }: RunPlan): Pose2D[] {
  return mission.steps.flatMap((step) => (step.type === 'waypoint' ? [step.pose] : []));
}

function TrailLayer({ trail }: { trail: readonly Point[] }): ReactNode {
  return <LineLayer lines={trailLines(trail)} tone="success" isDashed testID="run-trail" />;
}

function LiveTrail(): ReactNode {
  return <TrailLayer trail={useRunTrail()} />;
}

/** The legs after the present one, where the planner has given them. */
function RouteAhead({ plan, results }: Pick<Props, 'plan' | 'results'>): ReactNode {
  const poses = plan.mission.steps.flatMap((step, index) => {
    const isAhead = ['pending', 'active'].includes(results[index]?.state ?? '');
    return step.type === 'waypoint' && isAhead ? [step.pose] : [];
  });
  const legs = legsOf(useTravel(), { poses, loop: false }, null);
  return <LineLayer lines={foundRoutes(legs)} tone="second" isDashed testID="map-checked-route" />;
}

function StoredTrail({ runId, lap }: { runId: string; lap: number }): ReactNode {
  return <TrailLayer trail={useStoredTrail(runId, lap)} />;
}

/** The waypoints by outcome, where the robot has driven, and where the link was lost. */
export function RunMap({ plan, lap, results, outagePoints, isLive = false }: Props): ReactNode {
  const route = routeOf(plan);
  const outages = outagePoints.map((at, index): Pin => ({
    id: `outage-${index}`,
    at,
    icon: WifiOff,
    tone: 'warning',
  }));
  const pins = <PinLayer pins={[...visitsOfLap(plan, results, 1).flatMap(pinOf), ...outages]} />;
  if (!isLive) {
    return (
      <PastMap mapId={plan.mapId ?? route.find(({ mapId }) => mapId)?.mapId} fitPoints={route}>
        <StoredTrail runId={plan.id} lap={lap} />
        {pins}
      </PastMap>
    );
  }
  return (
    <RobotMap fitPoints={route} hidesButtons>
      <RouteAhead plan={plan} results={results} />
      <LiveTrail />
      <PlanLayer />
      {pins}
      <RobotLayer />
    </RobotMap>
  );
}
