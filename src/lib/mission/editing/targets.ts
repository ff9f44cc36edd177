/* What a robot offers to a service call, a publish or an action goal. */
import { checkStep, type CommandDraft, type FieldFaults, type StepDraft } from './stepDraft';
import { stockCommand } from './templates';
import { blankPayload, payloadMismatch } from '../../model/messageFields';
import type { MissionStep } from '../../model/mission';
import { readPayload } from '../../model/payload';
import { inNamespace } from '../../model/profile';
import type { Catalog } from '../../robot/discovery/catalog';
import type { Discovery } from '../../robot/discovery/discovery';

export type CommandType = CommandDraft['type'];

export type TypeLookup = Pick<Discovery, 'serviceType' | 'topicType' | 'messageFields'>;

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

export const USUAL_TYPES: Record<CommandType, string[]> = {
  service: ['std_srvs/srv/Trigger', 'std_srvs/srv/SetBool', 'std_srvs/srv/Empty'],
  publish: ['String', 'Bool', 'Int32', 'Float64', 'Empty'].map((name) => `std_msgs/msg/${name}`),
  action: ['Spin', 'BackUp', 'DockRobot', 'UndockRobot'].map((name) => `nav2_msgs/action/${name}`),
};

const ONE_LINE_CHARACTERS = 60;

/** An empty payload gets every field of its type, where the robot can say. */
export async function withPayload(step: CommandDraft, robot: TypeLookup): Promise<CommandDraft> {
  const fields = step.payload.trim() === '' && (await robot.messageFields(step.msgType));
  if (!fields) return step;
  const text = JSON.stringify(blankPayload(fields), null, 2);
  const line = text.replace(/\n */g, ' ');
  return { ...step, payload: line.length <= ONE_LINE_CHARACTERS ? line : text };
}

async function typeOf({ type, target }: CommandDraft, robot: TypeLookup): Promise<string | null> {
  if (type === 'action') return null;
  return type === 'service' ? robot.serviceType(target) : robot.topicType(target);
}

/**
 * The step aimed at a target that was picked in place of `before`. Nothing stays that was meant for
 * another type, and nothing goes that may be meant for this one.
 */
export async function retarget(
  step: CommandDraft,
  robot: TypeLookup,
  before: string,
): Promise<CommandDraft> {
  const stock = stockCommand((preset) => preset.target === step.target);
  // What was typed before may be the start of the same name.
  const isSameTarget = step.target.includes(before.trim());
  const msgType =
    (await typeOf(step, robot)) ?? stock?.msgType ?? (isSameTarget ? step.msgType : '');
  const isStockLabel = stockCommand((preset) => preset.label === step.label) !== undefined;
  const aimed = { ...step, msgType, label: isStockLabel ? (stock?.label ?? '') : step.label };
  const isPayloadMeant = ['', msgType, msgType.replace(/\/\w+\//, '/')].includes(
    step.msgType.trim(),
  );
  if (isPayloadMeant && step.payload.trim() !== '') return aimed;
  if (stock?.msgType !== msgType) return withPayload({ ...aimed, payload: '' }, robot);
  return { ...aimed, payload: stock.payload, timeoutSec: stock.timeoutSec ?? step.timeoutSec };
}

/** A step's own faults, else what the robot would refuse in its payload. Null where it has none. */
export async function faultsOn(robot: TypeLookup, draft: StepDraft): Promise<FieldFaults | null> {
  const { step, faults } = checkStep(draft);
  if (!step || !('payload' in step)) return faults;
  const fields = await robot.messageFields(step.msgType);
  const payload = fields && payloadMismatch(readPayload(step.payload), fields);
  return payload ? { payload } : null;
}

/** Why the robot would drop or refuse what this step sends, where it can be asked. */
export async function commandFault(robot: TypeLookup, step: MissionStep): Promise<string | null> {
  if (!('payload' in step)) return null;
  const actual = await typeOf(step, robot);
  if (actual !== null && actual !== step.msgType)
    return `Its type is ${actual}, not ${step.msgType}`;
  return (await faultsOn(robot, step))?.payload ?? null;
}
