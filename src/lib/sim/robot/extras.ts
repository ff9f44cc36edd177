/* The topics and services that missions can be tried on. */
import type { z } from 'zod';

import type { SimContext } from '../context';
import { service } from '../graph/graph';
import { fields, flag, nothing, read, text } from '../graph/schemas';

const TRIGGER = 'std_srvs/srv/Trigger';
const EMPTY = 'std_srvs/srv/Empty';
const CHATTER_TYPE = 'std_msgs/msg/String';

const chatter = fields({ data: text });

export function serveChatter({ graph, recorder }: SimContext): void {
  graph.addTopic('/chatter', {
    type: CHATTER_TYPE,
    isBasic: true,
    receive(msg) {
      const { error } = read(chatter, CHATTER_TYPE, msg);
      if (error === undefined) recorder.add('publishes', { topic: '/chatter', msg });
      return error;
    },
  });
}

export function serveServices(context: SimContext, restartMap: () => void): void {
  const { graph, timers, settings, recorder } = context;
  const add = <Args>(
    name: string,
    [type, request]: [string, z.ZodType<Args>],
    answer: (args: Args) => object,
    { delayMs = 0, isBasic = true } = {},
  ): void => {
    const handler = service(type, request, (args, respond) => {
      recorder.add('calls', { service: name, args });
      timers.after(delayMs, () => respond(answer(args)));
    });
    graph.services.add(name, { ...handler, isBasic });
  };

  add('/trigger_ok', [TRIGGER, nothing], () => ({ success: true, message: 'done' }));
  add('/trigger_fail', [TRIGGER, nothing], () => ({ success: false, message: 'motor fault' }));
  for (const seconds of [3, 7, 12]) {
    add(`/slow_${seconds}s`, [TRIGGER, nothing], () => ({ success: true, message: 'slow' }), {
      delayMs: seconds * 1000,
    });
  }
  add('/set_bool', ['std_srvs/srv/SetBool', fields({ data: flag })], ({ data }) => ({
    success: true,
    message: data ? 'True' : 'False',
  }));
  add('/empty', [EMPTY, nothing], () => ({}));
  for (const scope of ['global', 'local']) {
    add(
      `/${scope}_costmap/clear_entirely_${scope}_costmap`,
      ['nav2_msgs/srv/ClearEntireCostmap', fields({ request: nothing })],
      () => ({ response: {} }),
    );
  }

  const stock = { isBasic: false };
  if (settings.mode === 'localization') {
    add('/reinitialize_global_localization', [EMPTY, nothing], () => ({}), stock);
    add('/request_nomotion_update', [EMPTY, nothing], () => ({}), stock);
    return;
  }
  const slam = <Args>(
    name: string,
    type: string,
    request: z.ZodType<Args>,
    answer: () => object,
  ): void => add(`/slam_toolbox/${name}`, [`slam_toolbox/srv/${type}`, request], answer, stock);
  slam('serialize_map', 'SerializePoseGraph', fields({ filename: text }), () => ({ result: 0 }));
  slam('reset', 'Reset', fields({ pause_new_measurements: flag }), () => {
    restartMap();
    return { result: 0 };
  });
}
