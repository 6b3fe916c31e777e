import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import type { Option } from '../option';
import { OptionSheet } from '../sheet/option-sheet';
import type { FieldProps } from './field';
import { PickerInput, type PickerOptions } from './picker-input';

interface SelectFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output>, PickerOptions {
  options: readonly Option<unknown>[];
  /** Makes the sheet searchable. */
  searchPlaceholder?: string;
  /** Called after the user chooses another option. */
  onSelect?: () => void;
}

/** Chooses one of `options`, which are all in memory. Paginated records use RecordField. */
export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  searchPlaceholder,
  onSelect,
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
          onChange={(value) => {
            if (value !== field.value) {
              field.onChange(value);
              onSelect?.();
            }
          }}
          onClose={closePicker}
        />
      )}
    />
  );
}
