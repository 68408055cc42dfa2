import { EmptyView } from '@/components/ui/EmptyView';
import { Screen } from '@/components/ui/Screen';
import type { PregnancyView } from '@/lib/pregnancy/pregnancyView';

import { PregnancyLinks } from './PregnancyLinks';
import { TodayHeader } from './TodayHeader';
import { WriteEntryButton } from './WriteEntryButton';

export function QuietScreen({ view }: { view: PregnancyView }) {
  return (
    <Screen header={<TodayHeader title="Today" />}>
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
