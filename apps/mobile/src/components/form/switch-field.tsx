import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { SwitchRow, type SwitchRowOptions } from '../switch-row';
import type { FieldProps } from './field';

/** With `requiresNetwork`, the switch can still be turned off while offline, so that the form can be saved. */
export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  requiresNetwork,
  ...rowProps
}: FieldProps<Values, Output> & SwitchRowOptions): ReactElement {
  const { field } = useController({ control, name });
  const isOn = field.value === true;
  return <SwitchRow {...rowProps} value={isOn} onChange={field.onChange} requiresNetwork={requiresNetwork && !isOn} />;
}
