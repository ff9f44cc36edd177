/* Waypoints in YAML: as Nav2's RViz panel saves them, as ROS prints poses, or as people write them. */
import {
  type Document,
  isMap,
  isNode,
  isPair,
  isScalar,
  isSeq,
  type Pair,
  type YAMLMap,
  type YAMLSeq,
} from 'yaml';

import { type Entry, plainTitle, TITLES, type WaypointTable } from './entry';
import { parseYamlDocuments } from './slicedYaml';
import type { Sliced } from '../../../base/time/slices';
import { isRecord } from '../../../model/payload';

const POSE_KEYS = /^(pose|position|pos|translation|point|location|coordinates|coords|xy|goal)$/;
const TURN_KEYS = /^(orientation|rotation|quaternion|quat)$/;
const LIST_KEYS = /(poses|points|goals|locations|places|stations|route)$/i;

const keyOf = (pair: { key: unknown }): string => String(isScalar(pair.key) ? pair.key.value : '');

function isWaypoint(node: unknown): boolean {
  if (isSeq(node)) return node.items.length >= 2 && node.items.every(isScalar);
  const holdsPlace = (key: string): boolean => TITLES.x.test(key) || POSE_KEYS.test(key);
  return isMap(node) && node.items.some((pair) => holdsPlace(plainTitle(keyOf(pair))));
}

const valuesOf = (node: YAMLMap | YAMLSeq): unknown[] =>
  node.items.map((item) => (isPair(item) ? item.value : item));

/** In "- kitchen: {x: 1, y: 2}", the name with its waypoint. */
function namedIn(item: unknown): Pair | undefined {
  if (isPair(item)) return item;
  return isMap(item) && item.items.length === 1 && !isWaypoint(item) ? item.items[0] : undefined;
}

/** Each list or map of waypoints, under the name that it has. */
function listsIn(node: unknown, name = ''): { name: string; list: YAMLMap | YAMLSeq }[] {
  if (isSeq(node))
    return node.items.some((item) => isWaypoint(namedIn(item)?.value ?? item))
      ? [{ name, list: node }]
      : [];
  if (!isMap(node)) return [];
  const inner = node.items.filter((pair) => LIST_KEYS.test(keyOf(pair)));
  if (inner.length === 0 && valuesOf(node).some(isWaypoint)) return [{ name, list: node }];
  return (inner.length > 0 ? inner : node.items).flatMap((pair) =>
    listsIn(pair.value, keyOf(pair)),
  );
}

/** A third number is a heading, unless the list is a position or a heading is given beside it. */
function listTitles(key: string, hasTurn: boolean): string[] {
  if (TURN_KEYS.test(key)) return ['q0', 'q1', 'q2', 'q3'];
  const isPosition = hasTurn || /^(pos|position|translation|point)$/.test(key);
  return ['x', 'y', isPosition ? 'z' : 'yaw'];
}

const POSE_IN_FULL = ['x', 'y', 'z', 'qx', 'qy', 'qz', 'qw'];

function flatten(value: unknown, key = '', hasTurn = false): [string, string][] {
  if (typeof value === 'string') return [[key, value]];
  const isTurn = TURN_KEYS.test(key);
  if (!isTurn && !POSE_KEYS.test(key) && key !== '' && key !== 'header') return [];
  if (Array.isArray(value)) {
    const titles = value.length === POSE_IN_FULL.length ? POSE_IN_FULL : listTitles(key, hasTurn);
    const fits = isTurn ? value.length === titles.length : value.length <= titles.length;
    return fits ? value.map((item, at) => [titles[at]!, String(item)]) : [];
  }
  const children = Object.entries(isRecord(value) ? value : {}).map(
    ([name, child]) => [plainTitle(name), child] as const,
  );
  const turns = children.some(([name]) => TURN_KEYS.test(name) || TITLES.heading.test(name));
  return children.flatMap(([name, child]) =>
    flatten(child, isTurn && /^[xyzw]$/.test(name) ? `q${name}` : name, hasTurn || turns),
  );
}

function entryOf(item: unknown, index: number, document: Document): Entry {
  const pair = namedIn(item);
  const node: unknown = pair ? pair.value : item;
  const key = pair ? keyOf(pair) : '';
  const value: unknown = isNode(node) ? node.toJS(document) : null;
  const fields = new Map(flatten(value));
  if (!fields.has('name') && !/^(waypoint\d+)?$/.test(key)) fields.set('name', key);
  // The RViz panel writes w first, unlike a ROS message.
  if (isRecord(value) && Array.isArray(value.pose)) fields.set('w first', '');
  return { where: key || `Waypoint ${index + 1}`, fields };
}

function itemsOf({ contents }: Document): unknown[] {
  if (isMap(contents) && ['x', 'pose', 'position'].some((key) => contents.has(key)))
    return [contents];
  const [first, second] = listsIn(contents);
  if (first && second)
    throw new Error(
      `This file has several lists, such as “${first.name}” and “${second.name}”. Keep one.`,
    );
  return first?.list.items ?? [];
}

/** `ros2 topic echo` prints a document for each pose. */
export function* readYamlTable(text: string): Sliced<WaypointTable> {
  const entries: Entry[] = [];
  for (const document of yield* parseYamlDocuments(text)) {
    const frame = document.get('frame_id') ?? document.getIn(['header', 'frame_id']);
    for (const item of itemsOf(document)) {
      const entry = entryOf(item, entries.length, document);
      if (typeof frame === 'string' && !entry.fields.has('frame id'))
        entry.fields.set('frame id', frame);
      entries.push(entry);
      yield;
    }
  }
  return { entries, usualUnit: 'rad' };
}
