export const MAX_TITLE_LENGTH = 80;
export const MAX_BODY_LENGTH = 5000;
export const MAX_NAME_LENGTH = 40;

/** Limits adding photos in the editor. An import can put more in one entry. */
export const MAX_EDITOR_PHOTO_COUNT = 10;
export const MAX_PHOTO_MEGABYTES = 100;
export const MAX_PHOTO_MEGAPIXELS = 110;
