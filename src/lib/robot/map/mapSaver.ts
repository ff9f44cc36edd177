/* The services that write the robot's map to its own disk, as a PGM and a YAML file. */
import { z } from 'zod';

import type { Payload } from '../../model/payload';
import { inNamespace, type RobotProfile } from '../../model/profile';
import type { Catalog } from '../discovery/catalog';
import { NOT_CONNECTED, type Outcome } from '../outcome';
import type { PartContext } from '../partContext';

const SAVE_TIMEOUT_SEC = 20;

export interface MapSaver {
  service: string;
  type: string;
  argsFor(fileName: string, mapTopic: string): Payload;
  /** The value of `result` once it has saved. */
  saved: true | 0;
}

/** Nav2's saver is tried first. Only it takes a threshold, and Humble's default frees unknown cells. */
const SAVERS: readonly MapSaver[] = [
  {
    service: '/map_saver/save_map',
    type: 'nav2_msgs/srv/SaveMap',
    argsFor: (fileName, mapTopic) => ({
      map_topic: mapTopic,
      map_url: fileName,
      image_format: 'pgm',
      map_mode: 'trinary',
      free_thresh: 0.196,
      occupied_thresh: 0.65,
    }),
    saved: true,
  },
  {
    service: '/slam_toolbox/save_map',
    type: 'slam_toolbox/srv/SaveMap',
    argsFor: (fileName) => ({ name: { data: fileName } }),
    saved: 0,
  },
];

export function mapSaverOf(profile: RobotProfile, { services }: Catalog): MapSaver | undefined {
  return SAVERS.find(({ service }) => services?.includes(inNamespace(profile, service)));
}

const replySchema = z.object({ result: z.unknown() });

export async function callMapSaver(
  { profile, link, closed }: PartContext,
  { service, type, argsFor, saved }: MapSaver,
  fileName: string,
): Promise<Outcome> {
  const args = argsFor(fileName, inNamespace(profile, profile.mapTopic));
  const call = { service: inNamespace(profile, service), type, args, timeoutSec: SAVE_TIMEOUT_SEC };
  const reply = await link.callService(call, closed);
  if (reply.kind === 'notSent') return NOT_CONNECTED;
  if (reply.kind === 'unanswered') return { kind: 'unknown', message: 'The robot did not answer' };
  // The bridge also refuses a call that outlasts its own patience, which may yet save.
  if (reply.kind === 'refused') return { kind: 'unknown', message: reply.message };
  if (replySchema.safeParse(reply.values).data?.result === saved) {
    return { kind: 'succeeded', message: 'Saved' };
  }
  const message = 'Its map saver got no map, or could not write the files';
  return { kind: 'failed', code: 'refused', message, reply: reply.values };
}
