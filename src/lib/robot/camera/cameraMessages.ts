import type { CameraFrame } from './cameraFrame';
import { LIMITS } from '../../model/limits';
import { stampToMs } from '../../ros/geometry';
import { COMPRESSED_IMAGE_TYPE, imageSchema, RAW_IMAGE_TYPE } from '../../ros/sensorMessages';
import type { Catalog } from '../discovery/catalog';

export type Arrival =
  /** The first frame of a subscription may be a latched one, of any age. */
  | { kind: 'frame'; frame: CameraFrame; isFirst?: boolean }
  /** This message is unusable, and the next may be fine. */
  | { kind: 'damaged'; message: string }
  /** No message on this topic will be usable. */
  | { kind: 'refused'; message: string };

/** The base64 of FF D8 FF, and of PNG's first seven bytes. */
const SIGNATURES = [
  { format: 'jpeg', prefix: '/9j/' },
  { format: 'png', prefix: 'iVBORw0KG' },
] as const;

const DEPTH = 'compressedDepth';

export function cameraTopics({ topics }: Catalog): string[] {
  return [...(topics ?? [])]
    .filter(([name, type]) => type === COMPRESSED_IMAGE_TYPE && !name.endsWith(`/${DEPTH}`))
    .map(([name]) => name);
}

function rawImageWords(topic: string, catalog: Catalog): string {
  const compressed = `${topic}/compressed`;
  const isMissing = catalog.topics !== null && !catalog.topics.has(compressed);
  const advice = isMissing ? ', which appears once compressed_image_transport is installed' : '';
  return `${topic} carries raw images, too large to send to a phone. Use ${compressed}${advice}.`;
}

function depthWords(topic: string, catalog: Catalog): string {
  const colourTopic = cameraTopics(catalog).find((name) => !/depth/i.test(name));
  return `${topic} carries depth, not camera images. Use ${colourTopic ?? 'the colour camera’s /compressed topic'}.`;
}

/** Why the topic is not to be subscribed, from its name and type. Null where it may be. */
export function topicRefusal(topic: string, type: string | null, catalog: Catalog): string | null {
  if (topic.endsWith(`/${DEPTH}`)) return depthWords(topic, catalog);
  if (type === RAW_IMAGE_TYPE) return rawImageWords(topic, catalog);
  if (!type || type === COMPRESSED_IMAGE_TYPE) return null;
  return `${topic} carries ${type}, not camera images. Use ${cameraTopics(catalog)[0] ?? 'a CompressedImage topic'}.`;
}

function decodedByteCount(base64: string): number {
  const padding = base64.endsWith('==') ? 2 : base64.endsWith('=') ? 1 : 0;
  return Math.floor((base64.length * 3) / 4) - padding;
}

export function readArrival(topic: string, message: unknown, catalog: Catalog): Arrival {
  const image = imageSchema.safeParse(message).data;
  if (!image) return { kind: 'damaged', message: `A message on ${topic} is not an image.` };
  if (image.encoding) return { kind: 'refused', message: rawImageWords(topic, catalog) };
  if (image.format.includes(DEPTH)) return { kind: 'refused', message: depthWords(topic, catalog) };
  if (decodedByteCount(image.data) > LIMITS.frameBytes) {
    const words = `A frame on ${topic} is over the limit of ${LIMITS.frameBytes / 2 ** 20} MB. Lower the camera’s resolution or quality.`;
    return { kind: 'refused', message: words };
  }
  const format = SIGNATURES.find(({ prefix }) => image.data.startsWith(prefix))?.format;
  if (!format) {
    const claim = image.format === '' ? '' : ` (it says “${image.format.slice(0, 60)}”)`;
    return { kind: 'damaged', message: `A frame on ${topic} is neither JPEG nor PNG${claim}.` };
  }
  const stampMs = stampToMs(image.header.stamp);
  return { kind: 'frame', frame: { topic, format, base64: image.data, stampMs } };
}

/** Past this, a stamp is on another clock than the robot's, and not merely late. */
const MOST_LAG_MS = 60_000;

/** How long before this time on the robot's clock the frame was made. Null where it was not, or may not have been. */
export function lagBehind(robotMs: number | null, { stampMs }: CameraFrame): number | null {
  if (robotMs === null || stampMs === null) return null;
  return stampMs <= robotMs && robotMs - stampMs <= MOST_LAG_MS ? robotMs - stampMs : null;
}

/** A latched frame is delivered to each new subscription, with the stamp that it had. */
export function isSameExposure(one: CameraFrame, other: CameraFrame | null): boolean {
  return one.stampMs !== null && one.stampMs === other?.stampMs && one.base64 === other.base64;
}

/**
 * Whether a frame that was published again shows a camera that has stopped. Where no stamp of the
 * robot's moves, a fixed one says no more than a zero would.
 */
export function isRepublished(
  robotMs: number | null,
  frame: CameraFrame,
  earlier: CameraFrame | null,
): boolean {
  return robotMs !== null && isSameExposure(frame, earlier);
}
