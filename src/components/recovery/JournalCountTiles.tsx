import { Row } from '@/components/ui/Layout';
import { StatTile } from '@/components/ui/StatTile';

interface JournalCountTilesProps {
  entryCount: number;
  photoCount: number;
}

export function JournalCountTiles({ entryCount, photoCount }: JournalCountTilesProps) {
  return (
    <Row gap="sm" align="stretch">
      <StatTile
        value={entryCount.toLocaleString()}
        label={entryCount === 1 ? 'entry' : 'entries'}
      />
      <StatTile value={photoCount.toLocaleString()} label={photoCount === 1 ? 'photo' : 'photos'} />
    </Row>
  );
}
