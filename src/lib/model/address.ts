import { z } from 'zod';

export interface Address {
  host: string;
  port: number;
  secure: boolean;
  /** Empty, or what follows the port, such as `/ws` behind a proxy. */
  path: string;
}

const TYPED_ADDRESS = /^(?:(wss?|https?):\/\/)?(?:\[([^\]]+)\]|([^:/]+))(?::(\d+))?(\/.*)?$/i;
const URL_PATH = /^(\/[\w\-.~%!$&'()*+,;=:@/?]*)?$/;
const HOST_NAME = /^[a-z0-9_]([a-z0-9_-]*[a-z0-9])?(\.[a-z0-9_]([a-z0-9_-]*[a-z0-9])?)*\.?$/;

function isHost(host: string): boolean {
  if (host.includes(':')) return z.ipv6().safeParse(host).success;
  // URL parsers read 192.168.1, 010.0.0.1 or 0x7f.1 as some other machine's address.
  if (/(^|\.)(\d+|0x[\da-f]*)\.?$/.test(host)) return z.ipv4().safeParse(host).success;
  // Android throws, out of JavaScript's reach, for a label that is longer than DNS allows.
  return host.length <= 253 && !/[^.]{64}/.test(host) && HOST_NAME.test(host);
}

/** Null where it cannot be part of a URL. A lone slash is no path. */
export function parseTypedPath(typed: string): string | null {
  const path = `/${typed.trim().replace(/^\//, '')}`;
  if (path === '/') return '';
  return path.length <= 1000 && URL_PATH.test(path) ? path : null;
}

/** Reads a host as people type or paste it. A scheme, port or path in it is returned too. */
export function parseTypedHost(typed: string): (Partial<Address> & { host: string }) | null {
  const text = typed.normalize('NFKC').trim();
  if (isHost(text.toLowerCase())) return { host: text.toLowerCase() };
  const [, scheme, bracketed, plain, port, typedPath = ''] = TYPED_ADDRESS.exec(text) ?? [];
  const host = (bracketed ?? plain)?.toLowerCase();
  const path = parseTypedPath(typedPath);
  if (host === undefined || !isHost(host) || path === null) return null;
  // With no scheme or port before it, this is a subnet such as 192.168.1.20/24, or a slip.
  if (path && scheme === undefined && port === undefined) return null;
  return {
    host,
    ...(port !== undefined && { port: Number(port) }),
    ...(scheme !== undefined && { secure: /^(wss|https)$/i.test(scheme) }),
    ...(path && { path }),
  };
}

export function hostAndPort({ host, port }: Address): string {
  return `${host.includes(':') ? `[${host}]` : host}:${port}`;
}

export function bridgeUrl(address: Address): string {
  return `${address.secure ? 'wss' : 'ws'}://${hostAndPort(address)}${address.path}`;
}
