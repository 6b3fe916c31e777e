import { CURRENCIES } from '@invoicing/domain/currency';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { Option } from '../option';
import { SegmentedControl } from '../segmented-control';
import { FieldFrame, type FieldProps } from './field';

export const CURRENCY_OPTIONS = CURRENCIES.map((currency) => ({ value: currency, label: currency }));

interface SegmentedFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** Two to four options with short labels. */
  options: readonly Option<unknown>[];
}

export function SegmentedField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...frameProps
}: SegmentedFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame {...frameProps} errorMessage={fieldState.error?.message}>
      <SegmentedControl
        accessibilityLabel={frameProps.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
