import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyView } from '@/components/ui/EmptyView';
import { EntranceView } from '@/components/ui/EntranceView';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { PageHeader } from '@/components/ui/PageHeader';
import { Screen } from '@/components/ui/Screen';
import { formatDate } from '@/lib/dates/formatDate';
import type { PregnancyView } from '@/lib/pregnancy/pregnancyView';

interface ImportIntroProps {
  view: PregnancyView;
  errorMessage: string | null;
  isPicking: boolean;
  onPick(): void;
}

export function ImportIntro({ view, errorMessage, isPicking, onPick }: ImportIntroProps) {
  const idleLabel = errorMessage ? 'Try again' : 'Choose photos';
  const startDate = formatDate(view.entryDateRange.startDate, 'longWithYear');

  return (
    <Screen
      header={<PageHeader title="Import photos" />}
      footer={
        <>
          {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
          <ActionButton
            label={isPicking ? 'Opening your photos…' : idleLabel}
            icon={errorMessage ? 'refresh-cw' : 'image'}
            size="large"
            isLoading={isPicking}
            onPress={onPick}
          />
        </>
      }
    >
      <EmptyView
        illustration="photo-prints"
        title="Bring in your photos"
        message="Choose lots at once. Each one finds its own day in your journal."
      />
      <EntranceView>
        <ListGroup>
          <ListRow
            icon="calendar"
            tone="teal"
            title="Sorted by the day taken"
            description={`From ${startDate} onward.`}
          />
          <ListRow
            icon="copy"
            tone="amber"
            title="No doubles"
            description="Photos you’ve added are skipped."
          />
          <ListRow
            icon="lock"
            tone="rose"
            title="Nothing is uploaded"
            description="Your originals stay as they are."
          />
        </ListGroup>
      </EntranceView>
    </Screen>
  );
}
