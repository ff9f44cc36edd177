import { Backoff } from './backoff';
import { DriveSocket } from './driveSocket';
import type { DriveTopic, LinkFault, LinkHealth, LinkStatus } from './robotLink';
import type { Bridge } from './wire';
import { ZeroCouriers } from './zeroCouriers';
import type { Unsubscribe } from '../base/time/clock';
import type { Payload } from '../model/payload';

/** A peer that accepts a socket and closes it this soon has refused it. */
const SHORTEST_CONNECTION_MS = 250;

/** The drive socket over time. It alone sets the link's status, and it keeps the debt of zeros. */
export class DriveLine {
  status: LinkStatus = 'connecting';
  private fault: LinkFault | null = null;
  private roundTripMs: number | null = null;
  private owesZeros = false;
  /** Without an echo, zeros that counted as delivered may have died with their socket. */
  private doubtsZeros = false;
  private driveTopic: DriveTopic | null = null;
  private socket: DriveSocket | null = null;
  private connectedAtMs = 0;
  private readonly holds = new Set<object>();
  private readonly backoff: Backoff;
  private readonly couriers: ZeroCouriers;

  constructor(
    private readonly bridge: Bridge,
    private readonly onChange: () => void,
  ) {
    const isNeeded = (): boolean => this.owesZeros || this.holds.size > 0;
    this.backoff = new Backoff(bridge.clock, () => this.dial(), isNeeded);
    this.couriers = new ZeroCouriers(bridge);
    this.dial();
  }

  get health(): LinkHealth {
    const { fault, roundTripMs, owesZeros } = this;
    const isResponsive = this.status === 'connected' && this.socket?.isOverdue === false;
    return { fault, roundTripMs, isResponsive, owesZeros };
  }

  /** Whether waiting a moment could still deliver the zeros that are owed. */
  get hasZerosUnderWay(): boolean {
    if (this.socket?.hasZerosToSend) return true;
    return this.owesZeros && (this.socket?.isOpen === true || this.couriers.isBusy);
  }

  setDriveTopic(driveTopic: DriveTopic): void {
    this.driveTopic = driveTopic;
    this.socket?.advertise(driveTopic);
  }

  drive(message: Payload): boolean {
    if (!this.driveTopic || !this.health.isResponsive) return false;
    this.socket?.drive(this.driveTopic, message);
    this.setOwesZeros(true);
    return true;
  }

  halt(): void {
    if (!this.driveTopic || this.status === 'disconnected') return;
    this.socket?.halt(this.driveTopic, 'spaced');
    this.setOwesZeros(true);
    this.backoff.wake();
  }

  retry(): void {
    if (this.status === 'connected' || this.status === 'disconnected') return;
    this.backoff.reset();
    this.status = 'connecting';
    if (!this.socket?.isOpen) this.dial();
    this.onChange();
  }

  keepTrying(): Unsubscribe {
    const hold = {};
    this.holds.add(hold);
    this.backoff.wake();
    return () => void this.holds.delete(hold);
  }

  close(): void {
    this.backoff.cancel();
    this.couriers.close();
    this.socket?.close();
    this.socket = null;
    this.status = 'disconnected';
    this.fault = null;
    this.onChange();
  }

  private dial(): void {
    this.socket?.close();
    const socket = new DriveSocket(this.bridge, {
      onOpen: () => this.greet(socket),
      onAnswer: (roundTripMs) => {
        this.roundTripMs = Math.round(roundTripMs);
        this.noteConnected();
      },
      onOverdueChange: this.onChange,
      onZerosArrived: () => this.setOwesZeros(false),
      onSilent: () => this.leave(socket, 'unresponsive'),
      onClose: () => this.leave(socket, 'unreachable'),
    });
    this.socket = socket;
  }

  private greet(socket: DriveSocket): void {
    if (this.driveTopic) {
      socket.advertise(this.driveTopic);
      if (this.owesZeros || this.doubtsZeros) this.halt();
      this.doubtsZeros = false;
    }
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
    const { driveTopic } = this;
    this.socket = null;
    this.doubtsZeros ||= socket.hasLooseMotion;
    if (driveTopic && socket.isOpen && socket.hasLooseMotion) {
      this.couriers.follow(socket, driveTopic);
    } else socket.close();
    if (driveTopic && wasConnected && this.owesZeros) this.couriers.rescue(driveTopic);

    if (hadWorked) this.backoff.reset();
    this.backoff.schedule(hadWorked ? 'loss' : 'failure');
    this.status = this.backoff.hasGivenUp ? 'error' : 'connecting';
    this.fault = hadWorked ? 'lost' : faultIfNeverUp;
    this.roundTripMs = null;
    this.onChange();
  }

  private setOwesZeros(owesZeros: boolean): void {
    if (owesZeros === this.owesZeros) return;
    this.owesZeros = owesZeros;
    this.onChange();
  }
}
