import { useMemo } from 'react';

import { BumpComparison } from '@/components/compare/BumpComparison';
import { EmptyComparison } from '@/components/compare/EmptyComparison';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useEntries } from '@/hooks/journal/useEntries';
import { useActivePregnancyView } from '@/hooks/pregnancy/usePregnancyView';
import { getDefaultPair, listPhotoOptions } from '@/lib/keepsake/photoOptions';

export default function CompareRoute() {
  const view = useActivePregnancyView();
  const entries = useEntries(view?.id);
  const options = useMemo(() => (view ? listPhotoOptions(view, entries) : []), [view, entries]);
  const defaultPair = getDefaultPair(options);

  if (!view) return <NotFoundScreen />;
  if (!defaultPair) return <EmptyComparison />;
  return <BumpComparison key={view.id} view={view} options={options} initialPair={defaultPair} />;
}
