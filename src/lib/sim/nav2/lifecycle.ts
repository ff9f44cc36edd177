import { z } from 'zod';

import type { Unsubscribe } from '../../base/time/clock';
import type { SimContext } from '../context';
import { service } from '../graph/graph';
import { fields, nothing } from '../graph/schemas';

/** `starting` waits for a pose, and `abandoned` has given that up. */
type State = 'unconfigured' | 'starting' | 'abandoned' | 'paused' | 'active';

export const MANAGED_NODES = [
  '/controller_server',
  '/planner_server',
  '/behavior_server',
  '/bt_navigator',
  '/waypoint_follower',
  '/velocity_smoother',
  '/collision_monitor',
  '/docking_server',
];

const MANAGER = '/lifecycle_manager_navigation';
const BRING_UP_MS = 60_000;
const COMMAND = { start: 0, pause: 1, resume: 2, reset: 3 };
const STATE_IDS = { unconfigured: 1, inactive: 2, active: 3 };

/** Nav2's lifecycle manager, and the states of its nodes. */
export class Lifecycle {
  private state: State = 'unconfigured';
  private cancelBringUp: Unsubscribe | null = null;
  /** The manager answers nothing during a bring-up. */
  private waiting: (() => void)[] = [];

  constructor(
    private readonly context: SimContext,
    private readonly onDeactivated: () => void,
  ) {
    const { services } = context.graph;
    for (const node of MANAGED_NODES) this.serveState(node);
    services.add(
      `${MANAGER}/is_active`,
      service('std_srvs/srv/Trigger', nothing, (_, respond) =>
        this.whenSettled(() => respond({ success: this.isActive, message: '' })),
      ),
    );
    const request = fields({ command: z.int().default(0) });
    services.add(
      `${MANAGER}/manage_nodes`,
      service('nav2_msgs/srv/ManageLifecycleNodes', request, (args, respond) => {
        context.recorder.add('calls', { service: `${MANAGER}/manage_nodes`, args });
        this.whenSettled(() => {
          const isTaken = this.manage(args.command);
          this.whenSettled(() => respond({ success: isTaken && this.state !== 'abandoned' }));
        });
      }),
    );
  }

  get isActive(): boolean {
    return this.state === 'active' && !this.context.faults.has('reject-goals');
  }

  serveState(node: string): void {
    this.context.graph.services.add(
      `${node}/get_state`,
      service('lifecycle_msgs/srv/GetState', nothing, (_, respond) => {
        const otherwise = this.state === 'unconfigured' ? 'unconfigured' : 'inactive';
        const label = this.isActive ? 'active' : otherwise;
        respond({ current_state: { id: STATE_IDS[label], label } });
      }),
    );
  }

  /** The nodes become active as soon as the robot has a pose. */
  bringUp(): void {
    if (this.state === 'active') return;
    this.enter('starting');
    this.cancelBringUp = this.context.timers.after(BRING_UP_MS, () => this.enter('abandoned'));
    this.noticePose();
  }

  noticePose(): void {
    if (this.state === 'starting' && !this.context.faults.has('unlocalized')) this.enter('active');
  }

  pause(): void {
    this.enter('paused');
  }

  private manage(command: number): boolean {
    if (this.context.faults.delete('reject-goals')) this.state = 'paused';
    const { state } = this;
    if (command === COMMAND.reset) this.enter('unconfigured');
    else if (command === COMMAND.pause && state === 'active') this.pause();
    else if (command === COMMAND.start && state === 'unconfigured') this.bringUp();
    else if (command === COMMAND.resume && state === 'paused') this.bringUp();
    else return false;
    return true;
  }

  private enter(state: State): void {
    const wasActive = this.state === 'active';
    this.cancelBringUp?.();
    this.state = state;
    if (wasActive && state !== 'active') this.onDeactivated();
    for (const work of this.waiting.splice(0)) this.whenSettled(work);
  }

  private whenSettled(work: () => void): void {
    if (this.state === 'starting') this.waiting.push(work);
    else work();
  }
}
