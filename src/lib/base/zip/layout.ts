/*
 * ZIP as PKWARE's APPNOTE.TXT lays it out. fflate's own cannot pass 4 GB or 65,535 files, and finds
 * the end of a streamed file by a signature that a photo's bytes can hold by chance.
 */
export const SIGNATURES = {
  file: 0x04034b50,
  entry: 0x02014b50,
  end64: 0x06064b50,
  locator64: 0x07064b50,
  end: 0x06054b50,
} as const;

export const METHODS = { stored: 0, deflated: 8 } as const;

/** In a 32-bit field, this says that the value is among the ZIP64 ones. */
export const SEE_ZIP64 = 0xffffffff;
export const ZIP64_EXTRA_ID = 1;
