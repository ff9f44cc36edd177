import { z } from 'zod';

import { type Catalog, UNKNOWN_CATALOG } from './catalog';
import { readCruisingSpeed } from './cruisingSpeed';
import { createFieldLookup } from './fieldLookup';
import { briefly, createQuestions } from './questions';
import {
  ACTIONS,
  anyoneListensTo,
  publishersOf,
  SERVICES,
  TOPICS,
  typeOfService,
  typeOfTopic,
} from './rosapi';
import { createLive, type Live } from '../../base/live';
import type { MessageField } from '../../model/messageFields';
import { inNamespace, type RobotProfile } from '../../model/profile';
import { whileConnected } from '../listening';
import type { PartContext } from '../partContext';

const MODE_SERVICE = '/slam_toolbox/set_localization_mode';
const MODE_TIMEOUT_SEC = 8;
const LOCALIZER_SERVICES = [
  '/slam_toolbox/clear_localization_buffer',
  '/reinitialize_global_localization',
  '/request_nomotion_update',
  '/amcl/get_state',
];

const successSchema = z.object({ success: z.boolean() }).transform(({ success }) => success);

const LIFECYCLE_ACTIVE = 3;
const isActiveSchema = z
  .object({ current_state: z.object({ id: z.number() }) })
  .transform(({ current_state: { id } }) => id === LIFECYCLE_ACTIVE);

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

/** A topic in rosapi's list may have no publisher: the bridge's own subscription puts it there. */
export async function hasPublisher(
  discovery: Pick<Discovery, 'publishersOf'>,
  topic: string,
): Promise<boolean | null> {
  const nodes = await discovery.publishersOf(topic);
  return nodes && nodes.length > 0;
}

const stateOf = (isActive: boolean | null): LifecycleState =>
  isActive === null ? 'unknown' : isActive ? 'active' : 'inactive';

/** Null for other stacks, such as Cartographer, whose services do not tell. */
function modeOf(profile: RobotProfile, services: readonly string[] | null): MappingMode | null {
  const has = (name: string): boolean => services?.includes(inNamespace(profile, name)) ?? false;
  if (LOCALIZER_SERVICES.some(has)) return 'localization';
  return has('/slam_toolbox/save_map') ? 'mapping' : null;
}

export function createDiscovery(context: PartContext): Discovery {
  const { profile, link, closed } = context;
  const questions = createQuestions(context);
  const { ask, askBriefly } = questions;
  const catalog = createLive(UNKNOWN_CATALOG);
  const lookUpFields = createFieldLookup(questions, catalog);
  const mappingMode = createLive<MappingMode | null>(null);
  const inFull = (name: string): string => inNamespace(profile, name);

  function show(next: Catalog): void {
    catalog.set(next);
    mappingMode.set(modeOf(profile, next.services));
  }

  /** The three lists are asked for in turn, to share a socket. A slow answer is shown when it comes. */
  async function readCatalog(): Promise<void> {
    const topics = await ask(TOPICS);
    if (!topics) return;
    const services = await ask(SERVICES);
    const actions = await ask(ACTIONS);
    if (link.status === 'connected') show({ topics, services, actions });
  }

  async function refresh(): Promise<Catalog> {
    await briefly(context, readCatalog());
    return catalog.getState();
  }

  async function lifecycleState(node: string): Promise<LifecycleState> {
    const service = inFull(`${node}/get_state`);
    const type = 'lifecycle_msgs/srv/GetState';
    return stateOf(await askBriefly({ service, type, answer: isActiveSchema }));
  }

  /** The navigator is asked first: its lifecycle manager is silent until the robot is localized. */
  async function navigatorState(): Promise<LifecycleState> {
    const state = await lifecycleState('/bt_navigator');
    if (state !== 'unknown') return state;
    const service = inFull('/lifecycle_manager_navigation/is_active');
    return stateOf(
      await askBriefly({ service, type: 'std_srvs/srv/Trigger', answer: successSchema }),
    );
  }

  whileConnected(context, () => {
    void readCatalog();
    return () => show(UNKNOWN_CATALOG);
  });

  return {
    catalog,
    refresh,
    mappingMode,
    topicType: (topic) => askBriefly(typeOfTopic(inFull(topic))),
    serviceType: (service) => askBriefly(typeOfService(inFull(service))),
    messageFields: (type) => briefly(context, lookUpFields(type)),
    publishersOf: (topic) => askBriefly(publishersOf(inFull(topic))),
    hasListener: (topic) => askBriefly(anyoneListensTo(inFull(topic))),
    lifecycleState,
    navigatorState,
    cruisingSpeedMps: () =>
      readCruisingSpeed(questions, (name) =>
        catalog.getState().services?.includes(inFull(name)) ? inFull(name) : null,
      ),
    async requestMappingMode(mode) {
      const service = inFull(MODE_SERVICE);
      const isListed = (await refresh()).services?.includes(service);
      if (isListed === false) return 'noService';
      const args = { data: mode === 'localization' };
      const call = { service, type: 'std_srvs/srv/SetBool', args, timeoutSec: MODE_TIMEOUT_SEC };
      const reply = await link.callService(call, closed);
      if (reply.kind !== 'answered') return isListed ? 'failed' : 'noService';
      if (!successSchema.safeParse(reply.values).data) return 'failed';
      await refresh();
      mappingMode.set(mode);
      return 'switched';
    },
  };
}
