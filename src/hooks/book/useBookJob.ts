import { useState } from 'react';

import { useAbortableTask } from '@/hooks/useAbortableTask';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import type { BookOptions } from '@/lib/book/bookOptions';
import { createBook, type BookFile } from '@/lib/book/createBook';
import { describeError } from '@/lib/errors';
import type { TaskProgress } from '@/lib/taskProgress';

const ERROR_MESSAGE = 'The book couldn’t be made. Your journal is safe. Please try again.';

type BookJobState =
  | { status: 'idle' }
  | { status: 'running'; progress: TaskProgress }
  | { status: 'failed'; message: string }
  | { status: 'done'; file: BookFile };

/** Creates one PDF at a time. Unmounting cancels the job. */
export function useBookJob() {
  const { services } = useAppContext();
  const [state, setState] = useState<BookJobState>({ status: 'idle' });
  const { createTaskSignal, abortTask } = useAbortableTask();

  const createAction = useAction(async (options: BookOptions) => {
    const signal = createTaskSignal();
    const onProgress = (progress: TaskProgress) => setState({ status: 'running', progress });
    try {
      const file = await createBook(services, options, { signal, onProgress });
      if (file) setState({ status: 'done', file });
    } catch (error) {
      if (signal.aborted) return;
      setState({ status: 'failed', message: describeError(error, ERROR_MESSAGE) });
    }
  });

  /** Cancels a running job, or discards the result of a finished one. */
  function resetJob() {
    abortTask();
    setState({ status: 'idle' });
  }

  // `isBusy` stays true after a cancellation, until the current step has finished.
  return { state, isBusy: createAction.isRunning, startJob: createAction.run, resetJob };
}
