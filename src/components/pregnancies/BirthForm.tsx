import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';

import { ActionButton } from '@/components/ui/ActionButton';
import { CardHeading } from '@/components/ui/CardHeading';
import { FormDateInput } from '@/components/ui/FormDateInput';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { IllustrationBadge } from '@/components/ui/Illustration';
import { Column, Row } from '@/components/ui/Layout';
import { PageHeader } from '@/components/ui/PageHeader';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { useExitGuard } from '@/hooks/useExitGuard';
import { useStoredData } from '@/hooks/useStoredData';
import { useToday } from '@/hooks/useToday';
import { createBirthSchema, getInitialBirthValues } from '@/lib/pregnancy/birthForm';
import type { PregnancyView } from '@/lib/pregnancy/pregnancyView';
import { updatePregnancy } from '@/lib/pregnancy/savePregnancy';

export function BirthForm({ view }: { view: PregnancyView }) {
  const context = useAppContext();
  const today = useToday();
  const units = useStoredData((data) => data.settings.units);
  const isMetric = units === 'metric';
  const dateRange = { startDate: view.lmpDate, endDate: today };
  const { control, formState, handleSubmit } = useForm({
    defaultValues: getInitialBirthValues(view, today, units),
    resolver: standardSchemaResolver(createBirthSchema(dateRange, units)),
  });
  const disableExitGuard = useExitGuard(formState.isDirty);

  const saveAction = useAction(
    handleSubmit(async (birth) => {
      await updatePregnancy(context, view.id, { outcome: birth });
      disableExitGuard();
      router.dismissTo('/');
    }),
  );

  return (
    <FormScreen
      header={<PageHeader title="The baby has arrived" />}
      footer={<ActionButton label="Save" size="large" onPress={saveAction.run} />}
    >
      <IllustrationBadge source="baby-booties" size={128} />
      <SurfaceCard>
        <FormDateInput control={control} name="date" label="Date of birth" range={dateRange} />
        <FormTextField
          control={control}
          name="name"
          label="Name (optional)"
          characterLimit={MAX_NAME_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
        />
      </SurfaceCard>
      <SurfaceCard>
        <CardHeading icon="heart" tone="rose" title="Size at birth (optional)" />
        <Row gap="md" align="flex-start">
          <Column fill>
            <FormTextField
              control={control}
              name="weight"
              label={isMetric ? 'Weight (g)' : 'Weight (lb)'}
              inputMode={isMetric ? 'numeric' : 'decimal'}
            />
          </Column>
          {!isMetric && (
            <Column fill>
              <FormTextField control={control} name="ounces" label="Ounces" inputMode="decimal" />
            </Column>
          )}
        </Row>
        <FormTextField
          control={control}
          name="bodyLength"
          label={isMetric ? 'Length (cm)' : 'Length (in)'}
          inputMode="decimal"
        />
      </SurfaceCard>
    </FormScreen>
  );
}
