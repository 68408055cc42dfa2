import { JournalCountTiles } from '@/components/recovery/JournalCountTiles';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { useToday } from '@/hooks/useToday';
import type { Manifest } from '@/lib/backup/backupFormat';
import { formatDateRange } from '@/lib/dates/formatDate';
import { countPhotos } from '@/lib/journal/journalCounts';
import { getPregnancyTitle } from '@/lib/pregnancy/pregnancyTitles';
import { listPregnancyViews } from '@/lib/pregnancy/pregnancyView';

export function BackupContentsCard({ manifest }: { manifest: Manifest }) {
  const { entries } = manifest;
  const views = listPregnancyViews({ ...manifest, pendingDeletionIds: [] }, useToday());

  return (
    <SurfaceCard>
      {views.map((view) => (
        <Row key={view.id} gap="md">
          <IconTile icon="book-open" tone="terracotta" />
          <Column fill>
            <AppText variant="label">{getPregnancyTitle(view)}</AppText>
            <AppText variant="caption" color="textMuted">
              {formatDateRange(view.dateRange, 'shortWithYear')}
            </AppText>
          </Column>
        </Row>
      ))}
      <JournalCountTiles entryCount={entries.length} photoCount={countPhotos(entries)} />
    </SurfaceCard>
  );
}
