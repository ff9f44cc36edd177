import { escapeUTF8 } from 'entities/escape';

import type { Crop } from '../capture/crop';
import type { CapturedImage } from '../model/photo';

export interface PhotoPart {
  photo: CapturedImage;
  /** Shown small, and only this much of it. */
  crop?: Crop;
}

/** A page in parts: finished HTML, and the photos that are read in as it is written. */
export type Markup = readonly ({ html: string } | PhotoPart)[];

/** A page is made a row or a card at a time, so that a long one never holds the thread. */
export type Pieces = Generator<Markup, void, void>;

type Value = string | number | false | null | Markup | readonly Markup[];

function toMarkup(value: Value | undefined): Markup {
  if (value === undefined || value === null || value === false) return [];
  return typeof value === 'object' ? value.flat() : [{ html: escapeUTF8(String(value)) }];
}

/** Every text put into the template is escaped, so a user's words cannot become a tag. */
export function markup(template: TemplateStringsArray, ...values: Value[]): Markup {
  return template.flatMap((html, index) => [{ html }, ...toMarkup(values[index])]);
}
