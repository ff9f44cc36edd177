import type { HealthFacts, ProfileFix, Verdict } from './health';
import { lookElsewhere, MAX_FIXES } from './lookElsewhere';
import { inNamespace } from '../../model/profile';
import { topicRefusal } from '../camera/cameraMessages';
import { powerWords } from '../power/powerWords';

const LAUNCH_LOCALIZATION = 'ros2 launch nav2_bringup localization_launch.py map:=MAP.yaml';

/** Silence is a fault only where the robot could be asked what else it has. */
const silence = ({ catalog }: HealthFacts): Verdict['state'] =>
  catalog.topics ? 'fault' : 'unknown';

export function checkMap(facts: HealthFacts): Verdict {
  const { profile, grid, mapFault } = facts;
  const topic = inNamespace(profile, profile.mapTopic);
  if (mapFault) return { state: 'fault', finding: mapFault };
  if (grid) return { state: 'fine', finding: `${topic} · ${grid.width} × ${grid.height} cells` };
  return lookElsewhere(facts, 'mapTopic', {
    state: silence(facts),
    finding: `No map received on ${topic}.`,
    advice: 'A large map takes a few seconds. If none comes, start SLAM, or serve a saved map:',
    command: LAUNCH_LOCALIZATION,
  });
}

function frameFixes({ profile, grid, baseFrameOffers }: HealthFacts): ProfileFix[] {
  const mapFrame = grid?.origin.frame ?? profile.mapFrame;
  if (mapFrame !== profile.mapFrame)
    return [{ label: `Use map frame ${mapFrame}`, changes: { mapFrame } }];
  return baseFrameOffers
    .slice(0, MAX_FIXES)
    .map((baseFrame) => ({ label: `Use base frame ${baseFrame}`, changes: { baseFrame } }));
}

export function checkLocalization(facts: HealthFacts): Verdict {
  const { profile, estimate, mappingMode, isLaserHeard, grid } = facts;
  if (estimate.kind === 'localized') {
    const source = estimate.source === 'tf' ? 'TF' : inNamespace(profile, profile.poseTopic);
    return { state: 'fine', finding: `From ${source}, in the ${profile.mapFrame} frame` };
  }
  if (estimate.kind === 'late') {
    const advice =
      'Nothing is bookmarked or judged by it. Close the camera, or move closer to the Wi-Fi.';
    return { state: 'fault', finding: `${estimate.reason}.`, advice };
  }
  const lack = { state: 'fault', finding: `Not localized. ${estimate.reason}.` } as const;
  const fixes = frameFixes(facts);
  if (fixes.length > 0) return { ...lack, advice: 'The robot’s frames have other names.', fixes };
  if (mappingMode === 'mapping') {
    const need = isLaserHeard ? 'odometry' : 'the laser';
    return { ...lack, advice: `SLAM is running. Check that it gets ${need}.` };
  }
  if (mappingMode === 'localization' || grid) {
    const verdict = {
      ...lack,
      advice: 'Show the robot where it stands.',
      remedy: 'setPose',
    } as const;
    return mappingMode
      ? verdict
      : { ...lookElsewhere(facts, 'poseTopic', verdict), remedy: 'setPose' };
  }
  return lookElsewhere(facts, 'poseTopic', {
    ...lack,
    advice: 'Start SLAM, or start localization and then set the initial pose in Mapping:',
    command: LAUNCH_LOCALIZATION,
  });
}

export function checkLaser(facts: HealthFacts): Verdict {
  const topic = inNamespace(facts.profile, facts.profile.scanTopic);
  if (facts.isLaserHeard) {
    const frame = facts.unplacedLaserFrame;
    if (frame === null) return { state: 'fine', finding: topic };
    const advice = `TF does not place “${frame}”, so the scan is drawn from the robot’s centre and may miss the walls.`;
    return { state: 'fine', finding: topic, advice };
  }
  return lookElsewhere(facts, 'scanTopic', {
    state: silence(facts),
    finding: `No scan received on ${topic}.`,
    advice: 'Start the lidar’s driver.',
  });
}

/** The camera is subscribed only while it is shown, so this mostly goes by the list of topics. */
export function checkCamera(facts: HealthFacts): Verdict {
  const { profile, catalog, camera, isCameraPublished } = facts;
  const topic = inNamespace(profile, profile.imageTopic);
  const type = catalog.topics?.get(topic) ?? null;
  const fault = (finding: string, advice?: string): Verdict =>
    lookElsewhere(facts, 'imageTopic', { state: 'fault', finding, advice });
  if (camera.frame?.topic === topic && !camera.notice) return { state: 'fine', finding: topic };
  const refusal = topicRefusal(topic, type, catalog);
  if (refusal) return fault(refusal);
  if (camera.notice?.includes(topic)) return fault(camera.notice);
  if (!catalog.topics) return { state: 'unknown', finding: `Open Camera to try ${topic}.` };
  // The bridge's own subscription is enough to list a topic.
  if (type !== null && isCameraPublished !== false)
    return { state: 'fine', finding: `${topic} is offered` };
  // Many robots have no camera, and need none to drive.
  return lookElsewhere(facts, 'imageTopic', {
    state: 'unknown',
    finding: `The robot has no camera on ${topic}.`,
    advice: 'If it has one, start its driver, with compressed_image_transport installed.',
  });
}

export function checkBattery(facts: HealthFacts): Verdict {
  const { profile, power } = facts;
  const readings = powerWords(power).join(' · ');
  if (readings)
    return { state: power.charge.kind === 'lost' ? 'unknown' : 'fine', finding: readings };
  // Many robots report none, and nothing needs it.
  const finding = `No reading on ${inNamespace(profile, profile.batteryTopic)}.`;
  return lookElsewhere(facts, 'batteryTopic', { state: 'unknown', finding });
}
