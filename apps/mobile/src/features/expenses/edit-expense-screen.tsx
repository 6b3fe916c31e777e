import type { Expense } from '@invoicing/contract/expenses';
import type { ReactElement } from 'react';
import { FormScreen } from '../../components/form/form-screen';
import { QueryScreen } from '../../components/screen/query-screen';
import { useInitialEntry } from '../../session/use-outbox';
import { ExpenseFormFields, useExpenseForm } from './expense-form';
import { NewExpenseScreen } from './new-expense-screen';
import { useExpense, useUpdateExpense } from './queries';

export function EditExpenseScreen({ expenseId }: { expenseId: string }): ReactElement {
  const entry = useInitialEntry('expense', expenseId);
  return entry ? <NewExpenseScreen entry={entry} /> : <SyncedExpenseScreen expenseId={expenseId} />;
}

function SyncedExpenseScreen({ expenseId }: { expenseId: string }): ReactElement {
  const expenseQuery = useExpense(expenseId);
  return (
    <QueryScreen title="Edit expense" query={expenseQuery}>
      {(expense) => <ExpenseEditor expense={expense} />}
    </QueryScreen>
  );
}

function ExpenseEditor({ expense }: { expense: Expense }): ReactElement {
  const form = useExpenseForm(expense);
  const updateMutation = useUpdateExpense();
  return (
    <FormScreen
      title="Edit expense"
      form={form}
      submitLabel="Save changes"
      onSubmit={async (body, closeForm) => {
        await updateMutation.mutateAsync({ params: { id: expense.id }, body });
        closeForm();
      }}
    >
      <ExpenseFormFields form={form} isAmountFixed={expense.source === 'wallet_transfer'} />
    </FormScreen>
  );
}
