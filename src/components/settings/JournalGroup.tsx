import { router } from 'expo-router';

import { openBook } from '@/components/journal/journalRoutes';
import { ListGroup } from '@/components/ui/ListGroup';
import { LinkRow } from '@/components/ui/ListRow';
import { useStoredData } from '@/hooks/useStoredData';

export function JournalGroup() {
  const activePregnancyId = useStoredData((data) => data.pregnancyList.activePregnancyId);

  return (
    <ListGroup title="Your journal">
      <LinkRow
        icon="calendar"
        tone="rose"
        title="Pregnancies"
        description="Names, dates and past journals"
        onPress={() => router.navigate('/pregnancies')}
      />
      {activePregnancyId !== null && (
        <LinkRow
          icon="book-open"
          tone="terracotta"
          title="Make a book"
          description="Your journal as a PDF to print"
          onPress={() => openBook(activePregnancyId)}
        />
      )}
      <LinkRow
        icon="archive"
        tone="teal"
        title="Back up and restore"
        description="Every word and photo in one file"
        onPress={() => router.navigate('/backup')}
      />
    </ListGroup>
  );
}
