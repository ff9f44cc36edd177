export const gallerySize = {
  /** The column beside the photos: the albums, or a photo's details. */
  side: 264,
  narrowSide: 224,
  cover: 64,
  narrowCover: 48,
  /** The least width of a photo in the grid. */
  tile: 150,
  tabletTile: 190,
  check: 24,
  placeMap: 150,
  factName: 52,
} as const;
