/* The services that tell a client about the robot (rosapi) and about the bridge itself. */
import type { z } from 'zod';

import type { BridgeTraits } from './kinds';
import type { TopicHub } from './topicHub';
import type { SimContext } from '../context';
import { type Service, service } from '../graph/graph';
import { type InterfaceKind, INTERFACES, typedefsOf } from '../graph/interfaces';
import { getParameters } from '../graph/parameters';
import { fields, nothing, text } from '../graph/schemas';
import { MANAGED_NODES } from '../nav2/lifecycle';

const ROBOT_NODE = '/simulator';
const BRIDGE_NODE = '/rosbridge_websocket';

interface Bridge {
  context: SimContext;
  topics: TopicHub;
  isBlocking: boolean;
  maxMessageBytes: number;
  traits: BridgeTraits;
}

const isHidden = (name: string): boolean => name.includes('/_action/');

function parameterService(bridge: Bridge): Service {
  return getParameters(() => ({
    send_action_goals_in_new_thread: !bridge.isBlocking,
    call_services_in_new_thread: !bridge.isBlocking,
    max_message_size: { integer: bridge.maxMessageBytes },
  }));
}

export function introspectionServices(bridge: Bridge): Map<string, Service> {
  const { graph, settings, stamp } = bridge.context;
  const services = new Map([[`${BRIDGE_NODE}/get_parameters`, parameterService(bridge)]]);
  if (!settings.rosapi) return services;

  let isRosapiDead = false;
  const add = <Args>(
    name: string,
    request: z.ZodType<Args>,
    answer: (args: Args) => object,
  ): void => {
    const type = name.replace(/(?:^|_)(\w)/g, (_, letter: string) => letter.toUpperCase());
    const handler = service(`rosapi_msgs/srv/${type}`, request, (args, respond) => {
      const values = answer(args);
      if (!isRosapiDead) respond(values);
    });
    services.set(`/rosapi/${name}`, handler);
  };
  const topicTypes = (): Map<string, string> =>
    new Map([...bridge.topics.types()].filter(([name]) => !isHidden(name)).sort());
  const allServices = (): Map<string, Service> =>
    new Map([...graph.services.list(), ...services].filter(([name]) => !isHidden(name)));
  const running = (nodes: string[]): string[] =>
    nodes.filter((node) => graph.isLaunched(node)).map((node) => graph.nodeName(node));
  const nodesOn = (name: string, robotReads: boolean, isOnBridge: boolean): string[] => {
    const topic = graph.topics.find(name);
    const onBridge = isOnBridge ? [BRIDGE_NODE] : [];
    if (!topic?.exists) return onBridge;
    const named = robotReads ? topic.spec.subscribers : topic.spec.publishers;
    const own = (topic.spec.receive !== undefined) === robotReads ? [ROBOT_NODE] : [];
    return [...(named ? running(named) : own), ...onBridge];
  };
  const byTopic = fields({ topic: text });

  add('topics', nothing, () => {
    const types = topicTypes();
    return { topics: [...types.keys()], types: [...types.values()] };
  });
  add('topic_type', byTopic, ({ topic }) => ({ type: topicTypes().get(topic) ?? '' }));
  add('topics_for_type', fields({ type: text }), ({ type }) => ({
    topics: [...topicTypes()].filter((entry) => entry[1] === type).map(([name]) => name),
  }));
  add('publishers', byTopic, ({ topic }) => ({
    publishers: nodesOn(topic, false, bridge.topics.isAdvertised(topic)),
  }));
  add('subscribers', byTopic, ({ topic }) => ({
    subscribers: nodesOn(topic, true, bridge.topics.isSubscribed(topic)),
  }));
  add('services', nothing, () => ({ services: [...allServices().keys()].sort() }));
  add('service_type', fields({ service: text }), ({ service: name }) => ({
    type: allServices().get(name)?.type ?? '',
  }));
  add('action_servers', nothing, () => ({
    action_servers: graph.actions.list().map(([name]) => name),
  }));
  add('nodes', nothing, () => ({
    nodes: [ROBOT_NODE, ...running(MANAGED_NODES), BRIDGE_NODE, '/rosapi'],
  }));
  const { describes } = bridge.traits;
  const addDetails = (name: string, kind: InterfaceKind): void =>
    add(name, fields({ type: text }), ({ type }) => {
      const typedefs = typedefsOf(kind, type);
      const isUnknown = typedefs.length === 0 && kind !== 'msg';
      if (describes === 'none' || (describes === 'known' && isUnknown)) isRosapiDead = true;
      return { typedefs };
    });
  addDetails('message_details', 'msg');
  addDetails('service_request_details', 'srv');
  if (describes !== 'none') {
    addDetails('action_goal_details', 'action');
    add('interfaces', nothing, () => ({ interfaces: INTERFACES }));
  }
  add('get_time', nothing, () => ({ time: stamp() }));
  add('get_ros_version', nothing, () => ({ version: 2, distro: bridge.traits.distro }));
  return services;
}
