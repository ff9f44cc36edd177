export const gallerySize = {
  /** The column beside the photos: the albums, or a photo's details. */
  side: 264,
  narrowSide: 224,
  cover: 64,
  narrowCover: 48,
  /** The least width of a photo in the grid. */
  tile: 150,
  tabletTile: 190,
  sheetTile: 104,
  check: 24,
  placeMap: 150,
  tabletPlaceMap: 240,
  note: 84,
  chart: 120,
  tabletChart: 240,
  /** Review's columns. */
  keypad: 270,
  narrowKeypad: 240,
  tabletKeypad: 340,
  keypadHeight: 280,
  history: 180,
  narrowHistory: 132,
  factName: 52,
} as const;
