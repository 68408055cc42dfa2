import { useImportJob } from '@/hooks/import/useImportJob';
import { useExitGuard } from '@/hooks/useExitGuard';
import type { PregnancyView } from '@/lib/pregnancy/pregnancyView';

import { ImportIntro } from './ImportIntro';
import { ImportProgress } from './ImportProgress';
import { ImportSummary } from './ImportSummary';

const EXIT_CONFIRMATION = {
  title: 'Stop importing?',
  message: 'The photos imported so far stay in your journal.',
  confirmLabel: 'Stop and leave',
  cancelLabel: 'Keep importing',
};

export function ImportScreen({ view }: { view: PregnancyView }) {
  const { job, status, errorMessage, isPicking, ...actions } = useImportJob(view.id);
  useExitGuard(isPicking || status !== 'idle', { confirmation: EXIT_CONFIRMATION });
  const sharedProps = { view, errorMessage, isPicking, onPick: actions.pickPhotos };

  if (!job) return <ImportIntro {...sharedProps} />;
  if (status !== 'idle') {
    return (
      <ImportProgress job={job} isStopping={status === 'stopping'} onStop={actions.stopImport} />
    );
  }
  return (
    <ImportSummary
      {...sharedProps}
      job={job}
      onResume={() => actions.resumeImport(job)}
      onResultChange={actions.updateResult}
    />
  );
}
