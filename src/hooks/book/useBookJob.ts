import { useEffect, useRef, useState } from 'react';

import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import type { BookOptions } from '@/lib/book/bookOptions';
import { createBook, type BookFile, type BookProgress } from '@/lib/book/createBook';
import { describeError } from '@/lib/errors';

const FAILURE_MESSAGE = 'The book couldn’t be made. Your journal is safe. Please try again.';

export type BookJobState =
  | { status: 'idle' }
  | { status: 'running'; progress: BookProgress }
  | { status: 'failed'; message: string }
  | { status: 'done'; file: BookFile };

/** Creates one PDF at a time. Unmounting cancels the job. */
export function useBookJob() {
  const { services } = useAppContext();
  const [state, setState] = useState<BookJobState>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const creation = useAction(
    async (options: BookOptions) => {
      controllerRef.current = new AbortController();
      const file = await createBook(services, options, {
        signal: controllerRef.current.signal,
        onProgress: (progress) => setState({ status: 'running', progress }),
      });
      if (file) setState({ status: 'done', file });
    },
    (error) => {
      if (controllerRef.current?.signal.aborted) return;
      setState({ status: 'failed', message: describeError(error, FAILURE_MESSAGE) });
    },
  );

  /** Cancels a running job, or discards the result of a finished one. */
  function resetJob() {
    controllerRef.current?.abort();
    setState({ status: 'idle' });
  }

  // `isBusy` stays true after a cancellation, until the current step has finished.
  return { state, isBusy: creation.isRunning, startJob: creation.run, resetJob };
}
