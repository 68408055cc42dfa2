import { readdirSync } from 'node:fs';

import { openApp } from './actions.mjs';

const STATES_DIRECTORY = new URL('../states/', import.meta.url);

const stateModules = await Promise.all(
  readdirSync(STATES_DIRECTORY).map((fileName) => import(new URL(fileName, STATES_DIRECTORY))),
);

/** Every screen and state, as `{ name, url, prepare? }`. */
export const SCREEN_STATES = stateModules.flatMap((stateModule) => stateModule.default);

export async function openScreenState(page, { url, prepare }) {
  await openApp(page, url);
  await prepare?.(page);
}
