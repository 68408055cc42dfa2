import { AppText } from '@/components/ui/AppText';
import { CardHeading } from '@/components/ui/CardHeading';
import { Column } from '@/components/ui/Layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import type { BookOptions } from '@/lib/book/bookOptions';
import type { Paper } from '@/lib/book/paper';
import { MAX_VOLUME_PHOTO_COUNT, type Volume } from '@/lib/book/volumes';
import { formatJournalCounts } from '@/lib/journal/journalCounts';

import { VolumePicker } from './VolumePicker';

const PAPER_OPTIONS = [
  { value: 'letter', label: 'US Letter' },
  { value: 'a4', label: 'A4' },
] as const;

interface BookOptionsCardProps {
  options: BookOptions;
  volumes: Volume[];
  onSelectVolume(volume: Volume): void;
  onSelectPaper(paper: Paper): void;
}

export function BookOptionsCard({
  options: { volume, paper },
  volumes,
  onSelectVolume,
  onSelectPaper,
}: BookOptionsCardProps) {
  const hasSeveralVolumes = volumes.length > 1;
  const limitText = `One book holds up to ${MAX_VOLUME_PHOTO_COUNT} photos`;

  return (
    <SurfaceCard>
      <CardHeading
        icon="book-open"
        tone="terracotta"
        title={hasSeveralVolumes ? 'One trimester at a time' : 'Your whole journal'}
      />
      <AppText color="textMuted">
        {hasSeveralVolumes
          ? `${limitText}, so your journal comes as ${volumes.length} books.`
          : `${formatJournalCounts(volume.entries, 'and')} in a PDF to print or keep. ${limitText}.`}
      </AppText>
      {hasSeveralVolumes && (
        <VolumePicker volumes={volumes} selectedVolume={volume} onSelect={onSelectVolume} />
      )}
      <Column gap="xs">
        <AppText variant="caption" color="textMuted">
          Paper size
        </AppText>
        <SegmentedControl
          label="Paper size"
          options={PAPER_OPTIONS}
          value={paper}
          onChange={onSelectPaper}
        />
      </Column>
    </SurfaceCard>
  );
}
