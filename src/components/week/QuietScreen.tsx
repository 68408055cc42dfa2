import { SettingsButton } from '@/components/shell/SettingsButton';
import { EmptyView } from '@/components/ui/EmptyView';
import { PageHeader } from '@/components/ui/PageHeader';
import { Screen } from '@/components/ui/Screen';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@/lib/dates/formatDate';
import type { PregnancyView } from '@/lib/pregnancy/pregnancyView';

import { PregnancyLinks } from './PregnancyLinks';
import { WriteEntryButton } from './WriteEntryButton';

export function QuietScreen({ view }: { view: PregnancyView }) {
  const today = useToday();
  return (
    <Screen
      header={
        <PageHeader
          navigation="none"
          caption={formatDate(today, 'weekday')}
          title="Today"
          actions={<SettingsButton />}
        />
      }
    >
      {view.phase === 'ended' ? (
        <EmptyView
          illustration="forget-me-not"
          title="Take all the time you need"
          message="Weekly updates have stopped. Your words and photos are safe here."
        />
      ) : (
        <EmptyView
          illustration="teacup"
          title="Updates are paused"
          message="Plumlet will stay quiet for as long as you like. Your journal is still open."
        />
      )}
      <WriteEntryButton view={view} />
      <PregnancyLinks />
    </Screen>
  );
}
