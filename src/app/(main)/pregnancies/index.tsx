import { router } from 'expo-router';

import { PregnancyCard } from '@/components/pregnancies/PregnancyCard';
import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyView } from '@/components/ui/EmptyView';
import { IconButton } from '@/components/ui/IconButton';
import { PageHeader } from '@/components/ui/PageHeader';
import { Screen } from '@/components/ui/Screen';
import { useIsAppQuiet } from '@/hooks/pregnancy/usePregnancyView';
import { useStoredData } from '@/hooks/useStoredData';
import { useToday } from '@/hooks/useToday';
import { listPregnancyViews } from '@/lib/pregnancy/pregnancyView';

const ADD_ACTION = {
  label: 'Add a pregnancy',
  icon: 'plus',
  onPress: () => router.navigate('/setup'),
} as const;

export default function PregnanciesRoute() {
  const pregnancyList = useStoredData((data) => data.pregnancyList);
  const views = listPregnancyViews(pregnancyList, useToday());
  // While quiet, adding stays possible through a plain header button, without an invitation.
  const isQuiet = useIsAppQuiet();

  return (
    <Screen
      header={
        <PageHeader title="Pregnancies" actions={isQuiet && <IconButton {...ADD_ACTION} />} />
      }
      footer={!isQuiet && <ActionButton {...ADD_ACTION} />}
    >
      {views.length === 0 && (
        <EmptyView
          illustration="seedling"
          title="No pregnancies yet"
          message="Each one you add gets a journal of its own."
        />
      )}
      {views.map((view) => (
        <PregnancyCard key={view.id} view={view} />
      ))}
    </Screen>
  );
}
