import { z } from 'zod';

import type { RunnerLink } from './runnerLink';
import { logError } from '../../base/diagnostics';
import type { Robot } from '../../robot/robot';

/** The runner holds the bridge's subscriptions for good, and a later client gets one message of several. */
export function borrowStaticFrames(link: RunnerLink, { localization }: Robot): void {
  link.standing.subscribe(({ kind }) => {
    if (kind !== 'joined') return;
    link.control.call('staticFrames', undefined, z.array(z.unknown())).then(
      (messages) => messages.forEach(localization.staticFrames.add),
      (error: unknown) => logError('link', 'get the static frames from the runner', error),
    );
  });
}
