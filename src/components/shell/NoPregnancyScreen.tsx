import { router } from 'expo-router';

import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyView } from '@/components/ui/EmptyView';
import { PageHeader } from '@/components/ui/PageHeader';
import { Screen } from '@/components/ui/Screen';
import { useIsAppQuiet } from '@/hooks/pregnancy/usePregnancyView';
import { useStoredData } from '@/hooks/useStoredData';

import { SettingsButton } from './SettingsButton';

/** The content of each tab while no pregnancy is active. */
export function NoPregnancyScreen({ title }: { title: string }) {
  const isQuiet = useIsAppQuiet();
  const hasArchive = useStoredData((data) => data.pregnancyList.pregnancies.length > 0);
  const archiveButton = (
    <ActionButton
      label="Open past journals"
      variant="tonal"
      onPress={() => router.navigate('/pregnancies')}
    />
  );

  return (
    <Screen header={<PageHeader navigation="none" title={title} actions={<SettingsButton />} />}>
      {isQuiet ? (
        <EmptyView
          illustration="keepsake-box"
          title="Safely put away"
          message="Every word and photo is kept, whenever you want them."
        >
          {archiveButton}
        </EmptyView>
      ) : (
        <EmptyView
          illustration="seedling"
          title="Ready when you are"
          message="Add one date to see this week’s size and start your journal."
        >
          <ActionButton
            label="Start a pregnancy"
            icon="plus"
            onPress={() => router.navigate('/setup')}
          />
          {hasArchive && archiveButton}
        </EmptyView>
      )}
    </Screen>
  );
}
