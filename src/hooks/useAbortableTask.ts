import { useEffect, useRef } from 'react';

/** `abortTask` and unmounting abort the signal that `createTaskSignal` returned last. */
export function useAbortableTask() {
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function createTaskSignal(): AbortSignal {
    controllerRef.current = new AbortController();
    return controllerRef.current.signal;
  }

  return { createTaskSignal, abortTask: () => controllerRef.current?.abort() };
}
