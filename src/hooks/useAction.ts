import { useRef, useState } from 'react';

import { useErrorSnackbar } from './useSnackbar';

const DEFAULT_ERROR_MESSAGE = 'That couldn’t be saved. Please try again.';

/**
 * Wraps an asynchronous user action. `run` does nothing while the action is running, so a double
 * tap acts once. An error goes to `onError`, or by default to the snackbar.
 */
export function useAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<void>,
  onError?: (error: unknown) => void,
) {
  const showError = useErrorSnackbar(DEFAULT_ERROR_MESSAGE);
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the state update has rendered.
  const isRunningRef = useRef(false);

  async function run(...parameters: Parameters): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...parameters);
    } catch (error) {
      if (onError) onError(error);
      else showError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
