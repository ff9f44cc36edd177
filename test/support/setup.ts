import { setMaxListeners } from 'node:events';

import { expect } from 'vitest';

// Every part of a robot listens to its one `closed` signal, and Node warns past ten.
setMaxListeners(100);

const bytesIn = ({ buffer, byteOffset, byteLength }: ArrayBufferView) =>
  Buffer.from(buffer, byteOffset, byteLength);

// Vitest takes seconds for each megabyte of a typed array. It still judges those that differ.
expect.addEqualityTesters([
  (one, other) =>
    (ArrayBuffer.isView(one) &&
      ArrayBuffer.isView(other) &&
      one.constructor === other.constructor &&
      bytesIn(one).equals(bytesIn(other))) ||
    undefined,
]);
