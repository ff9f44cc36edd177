import type { SimContext } from '../context';
import type { Lifecycle } from './lifecycle';
import type { Rosout } from './rosout';
import type { Smoother } from './smoother';
import type { Topic } from '../graph/topic';
import type { Base } from '../robot/base';
import type { Terrain } from '../world/terrain';

/** What Nav2's servers share. */
export interface Nav2Parts {
  context: SimContext;
  terrain: Terrain;
  base: Base;
  smoother: Smoother;
  lifecycle: Lifecycle;
  rosout: Rosout;
  planTopic: Topic;
  isHumble: boolean;
}

/** The name and type of one of Nav2's actions, and its refusal of goals while inactive. */
export function nav2Action(
  { lifecycle }: Nav2Parts,
  name: string,
  type: string,
): { name: string; type: string; refusal(): 'spoken' | null } {
  return {
    name,
    type: `nav2_msgs/action/${type}`,
    refusal: () => (lifecycle.isActive ? null : 'spoken'),
  };
}

/** Results have no error codes on Humble. */
export function errorFields({ isHumble }: Nav2Parts, errorCode: number): object {
  return isHumble ? {} : { error_code: errorCode, error_msg: '' };
}
