import type { Income } from '@invoicing/contract/incomes';
import type { ReactElement } from 'react';
import { FormScreen } from '../../components/form/form-screen';
import type { CloseForm } from '../../components/form/use-discard-guard';
import { NairaValueRow } from '../../components/naira-value-row';
import type { MenuAction } from '../../components/screen/action-menu';
import { QueryScreen } from '../../components/screen/query-screen';
import { useConfirmation } from '../../components/use-confirmation';
import { IncomeFormFields, useIncomeForm } from './income-form';
import { useDeleteIncome, useIncome, useUpdateIncome } from './queries';

export function EditIncomeScreen({ incomeId }: { incomeId: string }): ReactElement {
  const incomeQuery = useIncome(incomeId);
  return (
    <QueryScreen title="Edit income" query={incomeQuery}>
      {(income) => <IncomeEditor income={income} />}
    </QueryScreen>
  );
}

function IncomeEditor({ income }: { income: Income }): ReactElement {
  const form = useIncomeForm(income);
  const confirmFirst = useConfirmation();
  const updateMutation = useUpdateIncome();
  const deleteMutation = useDeleteIncome();
  const params = { id: income.id };

  function listMenuActions(closeForm: CloseForm): MenuAction[] {
    const onPress = confirmFirst(
      {
        title: 'Delete this income?',
        message: 'It will leave your tax estimate.',
        confirmLabel: 'Delete',
        isDestructive: true,
      },
      () => {
        deleteMutation.mutate(
          { params },
          {
            onSuccess: () => {
              closeForm();
            },
          },
        );
      },
    );
    return [{ label: 'Delete', icon: 'trash-outline', isDestructive: true, requiresNetwork: true, onPress }];
  }

  return (
    <FormScreen
      title="Edit income"
      menuActions={listMenuActions}
      error={deleteMutation.error}
      form={form}
      submitLabel="Save changes"
      onSubmit={async (body, closeForm) => {
        await updateMutation.mutateAsync({ params, body });
        closeForm();
      }}
    >
      <IncomeFormFields control={form.control} />
      <NairaValueRow record={income} />
    </FormScreen>
  );
}
