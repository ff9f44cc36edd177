import type { RunOrder } from '@/lib/mission/view/runSource';
import type { RunOutline } from '@/lib/mission/view/runView';
import { useSession } from '@/store/session';
import { showToast } from '@/store/toasts';

import { askHowToResume } from './askHowToResume';

/** Gives the function that sends an order for the run as drawn, and tells whether it was taken. */
export function useOrders({ plan, turn }: RunOutline): (order: RunOrder) => Promise<boolean> {
  const { runs } = useSession();
  return async function send(order): Promise<boolean> {
    const reply = await runs.send({ ...order, runId: plan.id, turn });
    if (reply.kind === 'refused') showToast({ text: reply.message, tone: 'warning' });
    if (reply.kind !== 'asked') return reply.kind === 'done';
    const answer = await askHowToResume(runs, reply.question);
    return answer !== undefined && send({ type: 'resume', ...answer });
  };
}
