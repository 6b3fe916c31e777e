import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { Option } from '../option';
import { OptionSheet } from '../sheet/option-sheet';
import type { FieldProps } from './field';
import { PickerInput, type PickerOptions } from './picker-input';

interface SelectFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output>, PickerOptions {
  options: readonly Option<unknown>[];
  /** Makes the sheet searchable. */
  searchPlaceholder?: string;
}

/** Chooses one of `options`, which are all in memory. Paginated records use RecordField. */
export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  searchPlaceholder,
  ...pickerProps
}: SelectFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <PickerInput
      {...pickerProps}
      valueText={options.find((option) => option.value === field.value)?.label}
      errorMessage={fieldState.error?.message}
      onClear={() => {
        field.onChange(null);
      }}
      renderPicker={(closePicker) => (
        <OptionSheet
          title={pickerProps.label}
          options={options}
          value={field.value}
          searchPlaceholder={searchPlaceholder}
          onChange={field.onChange}
          onClose={closePicker}
        />
      )}
    />
  );
}
