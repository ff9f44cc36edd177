/* What a robot offers to a service call, a publish or an action goal. */
import { stockCommand } from './templates';
import { inNamespace } from '../../model/profile';
import type { Catalog, Discovery } from '../../robot/discovery/discovery';

export type CommandType = 'service' | 'publish' | 'action';

/** Every ROS node has these, and they bury the few that a mission would use. */
const HOUSEKEEPING =
  /^\/(rosapi|rosbridge\w*)\/|\/_|_parameters?(_types|_atomically)?$|\/(get_type_description|parameter_events|rosout|bond|transition_event)$/;

const MOST_SUGGESTIONS = 100;

/** Those within the namespace, as a step writes them, narrowed by what has been typed. */
export function targetsFor(
  type: CommandType,
  catalog: Catalog,
  namespace: string,
  typed: string,
): string[] {
  const lists = {
    service: catalog.services,
    publish: catalog.topics?.keys(),
    action: catalog.actions,
  };
  const offered = [...(lists[type] ?? [])]
    .filter((name) => name === inNamespace({ namespace }, name) && !HOUSEKEEPING.test(name))
    .map((name) => name.slice(namespace.length))
    .sort();
  const part = typed.trim().toLowerCase();
  const matching = offered.filter((name) => name.toLowerCase().includes(part));
  const isNarrowed = matching.length > 0 && !offered.includes(typed);
  return (isNarrowed ? matching : offered).slice(0, MOST_SUGGESTIONS);
}

const USUAL_TYPES: Record<CommandType, string[]> = {
  service: ['std_srvs/srv/Trigger', 'std_srvs/srv/SetBool', 'std_srvs/srv/Empty'],
  publish: ['String', 'Bool', 'Int32', 'Float64', 'Empty'].map((name) => `std_msgs/msg/${name}`),
  action: ['Spin', 'BackUp', 'DockRobot', 'UndockRobot'].map((name) => `nav2_msgs/action/${name}`),
};

/** The robot's own answer comes first. */
export function typesFor(type: CommandType, robotsType: string | null): string[] {
  return [...new Set([...(robotsType ? [robotsType] : []), ...USUAL_TYPES[type]])];
}

/** Null where the robot cannot say. */
export async function typeOfTarget(
  type: CommandType,
  discovery: Pick<Discovery, 'serviceType' | 'topicType'>,
  target: string,
): Promise<string | null> {
  if (type === 'action') return stockCommand(target)?.msgType ?? null;
  return type === 'service' ? discovery.serviceType(target) : discovery.topicType(target);
}
