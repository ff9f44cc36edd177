import { fromByteArray } from 'base64-js';
import { strToU8 } from 'fflate';

import { rgbPng } from '../picture/png';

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

export function inFragments(text: string, mostBytes: number, id: string | number = '0'): string[] {
  if (text.length <= mostBytes) return [text];
  const total = Math.ceil(text.length / mostBytes);
  return Array.from({ length: total }, (_, num) => {
    const data = text.slice(num * mostBytes, (num + 1) * mostBytes);
    return escapeSlashes(JSON.stringify({ op: 'fragment', id, data, num, total }));
  });
}
