import type { ReactElement } from 'react';
import { FormScreen } from '../../components/form/form-screen';
import { useRecordId } from '../../components/form/use-record-id';
import { Notice } from '../../components/notice';
import { IncomeFormFields, useIncomeForm } from './income-form';
import { useCreateIncome } from './queries';

export function NewIncomeScreen(): ReactElement {
  const id = useRecordId();
  const form = useIncomeForm();
  const createMutation = useCreateIncome();
  return (
    <FormScreen
      title="New income"
      form={form}
      submitLabel="Save income"
      onSubmit={async (fields, closeForm) => {
        await createMutation.mutateAsync({ body: { ...fields, id } });
        closeForm();
      }}
    >
      <Notice tone="info" message="Money that came into your wallet, or that paid an invoice, is already counted." />
      <IncomeFormFields control={form.control} />
    </FormScreen>
  );
}
