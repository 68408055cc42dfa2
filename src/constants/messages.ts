/** The picker rejects the whole selection when one cloud photo cannot be downloaded. */
export const PICKER_ERROR_MESSAGE =
  'Your photos couldn’t be opened. If they are stored in the cloud, check your connection and try again.';
