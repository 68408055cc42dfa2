import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { BulletList } from '@/components/ui/BulletList';
import { CardHeading } from '@/components/ui/CardHeading';
import { EntranceView } from '@/components/ui/EntranceView';
import { Column } from '@/components/ui/Layout';
import { PageIntroduction } from '@/components/ui/PageIntroduction';
import { Screen } from '@/components/ui/Screen';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { ExportWritingButton } from './ExportWritingButton';
import { JournalCountTiles } from './JournalCountTiles';

interface ReportScreenProps {
  title: string;
  message: string;
  counts: { entryCount: number; photoCount: number; lostEntryCount: number };
  /** Describes the data that was not recovered intact. */
  notes: string[];
  onContinue(): void;
}

/** The result of a repair or a restore. With `notes`, the button follows them so they are read. */
export function ReportScreen({ title, message, counts, notes, onContinue }: ReportScreenProps) {
  const continueButton = <ActionButton label="Open my journal" size="large" onPress={onContinue} />;
  useAnnouncement(`${title}. ${message}`);

  return (
    <Screen footer={notes.length === 0 && continueButton}>
      <Column gap="lg" justify="center" style={{ flexGrow: 1 }}>
        <PageIntroduction illustration="open-notebook" title={title} message={message} />
        <EntranceView index={1}>
          <SurfaceCard>
            <CardHeading icon="check" tone="teal" title="In your journal" />
            <JournalCountTiles entryCount={counts.entryCount} photoCount={counts.photoCount} />
          </SurfaceCard>
        </EntranceView>
        {notes.length > 0 && (
          <EntranceView index={2}>
            <SurfaceCard>
              <CardHeading icon="info" tone="amber" title="Worth knowing" />
              <BulletList items={notes} tone="amber" />
              {counts.lostEntryCount > 0 && (
                <>
                  <AppText variant="caption" color="textMuted">
                    Export your writing now to keep whatever is left of the unreadable text.
                  </AppText>
                  <ExportWritingButton />
                </>
              )}
            </SurfaceCard>
          </EntranceView>
        )}
      </Column>
      {notes.length > 0 && continueButton}
    </Screen>
  );
}
