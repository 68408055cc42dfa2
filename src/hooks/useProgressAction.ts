import throttle from 'lodash/throttle';
import { useState } from 'react';

import { describeStorageError } from '@/lib/recovery/recoveryMessages';
import { TaskAbortedError, type TaskOptions, type TaskProgress } from '@/lib/taskProgress';

import { useAbortableTask } from './useAbortableTask';
import { useAction } from './useAction';

const PROGRESS_INTERVAL_MS = 100;

/** `useAction` for a long task, with progress and cancellation. Unmounting cancels the task. */
export function useProgressAction<Result>(
  task: (options: TaskOptions) => Promise<Result>,
  fallbackErrorMessage: string,
) {
  const [progress, setProgress] = useState<TaskProgress | null>(null);
  const [outcome, setOutcome] = useState<{ result?: Result; errorMessage?: string }>({});
  const { createTaskSignal, abortTask } = useAbortableTask();

  const action = useAction(async () => {
    const signal = createTaskSignal();
    const onProgress = throttle(setProgress, PROGRESS_INTERVAL_MS);
    setOutcome({});
    try {
      setOutcome({ result: await task({ signal, onProgress }) });
    } catch (error) {
      if (error instanceof TaskAbortedError) return;
      setOutcome({ errorMessage: describeStorageError(error, fallbackErrorMessage) });
    } finally {
      onProgress.cancel();
      setProgress(null);
    }
  });

  return { ...action, ...outcome, progress, cancel: abortTask };
}
