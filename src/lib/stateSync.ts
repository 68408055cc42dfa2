import isEqual from 'lodash/isEqual';

import { createTaskQueue } from './taskQueue';

/**
 * Returns a function that reads the state and applies it, unless it equals the last applied state.
 * Calls run one at a time, and the call after a failure always applies.
 */
export function createStateSync<State extends object>(
  readState: () => State | Promise<State>,
  applyState: (state: State) => Promise<void>,
): () => Promise<void> {
  const enqueueTask = createTaskQueue();
  let appliedState: State | null = null;

  return () =>
    enqueueTask(async () => {
      const state = await readState();
      if (isEqual(state, appliedState)) return;
      appliedState = null;
      await applyState(state);
      appliedState = state;
    });
}
