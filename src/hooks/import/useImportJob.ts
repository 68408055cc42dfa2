import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { PICKER_ERROR_MESSAGE } from '@/constants/messages';
import { useAbortableTask } from '@/hooks/useAbortableTask';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { describeError } from '@/lib/errors';
import {
  createImportJob,
  replaceResult,
  type ImportJob,
  type ImportResult,
} from '@/lib/import/importJob';
import { deletePickedFiles, runImport } from '@/lib/import/runImport';

export function useImportJob(pregnancyId: string) {
  const context = useAppContext();
  const [job, setJob] = useState<ImportJob | null>(null);
  const [status, setStatus] = useState<'idle' | 'importing' | 'stopping'>('idle');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { createTaskSignal, abortTask } = useAbortableTask();
  const pendingPhotos = useStore(context.stores.pendingImport, (state) => state.pickedPhotos);

  function startOperation(): AbortSignal {
    setErrorMessage(null);
    return createTaskSignal();
  }

  const importAction = useAction(
    async (initialJob: ImportJob) => {
      const signal = startOperation();
      setJob(initialJob);
      setStatus('importing');
      try {
        await runImport(context, initialJob, { pregnancyId, signal, onProgress: setJob });
      } finally {
        setStatus('idle');
      }
    },
    (error) => setErrorMessage(describeError(error, 'The import stopped. Please try again.')),
  );

  const pickAction = useAction(
    async () => {
      const signal = startOperation();
      const pickedPhotos = await context.services.photoPicker.pickPhotos();
      // The user can leave the screen while the picker is copying files.
      if (signal.aborted) await deletePickedFiles(context, pickedPhotos);
      else if (pickedPhotos.length > 0) await importAction.run(createImportJob(pickedPhotos));
    },
    (error) => setErrorMessage(describeError(error, PICKER_ERROR_MESSAGE)),
  );

  const importPendingPhotos = useEffectEvent(() => {
    context.stores.pendingImport.setState({ pickedPhotos: [] });
    void importAction.run(createImportJob(pendingPhotos));
  });
  useEffect(() => {
    if (pendingPhotos.length > 0) importPendingPhotos();
  }, [pendingPhotos]);

  const discardJob = useEffectEvent(() => {
    abortTask();
    if (job) void deletePickedFiles(context, job.remainingPhotos);
  });
  useEffect(() => () => discardJob(), []);

  return {
    job,
    status,
    errorMessage,
    isPicking: pickAction.isRunning,
    pickPhotos: pickAction.run,
    resumeImport: importAction.run,
    stopImport() {
      abortTask();
      setStatus((current) => (current === 'importing' ? 'stopping' : current));
    },
    updateResult: (result: ImportResult) =>
      setJob((current) => current && replaceResult(current, result)),
  };
}
