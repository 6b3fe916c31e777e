import { convertPercentToRate, convertRateToPercent } from '@invoicing/domain/decimal';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { FieldFrame } from '../../../components/form/field';
import { Input } from '../../../components/input';
import { SwitchRow } from '../../../components/switch-row';
import { Text } from '../../../components/text';
import type { InvoiceForm } from './invoice-form';

const STANDARD_VAT_PERCENT = '7.5';
const PERCENT_PATTERN = /^\d{1,3}(\.\d*)?$/;

/** The user types a percentage, and the form holds a rate. */
export function VatField({ control }: Pick<InvoiceForm, 'control'>): ReactElement {
  const { field, fieldState } = useController({ control, name: 'vatRate' });
  const [percentText, setPercentText] = useState(() =>
    Number(field.value) > 0 ? convertRateToPercent(field.value ?? '0') : null,
  );

  function changePercent(text: string | null): void {
    setPercentText(text);
    const percent = text ?? '0';
    // An empty rate fails validation.
    field.onChange(PERCENT_PATTERN.test(percent) ? convertPercentToRate(percent.replace(/\.$/, '')) : '');
  }

  return (
    <>
      <SwitchRow
        label="Charge VAT"
        value={percentText !== null}
        onChange={(isOn) => {
          changePercent(isOn ? STANDARD_VAT_PERCENT : null);
        }}
      />
      {percentText !== null && (
        <FieldFrame label="VAT rate" errorMessage={fieldState.error?.message}>
          <Input
            aria-label="VAT rate"
            keyboardType="decimal-pad"
            value={percentText}
            onChangeText={changePercent}
            hasError={fieldState.invalid}
            trailing={<Text variant="bodyStrong">%</Text>}
          />
        </FieldFrame>
      )}
    </>
  );
}
