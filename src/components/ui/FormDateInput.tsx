import { Controller, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import type { CalendarDate, DateRange } from '@/types/common';

import { DateInput } from './DateInput';

interface FormDateInputProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, CalendarDate>;
  label: string;
  range: DateRange;
}

/** A `DateInput` bound to react-hook-form. */
export function FormDateInput<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormDateInputProps<Values, Output>) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <DateInput
          {...props}
          value={field.value}
          error={fieldState.error?.message}
          onChange={field.onChange}
        />
      )}
    />
  );
}
