import { Backoff } from './backoff';
import { DriveSocket } from './driveSocket';
import type { DriveTopic, LinkFault, LinkHealth, LinkStatus } from './robotLink';
import type { Bridge } from './wire';
import { ZeroSenders } from './zeroSenders';
import type { Unsubscribe } from '../base/time/clock';
import type { Payload } from '../model/payload';

/** A peer that accepts a socket and closes it this soon has refused it. */
const SHORTEST_CONNECTION_MS = 250;
/** A retry leaves a dial this young alone, or pressing Stop again and again would never connect. */
const FRESH_DIAL_MS = 1000;

/** The drive socket over time. It alone sets the link's status, and knows when zeros are pending. */
export class DriveLine {
  status: LinkStatus = 'connecting';
  private fault: LinkFault | null = null;
  private roundTripMs: number | null = null;
  private hasPendingZeros = false;
  /** Without an echo, zeros that counted as delivered may have died with their socket. */
  private doubtsZeros = false;
  private topics: readonly DriveTopic[] = [];
  private socket: DriveSocket | null = null;
  private dialledAtMs = 0;
  private connectedAtMs = 0;
  private readonly holds = new Set<object>();
  private readonly backoff: Backoff;
  private readonly zeroSenders: ZeroSenders;

  constructor(
    private readonly bridge: Bridge,
    private readonly onChange: () => void,
  ) {
    const isNeeded = (): boolean => this.hasPendingZeros || this.holds.size > 0;
    this.backoff = new Backoff(bridge.clock, () => this.dial(), isNeeded);
    this.zeroSenders = new ZeroSenders(bridge);
    this.dial();
  }

  get health(): LinkHealth {
    const { fault, roundTripMs, hasPendingZeros } = this;
    const isResponsive = this.status === 'connected' && this.socket?.isOverdue === false;
    return { fault, roundTripMs, isResponsive, hasPendingZeros };
  }

  /** Whether waiting a moment could still deliver the pending zeros. */
  get hasZerosUnderWay(): boolean {
    if (this.socket?.hasZerosToSend) return true;
    return this.hasPendingZeros && (this.socket?.isOpen === true || this.zeroSenders.isBusy);
  }

  setDriveTopics(topics: readonly DriveTopic[]): void {
    this.topics = topics;
    this.socket?.advertise(topics);
  }

  drive(name: string, message: Payload): boolean {
    const topic = this.topics.find((each) => each.topic === name);
    if (!topic || !this.health.isResponsive) return false;
    this.socket?.drive(topic, message);
    this.setPendingZeros(true);
    return true;
  }

  halt(): void {
    if (this.status === 'disconnected') return;
    this.socket?.halt(this.topics, 'spaced');
    this.setPendingZeros(true);
    this.backoff.wake();
  }

  retry(): void {
    if (this.status === 'connected' || this.status === 'disconnected') return;
    this.backoff.reset();
    this.status = 'connecting';
    const isDialFresh = this.bridge.clock.uptimeMs() - this.dialledAtMs < FRESH_DIAL_MS;
    if (!this.socket || !(this.socket.isOpen || isDialFresh)) this.dial();
    this.onChange();
  }

  keepTrying(): Unsubscribe {
    const hold = {};
    this.holds.add(hold);
    this.backoff.wake();
    return () => void this.holds.delete(hold);
  }

  /** The next user may drive another robot, and asks for the zeros that its own is owed. */
  forgetUser(): void {
    this.holds.clear();
    this.topics = [];
    this.hasPendingZeros = false;
  }

  forgetEcho(): void {
    if (this.status === 'connected' || this.status === 'disconnected') return;
    this.bridge.echoTopic.forgetAnswers();
    this.dial();
    this.retry();
  }

  close(): void {
    this.backoff.cancel();
    this.zeroSenders.close();
    this.socket?.close();
    this.socket = null;
    this.status = 'disconnected';
    this.fault = null;
    this.onChange();
  }

  private dial(): void {
    this.dialledAtMs = this.bridge.clock.uptimeMs();
    this.socket?.close();
    const socket = new DriveSocket(this.bridge, {
      onOpen: () => this.greet(socket),
      onAnswer: (roundTripMs) => {
        this.roundTripMs = Math.round(roundTripMs);
        this.noteConnected();
      },
      onOverdueChange: this.onChange,
      onZerosArrived: () => this.setPendingZeros(false),
      onSilent: () => this.leave(socket, 'unresponsive'),
      onClose: () => this.leave(socket, 'unreachable'),
    });
    this.socket = socket;
  }

  private greet(socket: DriveSocket): void {
    socket.advertise(this.topics);
    if (this.hasPendingZeros || this.doubtsZeros) this.halt();
    this.doubtsZeros = false;
    // A bridge that has ever answered must answer again: an unresponsive one still opens sockets.
    if (!this.bridge.echoTopic.hasAnswered) this.noteConnected();
  }

  private noteConnected(): void {
    if (this.status !== 'connected') this.connectedAtMs = this.bridge.clock.uptimeMs();
    this.status = 'connected';
    this.fault = null;
    this.onChange();
  }

  private leave(socket: DriveSocket, faultIfNeverUp: LinkFault): void {
    const wasConnected = this.status === 'connected';
    const upMs = this.bridge.clock.uptimeMs() - this.connectedAtMs;
    const hadWorked = wasConnected && (this.roundTripMs !== null || upMs >= SHORTEST_CONNECTION_MS);
    this.socket = null;
    this.doubtsZeros ||= socket.hasLooseMotion;
    if (socket.isOpen && socket.hasLooseMotion) this.zeroSenders.follow(socket, this.topics);
    else socket.close();
    if (wasConnected && this.hasPendingZeros) this.zeroSenders.rescue(this.topics);

    if (hadWorked) this.backoff.reset();
    this.backoff.schedule(hadWorked ? 'loss' : 'failure');
    this.status = this.backoff.hasGivenUp ? 'error' : 'connecting';
    this.fault = hadWorked ? 'lost' : faultIfNeverUp;
    this.roundTripMs = null;
    this.onChange();
  }

  private setPendingZeros(hasPendingZeros: boolean): void {
    if (hasPendingZeros === this.hasPendingZeros) return;
    this.hasPendingZeros = hasPendingZeros;
    this.onChange();
  }
}
