import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Columns } from '../../../components/columns';
import { AmountField } from '../../../components/form/amount-field';
import { DateField } from '../../../components/form/date-field';
import { CURRENCY_OPTIONS, SegmentedField } from '../../../components/form/segmented-field';
import { TextField } from '../../../components/form/text-field';
import { Notice } from '../../../components/notice';
import { ClientField } from '../../clients/client-field';
import { ProjectField } from '../../projects/project-field';
import type { InvoiceForm } from './invoice-form';
import { ItemFields } from './item-fields';
import { VatField } from './vat-field';

interface InvoiceFormFieldsProps {
  form: InvoiceForm;
  /** A correction keeps the original's client and currency. */
  isCorrection: boolean;
}

export function InvoiceFormFields({ form, isCorrection }: InvoiceFormFieldsProps): ReactElement {
  const { control } = form;
  const [currency, issueDate] = useWatch({ control, name: ['currency', 'issueDate'] });

  return (
    <>
      {isCorrection && (
        <Notice
          tone="info"
          message="Sending this voids the original invoice and moves its payments here. The old link and reference keep working."
        />
      )}
      <ClientField
        control={control}
        name="clientId"
        isDisabled={isCorrection}
        onSelect={() => {
          form.setValue('projectId', null);
        }}
      />
      {!isCorrection && (
        <SegmentedField control={control} name="currency" label="Currency" options={CURRENCY_OPTIONS} />
      )}
      <ItemFields control={control} currency={currency} />
      <Columns>
        <DateField control={control} name="issueDate" label="Issue date" />
        <DateField control={control} name="dueDate" label="Due date" minimumDate={issueDate} />
      </Columns>
      <VatField control={control} />
      <AmountField
        control={control}
        name="discountMinor"
        label="Discount"
        currency={currency}
        emptyValue={0}
        isOptional
      />
      <ProjectField
        control={control}
        name="projectId"
        clientFieldName="clientId"
        isOptional
        onSelect={(project) => {
          if (project) {
            form.setValue('clientId', project.clientId, { shouldValidate: true });
          }
        }}
      />
      <TextField
        control={control}
        name="notes"
        label="Notes"
        type="multiline"
        hint="Your client sees these."
        isOptional
      />
    </>
  );
}
