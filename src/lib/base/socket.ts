export interface SocketHandlers {
  onOpen(): void;
  onText(text: string): void;
  /** Without it, binary frames are dropped. */
  onBytes?(bytes: Uint8Array): void;
  /** The dial failed or the peer went away. Never called after our own `close()`. */
  onClose(): void;
}

export interface Socket {
  /** Dropped unless the socket is open. */
  send(text: string): void;
  /** Safe in any state. No handler runs afterwards. */
  close(): void;
}

/** Starts a connection. Handlers never run before it returns. */
export type Dial = (url: string, handlers: SocketHandlers) => Socket;
