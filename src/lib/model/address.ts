import { z } from 'zod';

export interface Address {
  host: string;
  port: number;
  secure: boolean;
}

const TYPED_ADDRESS = /^(?:(wss?|https?):\/\/)?(?:\[([^\]]+)\]|([^:/]+))(?::(\d+))?\/?$/;
const HOST_NAME = /^[a-z0-9_]([a-z0-9_-]*[a-z0-9])?(\.[a-z0-9_]([a-z0-9_-]*[a-z0-9])?)*\.?$/;

function isHost(host: string): boolean {
  if (host.includes(':')) return z.ipv6().safeParse(host).success;
  // URL parsers read 192.168.1, 010.0.0.1 or 0x7f.1 as some other machine's address.
  if (/(^|\.)(\d+|0x[\da-f]*)\.?$/.test(host)) return z.ipv4().safeParse(host).success;
  // Android throws, out of JavaScript's reach, for a label that is longer than DNS allows.
  return host.length <= 253 && !/[^.]{64}/.test(host) && HOST_NAME.test(host);
}

/** Reads a host as people type or paste it. A port or scheme in it is returned too. */
export function parseTypedHost(typed: string): (Partial<Address> & { host: string }) | null {
  const text = typed.normalize('NFKC').trim().toLowerCase();
  if (isHost(text)) return { host: text };
  const [, scheme, bracketed, plain, port] = TYPED_ADDRESS.exec(text) ?? [];
  const host = bracketed ?? plain;
  if (host === undefined || !isHost(host)) return null;
  return {
    host,
    ...(port !== undefined && { port: Number(port) }),
    ...(scheme !== undefined && { secure: scheme === 'wss' || scheme === 'https' }),
  };
}

export function bridgeUrl({ host, port, secure }: Address): string {
  return `${secure ? 'wss' : 'ws'}://${host.includes(':') ? `[${host}]` : host}:${port}`;
}
