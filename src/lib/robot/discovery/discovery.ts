import type { Live } from '../../base/live';
import type { MessageField } from '../../model/messageFields';

/** What the robot offers, by full name. Null means that it cannot be asked, never "has none". */
export interface Catalog {
  /** Name to type. It also lists topics that only this app subscribes to or advertises. */
  topics: ReadonlyMap<string, string> | null;
  services: readonly string[] | null;
  actions: readonly string[] | null;
}

export const UNKNOWN_CATALOG: Catalog = { topics: null, services: null, actions: null };

export type MappingMode = 'mapping' | 'localization';

/** `inactive` covers every state of a lifecycle node but active. */
export type LifecycleState = 'active' | 'inactive' | 'unknown';

/** Each question is answered within about a second, with null where the robot cannot say. */
export interface Discovery {
  /** Read on each connect. */
  catalog: Live<Catalog>;
  refresh(): Promise<Catalog>;
  /** These apply the profile's namespace. */
  topicType(topic: string): Promise<string | null>;
  serviceType(service: string): Promise<string | null>;
  /** The names of the nodes. */
  publishersOf(topic: string): Promise<string[] | null>;
  hasListener(topic: string): Promise<boolean | null>;
  /** Of a lifecycle node, such as `/velocity_smoother`. */
  lifecycleState(node: string): Promise<LifecycleState>;
  /** An inactive navigator rejects every goal. */
  navigatorState(): Promise<LifecycleState>;
  /** The top speed that Nav2's parameters allow. */
  cruisingSpeedMps(): Promise<number | null>;
  /** Of a message, a service's request or an action's goal, by its full type. */
  messageFields(type: string): Promise<MessageField[] | null>;
  mappingMode: Live<MappingMode | null>;
  /** Calls the robot's own mode service, where it has one. */
  requestMappingMode(mode: MappingMode): Promise<'switched' | 'noService' | 'failed'>;
}

/** Being listed shows nothing: the bridge's own subscription is enough for that. */
export async function hasPublisher(
  discovery: Pick<Discovery, 'publishersOf'>,
  topic: string,
): Promise<boolean | null> {
  const nodes = await discovery.publishersOf(topic);
  return nodes && nodes.length > 0;
}
