import { useMemo, useState } from 'react';

import { KeepsakeComposer } from '@/components/keepsake/KeepsakeComposer';
import { Row } from '@/components/ui/Layout';
import { PageHeader } from '@/components/ui/PageHeader';
import { useContentContext } from '@/hooks/content/useContentContext';
import { buildComparisonContent } from '@/lib/keepsake/comparisonContent';
import type { PhotoOption, PhotoPair } from '@/lib/keepsake/photoOptions';
import type { PregnancyView } from '@/lib/pregnancy/pregnancyView';

import { PhotoSlot } from './PhotoSlot';

interface BumpComparisonProps {
  view: PregnancyView;
  /** In chronological order. */
  options: PhotoOption[];
  initialPair: PhotoPair;
}

export function BumpComparison({ view, options, initialPair }: BumpComparisonProps) {
  const contentContext = useContentContext(view);
  const [pair, setPair] = useState(initialPair);
  const content = useMemo(
    () => buildComparisonContent(contentContext, pair),
    [contentContext, pair],
  );
  const latestFirstOptions = useMemo(() => [...options].reverse(), [options]);

  return (
    <KeepsakeComposer
      header={<PageHeader title="Compare photos" />}
      content={content}
      selection={pair}
      subject="comparison"
      initialFormatId="post"
    >
      <Row gap="sm">
        <PhotoSlot side="left" pair={pair} options={options} onChange={setPair} />
        <PhotoSlot side="right" pair={pair} options={latestFirstOptions} onChange={setPair} />
      </Row>
    </KeepsakeComposer>
  );
}
