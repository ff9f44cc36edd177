import { Echo } from './echo';
import type { DriveTopic } from './robotLink';
import { type Bridge, Wire } from './wire';
import type { Unsubscribe } from '../base/time/clock';
import type { Payload } from '../model/payload';
import { parseFrame } from '../ros/frames';

const BEAT_MS = 250;
const QUIET_BEAT_MS = 1000;
/** Noticed within 1.5 s of the last answer, and longer than the 1 s that a big map stalls a bridge. */
const OVERDUE_MS = 1200;
const DEAD_MS = 2500;
const ZERO_COUNT = 3;
const ZERO_GAP_MS = 50;
/** On a bridge that does not echo, zeros count as delivered once their socket outlives them. */
const UNECHOED_RECEIPT_MS = 300;

export interface DriveSocketHandlers {
  onOpen?(): void;
  onAnswer?(roundTripMs: number): void;
  onOverdueChange?(): void;
  /** The socket is still open, and the bridge has stopped answering on it. */
  onSilent?(): void;
  onZerosArrived(): void;
  onClose(): void;
}

/** One socket for velocity and the heartbeat. Nothing slow or large goes on it. */
export class DriveSocket {
  isOverdue = false;
  /** Motion was written here, and no round trip has proved that a zero followed it. */
  hasLooseMotion = false;
  private readonly wire: Wire;
  private readonly echo: Echo;
  private silenceMs = 0;
  private lastTickMs = 0;
  private beatBehindZeros: number | null = null;
  private unsentZeros = 0;
  private zeroTimers: Unsubscribe[] = [];
  private beatMs = BEAT_MS;
  private cancelBeats: Unsubscribe | undefined;
  private stopFollowingQuiet: Unsubscribe | undefined;

  constructor(
    private readonly bridge: Bridge,
    public handlers: DriveSocketHandlers,
  ) {
    this.echo = new Echo(bridge.echoTopic, bridge.clock, (frame) => this.wire.send(frame));
    this.wire = new Wire(bridge, {
      onOpen: () => this.startBeating(),
      onText: (text) => this.hear(text),
      onClose: () => {
        this.close();
        this.handlers.onClose();
      },
    });
  }

  get isOpen(): boolean {
    return this.wire.isOpen;
  }

  get hasZerosToSend(): boolean {
    return this.unsentZeros > 0;
  }

  advertise(topics: readonly DriveTopic[]): void {
    for (const { topic, type } of topics) if (type !== null) this.wire.advertise(topic, type);
  }

  drive({ topic, type }: DriveTopic, message: Payload): void {
    this.dropZeros();
    this.hasLooseMotion = true;
    this.wire.publish(topic, type, message);
  }

  /** Spaced zeros outlast a lost sample. A socket that is about to be left gets them at once. */
  halt(topics: readonly DriveTopic[], pace: 'spaced' | 'atOnce'): void {
    if (!this.isOpen) return;
    const { clock, echoTopic } = this.bridge;
    const sendZero = (): void => {
      this.unsentZeros--;
      for (const { topic, type, zero } of topics) this.wire.publish(topic, type, zero());
    };
    this.dropZeros();
    this.unsentZeros = ZERO_COUNT;
    for (let index = 0; index < ZERO_COUNT; index++) {
      if (index === 0 || pace === 'atOnce') sendZero();
      else this.zeroTimers.push(clock.after(index * ZERO_GAP_MS, sendZero));
    }
    this.beatBehindZeros = this.echo.ping();
    this.zeroTimers.push(
      clock.after(UNECHOED_RECEIPT_MS, () => {
        if (!echoTopic.hasAnswered) this.noteZerosArrived();
      }),
    );
  }

  close(): void {
    this.dropZeros();
    this.cancelBeats?.();
    this.stopFollowingQuiet?.();
    this.wire.close();
  }

  private startBeating(): void {
    this.setPace();
    this.stopFollowingQuiet = this.bridge.isQuiet.subscribe(() => {
      this.setPace();
      this.echo.ping();
    });
    this.handlers.onOpen?.();
    if (this.isOpen) this.echo.ping();
  }

  private setPace(): void {
    const { clock, isQuiet } = this.bridge;
    this.beatMs = isQuiet.getState() ? QUIET_BEAT_MS : BEAT_MS;
    this.silenceMs = Math.min(this.silenceMs, this.echo.overdueMs);
    this.lastTickMs = clock.uptimeMs();
    this.cancelBeats?.();
    this.cancelBeats = clock.every(this.beatMs, () => this.tick());
  }

  private tick(): void {
    const nowMs = this.bridge.clock.uptimeMs();
    // While this thread was busy, answers could not be read, so that time is not the link's fault.
    this.silenceMs += Math.min(nowMs - this.lastTickMs, 2 * this.beatMs);
    this.lastTickMs = nowMs;
    this.echo.ping();
    if (!this.bridge.echoTopic.hasAnswered) return;
    this.updateOverdue();
    if (this.silenceMs >= DEAD_MS + this.beatMs - BEAT_MS) this.handlers.onSilent?.();
  }

  private hear(text: string): void {
    const answer = this.echo.hear(parseFrame(text));
    if (!answer) return;
    this.silenceMs = 0;
    this.lastTickMs = this.bridge.clock.uptimeMs();
    this.updateOverdue();
    this.handlers.onAnswer?.(answer.roundTripMs);
    if (this.beatBehindZeros !== null && answer.beat >= this.beatBehindZeros) {
      this.hasLooseMotion = false;
      this.noteZerosArrived();
    }
  }

  private updateOverdue(): void {
    const isOverdue = this.echo.overdueMs >= OVERDUE_MS;
    if (isOverdue === this.isOverdue) return;
    this.isOverdue = isOverdue;
    this.handlers.onOverdueChange?.();
  }

  private noteZerosArrived(): void {
    this.beatBehindZeros = null;
    this.handlers.onZerosArrived();
  }

  private dropZeros(): void {
    this.beatBehindZeros = null;
    this.unsentZeros = 0;
    for (const cancel of this.zeroTimers.splice(0)) cancel();
  }
}
