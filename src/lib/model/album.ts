import type { CapturedImage } from './photo';

/** Photos that are looked through together. */
export type Album =
  | { kind: 'run'; id: string }
  /** By its step id, across runs: its references, and those that were taken at its waypoint. */
  | { kind: 'capture'; id: string }
  | { kind: 'manual' }
  | { kind: 'references' };

/** The one album that every photo is in. */
export function homeAlbumOf({ runId, kind }: Pick<CapturedImage, 'runId' | 'kind'>): Album {
  if (runId !== null) return { kind: 'run', id: runId };
  return { kind: kind === 'reference' ? 'references' : 'manual' };
}

export function albumKey(album: Album): string {
  return 'id' in album ? `${album.kind}/${album.id}` : album.kind;
}
