import { formatShortDate } from '@invoicing/domain/format-date';
import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useDependencies } from '../../dependencies';
import { getToday } from '../format-day';
import { type FieldProps, getFieldText } from './field';
import { PickerInput, type PickerOptions } from './picker-input';

interface DateFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output>, PickerOptions {
  minimumDate?: string;
  maximumDate?: string;
}

/** The form value is a date in the format YYYY-MM-DD. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  minimumDate,
  maximumDate,
  ...pickerProps
}: DateFieldProps<Values, Output>): ReactElement {
  const { DatePicker } = useDependencies();
  const { field, fieldState } = useController({ control, name });
  const date = getFieldText(field.value);

  return (
    <PickerInput
      {...pickerProps}
      icon="calendar-outline"
      valueText={date === '' ? undefined : formatShortDate(date)}
      errorMessage={fieldState.error?.message}
      onClear={() => {
        field.onChange(null);
      }}
      renderPicker={(closePicker) => (
        <DatePicker
          title={pickerProps.label}
          value={date === '' ? (minimumDate ?? getToday()) : date}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onSelect={(selectedDate) => {
            closePicker();
            field.onChange(selectedDate);
          }}
          onCancel={closePicker}
        />
      )}
    />
  );
}
