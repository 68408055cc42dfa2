/** How the stand-ins respond. The first value of each option is its default. */
export const DEV_OPTIONS = {
  purchase: ['purchased', 'cancelled', 'refused', 'pending', 'offline', 'unavailable', 'slow'],
  ownsPro: ['no', 'yes'],
  camera: ['granted', 'denied'],
  photoLibrary: ['granted', 'denied'],
  notifications: ['granted', 'denied'],
  picker: ['succeeds', 'rejects'],
  disk: ['available', 'full'],
  authentication: ['succeeds', 'fails', 'noPasscode'],
} as const;

export type DevOptionName = keyof typeof DEV_OPTIONS;

export function setDevOption(name: string, value: string): void {
  localStorage.setItem(`dev.${name}`, value);
}

export function getDevOption<Name extends DevOptionName>(
  name: Name,
): (typeof DEV_OPTIONS)[Name][number] {
  const storedValue = localStorage.getItem(`dev.${name}`);
  return DEV_OPTIONS[name].find((value) => value === storedValue) ?? DEV_OPTIONS[name][0];
}

/** Applies options given in the address, such as `?camera=denied`. */
export function applyQueryOptions(query: URLSearchParams): void {
  for (const [name, value] of query) {
    if (name in DEV_OPTIONS) setDevOption(name, value);
  }
}
