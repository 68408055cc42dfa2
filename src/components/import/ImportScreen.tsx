import { useImportExitGuard } from '@/hooks/import/useImportExitGuard';
import { useImportJob } from '@/hooks/import/useImportJob';
import type { PregnancyView } from '@/lib/pregnancy/pregnancyView';

import { ImportIntro } from './ImportIntro';
import { ImportProgress } from './ImportProgress';
import { ImportSummary } from './ImportSummary';

export function ImportScreen({ view }: { view: PregnancyView }) {
  const { job, status, errorMessage, isPicking, ...actions } = useImportJob(view.id);
  useImportExitGuard(isPicking || status !== 'idle');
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
