import type { Dial } from '../base/socket';
import type { Imaging } from '../capture/imaging';
import type { Storage } from '../db/storage';

export interface KeyValues {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** What a phone, a browser or a Node program supplies. The clock comes with `storage`. */
export interface Device {
  storage: Storage;
  /** For what must be kept even where the database cannot be written. */
  keyValues: KeyValues;
  dial: Dial;
  imaging: Imaging;
  /**
   * The robot's own computer. It often keeps UTC, so each schedule goes by the zone in which it was
   * set. It is always at the same robot, so closing a session disarms none.
   */
  isOnboard?: boolean;
}
