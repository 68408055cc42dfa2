import { useMemo, useState } from 'react';

import { PageHeader } from '@/components/ui/PageHeader';
import { useContentContext } from '@/hooks/content/useContentContext';
import { useEntries } from '@/hooks/journal/useEntries';
import { formatEmptyTitle } from '@/lib/journal/filterEntries';
import { buildKeepsakeContent } from '@/lib/keepsake/content';
import {
  getDefaultSelection,
  listScopePhotoOptions,
  type PhotoOption,
} from '@/lib/keepsake/photoOptions';
import { formatScope, type KeepsakeScope } from '@/lib/keepsake/scope';
import type { PregnancyView } from '@/lib/pregnancy/pregnancyView';

import { KeepsakeComposer } from './KeepsakeComposer';
import { PhotoStrip } from './PhotoStrip';
import { ScopePicker } from './ScopePicker';

interface KeepsakeBuilderProps {
  view: PregnancyView;
  initialScope: KeepsakeScope;
}

export function KeepsakeBuilder({ view, initialScope }: KeepsakeBuilderProps) {
  const contentContext = useContentContext(view);
  const entries = useEntries(view.id);
  const [scope, setScope] = useState(initialScope);
  const [customSelection, setCustomSelection] = useState<PhotoOption[] | null>(null);

  const content = useMemo(
    () => buildKeepsakeContent(contentContext, scope),
    [contentContext, scope],
  );
  const options = useMemo(
    () => listScopePhotoOptions(view, entries, scope),
    [view, entries, scope],
  );
  const selection = useMemo(
    () => customSelection ?? getDefaultSelection(options, scope),
    [customSelection, options, scope],
  );

  function changeScope(selectedScope: KeepsakeScope) {
    setScope(selectedScope);
    setCustomSelection(null);
  }

  return (
    <KeepsakeComposer
      header={
        <PageHeader
          title="Keepsake"
          actions={<ScopePicker view={view} scope={scope} onChange={changeScope} />}
        />
      }
      content={content}
      selection={selection}
      subject={formatScope(scope)}
      initialFormatId="story"
    >
      <PhotoStrip
        key={formatScope(scope)}
        options={options}
        selection={selection}
        emptyMessage={formatEmptyTitle('photos', scope.type === 'birth' ? { type: 'all' } : scope)}
        onChange={setCustomSelection}
      />
    </KeepsakeComposer>
  );
}
