import { router } from 'expo-router';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { IllustratedText } from '@/components/ui/IllustratedText';
import { PageHeader } from '@/components/ui/PageHeader';
import { Screen } from '@/components/ui/Screen';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { SPACING } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useToday } from '@/hooks/useToday';
import type { PregnancyView } from '@/lib/pregnancy/pregnancyView';
import { updatePregnancy } from '@/lib/pregnancy/savePregnancy';

const CONFIRMATIONS = {
  ended: {
    title: 'Stop the weekly updates?',
    message: 'Sizes, the countdown and reminders will stop now. Nothing is deleted.',
    confirmLabel: 'Stop updates',
  },
  paused: {
    title: 'Pause the weekly updates?',
    message: 'Sizes, the countdown and reminders will stop until you turn them back on.',
    confirmLabel: 'Pause now',
  },
  expecting: {
    title: 'Resume the weekly updates?',
    message: 'Sizes and the countdown will come back, and reminders if you had them on.',
    confirmLabel: 'Resume now',
  },
};

function ChoiceCard({
  onPress,
  ...props
}: ComponentProps<typeof IllustratedText> & { onPress(): void }) {
  return (
    <SurfaceCard onPress={onPress} style={styles.card}>
      <IllustratedText {...props} />
    </SurfaceCard>
  );
}

export function OutcomeChoices({ view }: { view: PregnancyView }) {
  const context = useAppContext();
  const today = useToday();
  const requestConfirmation = useConfirmation();

  const chooseAction = useAction(async (type: keyof typeof CONFIRMATIONS) => {
    if (!(await requestConfirmation(CONFIRMATIONS[type]))) return;

    // The weeks stay where an earlier choice stopped them.
    const date = view.countdown ? today : view.dateRange.endDate;
    await updatePregnancy(context, view.id, {
      outcome: type === 'expecting' ? { type } : { type, date },
    });
    router.dismissTo('/');
  });

  return (
    <Screen header={<PageHeader title="Update my pregnancy" />}>
      <AppText color="textMuted" style={styles.introduction}>
        Whatever you choose, your journal is kept and you can change your mind later.
      </AppText>
      {view.phase !== 'ended' && (
        <ChoiceCard
          illustration="baby-booties"
          title={view.birth ? 'Edit the birth details' : 'The baby has arrived'}
          message="The day, and a name, weight and length if you like."
          onPress={() => router.navigate('/birth')}
        />
      )}
      {view.phase !== 'ended' && (
        <ChoiceCard
          illustration="forget-me-not"
          title="The pregnancy has ended"
          message="Updates stop. We won’t ask you anything."
          onPress={() => chooseAction.run('ended')}
        />
      )}
      {view.phase !== 'paused' && (
        <ChoiceCard
          illustration="teacup"
          title="Pause updates"
          message="A little quiet, for any reason and as long as you need."
          onPress={() => chooseAction.run('paused')}
        />
      )}
      {view.phase !== 'expecting' && (
        <ChoiceCard
          illustration="calendar"
          title="Resume weekly updates"
          message="Undo this and go back to the weekly guide."
          onPress={() => chooseAction.run('expecting')}
        />
      )}
      <ActionButton
        label="Edit name and dates"
        icon="calendar"
        variant="text"
        onPress={() => router.navigate({ pathname: '/setup', params: { pregnancyId: view.id } })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: SPACING.xs },
  card: { padding: SPACING.lg },
});
