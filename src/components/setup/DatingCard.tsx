import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { CardHeading } from '@/components/ui/CardHeading';
import { DateInput } from '@/components/ui/DateInput';
import { FieldContainer } from '@/components/ui/FieldContainer';
import { FormTextField } from '@/components/ui/FormTextField';
import { Column, Row } from '@/components/ui/Layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { SPACING } from '@/constants/theme';
import type { PregnancyDetails, SetupValues } from '@/lib/pregnancy/setupForm';
import type { DateType } from '@/types/pregnancy';

const PRIMARY_DATE_TYPES = [
  { value: 'due', label: 'Due date' },
  { value: 'conception', label: 'Conception' },
  { value: 'lmp', label: 'Last period' },
] as const;

const CLINICAL_DATE_TYPES = [
  { value: 'ivf', label: 'IVF transfer' },
  { value: 'scan', label: 'Scan result' },
] as const;

const EMBRYO_AGES = [
  { value: 3, label: 'Day 3' },
  { value: 5, label: 'Day 5' },
];

const DATE_LABELS: Record<DateType, string> = {
  due: 'Your due date',
  conception: 'Day of conception',
  lmp: 'First day of your last period',
  ivf: 'Day of the transfer',
  scan: 'Day of the scan',
};

interface DatingCardProps {
  control: Control<SetupValues, unknown, PregnancyDetails>;
  dateError: string | undefined;
}

export function DatingCard({ control, dateError }: DatingCardProps) {
  const { value: dateType, onChange: setDateType } = useController({
    control,
    name: 'dateType',
  }).field;
  const { value: enteredDate, onChange: setEnteredDate } = useController({
    control,
    name: 'enteredDate',
  }).field;
  const { value: embryoAgeDays, onChange: setEmbryoAgeDays } = useController({
    control,
    name: 'embryoAgeDays',
  }).field;
  const [showsClinicalTypes, setShowsClinicalTypes] = useState(
    dateType === 'ivf' || dateType === 'scan',
  );

  return (
    <SurfaceCard>
      <CardHeading icon="calendar" tone="teal" title="Which date do you know?" />
      <Column gap="xs">
        <SegmentedControl
          label="Date type"
          options={PRIMARY_DATE_TYPES}
          value={dateType}
          onChange={setDateType}
        />
        {showsClinicalTypes && (
          <SegmentedControl
            label="More date types"
            options={CLINICAL_DATE_TYPES}
            value={dateType}
            onChange={setDateType}
          />
        )}
      </Column>
      <DateInput
        label={DATE_LABELS[dateType]}
        value={enteredDate}
        error={dateError}
        onChange={setEnteredDate}
      />
      {dateType === 'ivf' && (
        <FieldContainer label="Embryo’s age at the transfer">
          <SegmentedControl
            label="Embryo’s age"
            options={EMBRYO_AGES}
            value={embryoAgeDays}
            onChange={setEmbryoAgeDays}
          />
        </FieldContainer>
      )}
      {dateType === 'scan' && (
        <Row gap="md" align="flex-start">
          <Column fill>
            <FormTextField
              control={control}
              name="scanWeeks"
              label="Weeks it showed"
              inputMode="numeric"
            />
          </Column>
          <Column fill>
            <FormTextField
              control={control}
              name="scanDays"
              label="Plus days"
              placeholder="0"
              inputMode="numeric"
            />
          </Column>
        </Row>
      )}
      {!showsClinicalTypes && (
        <ActionButton
          label="Use an IVF or scan date"
          variant="text"
          size="small"
          onPress={() => setShowsClinicalTypes(true)}
          style={styles.moreButton}
        />
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  moreButton: { marginTop: -SPACING.xs, marginBottom: -SPACING.md },
});
