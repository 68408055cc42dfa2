import { useWatch } from 'react-hook-form';

import { ActionButton } from '@/components/ui/ActionButton';
import { CardHeading } from '@/components/ui/CardHeading';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { PageHeader } from '@/components/ui/PageHeader';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { useSetupForm } from '@/hooks/pregnancy/useSetupForm';
import { useToday } from '@/hooks/useToday';
import { validateDating } from '@/lib/pregnancy/dating';
import type { PregnancyView } from '@/lib/pregnancy/pregnancyView';

import { DatingCard } from './DatingCard';
import { SetupPreview } from './SetupPreview';

export function SetupForm({ editedView }: { editedView: PregnancyView | null }) {
  const today = useToday();
  const { form, saveAction } = useSetupForm(editedView);
  const { control } = form;
  const values = useWatch({ control, compute: (currentValues) => currentValues });
  const dating = validateDating(values, today, editedView?.pregnancy);
  const showsDateError = values.enteredDate !== null || form.formState.isSubmitted;
  const dateError =
    showsDateError && !dating.isValid && dating.field === 'enteredDate'
      ? dating.message
      : undefined;

  return (
    <FormScreen
      header={<PageHeader title="Your pregnancy" />}
      footer={
        <ActionButton
          label={editedView ? 'Save changes' : 'Start my journal'}
          size="large"
          onPress={saveAction.run}
        />
      }
    >
      <DatingCard control={control} dateError={dateError} />
      {(!editedView || editedView.countdown) && (
        <SetupPreview lmpDate={dating.isValid ? dating.lmpDate : null} />
      )}
      <SurfaceCard>
        <CardHeading icon="smile" tone="terracotta" title="Make it yours" />
        <FormTextField
          control={control}
          name="babyName"
          label="Baby’s name or nickname (optional)"
          characterLimit={MAX_NAME_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="label"
          label="Label (optional)"
          placeholder="Such as “Our first”"
          characterLimit={MAX_NAME_LENGTH}
        />
      </SurfaceCard>
    </FormScreen>
  );
}
