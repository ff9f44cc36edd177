import { fromByteArray, toByteArray } from 'base64-js';
import { encode } from 'cbor2';
import { strToU8 } from 'fflate';

import { rgbPng } from '../picture/png';

export type Encoding = 'json' | 'png' | 'cbor';

const NEWLINE = 10;

/** rosbridge's JSON writer escapes every slash. */
export function escapeSlashes(json: string): string {
  return json.replaceAll('/', '\\/');
}

/** The frame's text as the pixels of a nearly square picture, padded with newlines. */
export function pngFrame(text: string): string {
  const bytes = strToU8(text);
  const width = Math.floor(Math.sqrt(bytes.length / 3));
  const height = Math.ceil(bytes.length / 3 / width);
  const pixels = new Uint8Array(width * height * 3).fill(NEWLINE);
  pixels.set(bytes);
  return escapeSlashes(`{"op":"png","data":"${fromByteArray(rgbPng(width, height, pixels))}"}`);
}

/** A grid's cells go as a typed array, and a picture as a byte string. */
export function cborFrame(text: string): Uint8Array {
  const frame = JSON.parse(text) as { msg: { data?: unknown; info?: unknown; format?: unknown } };
  const { msg } = frame;
  if (msg.info && Array.isArray(msg.data)) msg.data = Int8Array.from(msg.data);
  if (msg.format && typeof msg.data === 'string') msg.data = toByteArray(msg.data);
  return encode(frame);
}

export function inFragments(text: string, mostBytes: number, id: string | number = '0'): string[] {
  if (text.length <= mostBytes) return [text];
  const total = Math.ceil(text.length / mostBytes);
  return Array.from({ length: total }, (_, num) => {
    const data = text.slice(num * mostBytes, (num + 1) * mostBytes);
    return escapeSlashes(JSON.stringify({ op: 'fragment', id, data, num, total }));
  });
}
