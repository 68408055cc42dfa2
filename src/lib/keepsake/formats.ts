export const MAX_KEEPSAKE_PHOTO_COUNT = 4;

/** Sizes are in pixels of the exported file. */
export const KEEPSAKE_FORMATS = {
  story: { name: 'Story', width: 1080, height: 1920 },
  square: { name: 'Square', width: 1080, height: 1080 },
  post: { name: 'Post', width: 1080, height: 1350 },
};

export type FormatId = keyof typeof KEEPSAKE_FORMATS;

export const FORMAT_IDS = Object.keys(KEEPSAKE_FORMATS) as FormatId[];
