import { z } from 'zod';

import type { Delivery } from './delivery';
import { type EchoProbe, startEchoProbe } from './echoProbe';
import { type PacedSocket, type Pacer, startPacer } from './picturePacer';

const publishSchema = z.object({ op: z.literal('publish'), topic: z.string(), msg: z.unknown() });

/** Paced to the link, unless the subscription sets a pace of its own. */
export const deliverPictures: Delivery = ({ topic, type, throttleMs }, context) => {
  const { clock, echoTopic } = context;
  let pacing: { echo: EchoProbe; pacer: Pacer } | null = null;

  function endPacing(): void {
    pacing?.pacer.end();
    pacing = null;
  }

  // No `queue_length`: a frame that the throttle held back would be an old one.
  const socket: PacedSocket = {
    subscribe: (rateMs) => channel.send({ op: 'subscribe', topic, type, throttle_rate: rateMs }),
    unsubscribe: () => channel.send({ op: 'unsubscribe', topic }),
    abandon() {
      endPacing();
      channel.redial();
    },
  };

  const channel = context.openChannel({
    onOpen() {
      endPacing();
      if (throttleMs !== undefined) return socket.subscribe(throttleMs);
      const echo = startEchoProbe(channel, echoTopic, clock);
      pacing = { echo, pacer: startPacer(socket, echo, clock) };
    },
    onText(text) {
      let frame;
      try {
        frame = publishSchema.safeParse(JSON.parse(text)).data;
      } catch {
        pacing?.pacer.onFrame();
        return context.emitFault(`A frame on ${topic} could not be read.`);
      }
      if (frame?.topic === echoTopic) pacing?.echo.receive(frame.msg);
      if (frame?.topic !== topic) return;
      pacing?.pacer.onFrame();
      context.emitMessage(frame.msg);
    },
    onClose: endPacing,
  });

  return () => {
    endPacing();
    channel.close();
  };
};
