import type { Delivery } from './delivery';
import { Echo } from './echo';
import { type PacedSocket, type Pacer, startPacer } from './picturePacer';
import { parseFrame } from '../ros/frames';

/**
 * Paced to the link, unless the subscription sets a pace of its own. A latched frame answers every
 * subscribe and is passed on once, so a frame that is passed on twice was published twice.
 */
export const deliverPictures: Delivery = ({ topic, type, throttleMs }, context) => {
  const { clock, beats } = context;
  let pacing: { echo: Echo; pacer: Pacer } | null = null;
  let lastText = '';
  let isFirstOfSubscribe = false;

  // No `queue_length`: a frame that the throttle held back would be an old one.
  function subscribe(rateMs: number): void {
    isFirstOfSubscribe = true;
    channel.send({ op: 'subscribe', topic, type, throttle_rate: rateMs });
  }

  function startPacing(): void {
    const echo = new Echo(beats, clock, (frame) => channel.send(frame));
    const socket: PacedSocket = {
      subscribe,
      unsubscribe: () => channel.send({ op: 'unsubscribe', topic }),
      canEcho: () => beats.hasAnswered,
      ping: () => echo.ping(),
      abandon() {
        endPacing();
        channel.redial();
      },
    };
    pacing = { echo, pacer: startPacer(socket, clock) };
  }

  function endPacing(): void {
    pacing?.pacer.end();
    pacing = null;
  }

  const channel = context.openChannel({
    onOpen() {
      endPacing();
      if (throttleMs === undefined) startPacing();
      else subscribe(throttleMs);
    },
    onText(text) {
      const frame = parseFrame(text);
      const answer = pacing?.echo.hear(frame);
      if (answer) pacing?.pacer.onEcho(answer.beat);
      if (frame?.op !== 'publish' || frame.topic !== topic) return;
      const mayBeLatched = isFirstOfSubscribe && text === lastText;
      [lastText, isFirstOfSubscribe] = [text, false];
      if (mayBeLatched) return pacing?.pacer.onRedelivery();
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
