const NAMES_LISTED = 3;

/** "A, B, C and 2 more", each name once. Empty for none. */
export function firstFew(names: readonly string[]): string {
  const distinct = [...new Set(names)];
  const more = distinct.length - NAMES_LISTED;
  return distinct.slice(0, NAMES_LISTED).join(', ') + (more > 0 ? ` and ${more} more` : '');
}
