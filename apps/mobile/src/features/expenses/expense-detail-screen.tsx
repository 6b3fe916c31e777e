import type { Expense } from '@invoicing/contract/expenses';
import { CATEGORY_LABELS } from '@invoicing/domain/expense-category';
import { formatShortDate } from '@invoicing/domain/format-date';
import type { ReactElement } from 'react';
import { Button } from '../../components/button';
import { ValueCard } from '../../components/card';
import { Columns } from '../../components/columns';
import { getLatestError } from '../../components/get-latest-error';
import { NairaValueRow } from '../../components/naira-value-row';
import { NoteCard } from '../../components/note-card';
import { Notice } from '../../components/notice';
import { ActionBar } from '../../components/screen/action-bar';
import { DetailScreen } from '../../components/screen/detail-screen';
import { QueryScreen } from '../../components/screen/query-screen';
import { useDeleteAction } from '../../components/screen/use-delete-action';
import { Summary } from '../../components/summary';
import { useLinkTo } from '../../components/use-link-to';
import { ValueRow } from '../../components/value-row';
import { ExpenseImages } from '../receipt-images/expense-images';
import { CATEGORY_ICONS } from './categories';
import { getExpenseBadge } from './expense-row';
import { useDeleteExpense, useExpense, useKeepExpense } from './queries';

export function ExpenseDetailScreen({ expenseId }: { expenseId: string }): ReactElement {
  const expenseQuery = useExpense(expenseId);
  return (
    <QueryScreen title="Expense" query={expenseQuery}>
      {(expense) => <ExpenseDetail expense={expense} />}
    </QueryScreen>
  );
}

function ExpenseDetail({ expense }: { expense: Expense }): ReactElement {
  const linkTo = useLinkTo();
  const keepMutation = useKeepExpense();
  const deleteMutation = useDeleteExpense();
  const params = { id: expense.id };
  const deleteAction = useDeleteAction({
    recordName: 'Expense',
    message:
      expense.source === 'external'
        ? 'Its receipt photos are deleted too.'
        : 'Its receipt photos are deleted too. The transfer stays in your wallet history.',
    deleteRecord: (callbacks) => {
      deleteMutation.mutate({ params }, callbacks);
    },
  });

  return (
    <DetailScreen
      title="Expense"
      menuActions={[{ ...deleteAction, isHidden: expense.status === 'pending' }]}
      error={getLatestError([keepMutation, deleteMutation])}
      footer={
        <ActionBar>
          <Button label="Edit" icon="create-outline" requiresNetwork onPress={linkTo(`/expenses/${expense.id}/edit`)} />
        </ActionBar>
      }
    >
      <Summary
        avatar={{ icon: CATEGORY_ICONS[expense.category] }}
        amountMinor={expense.amountMinor}
        currency={expense.currency}
        badge={getExpenseBadge(expense)}
      />
      {expense.status === 'needs_review' && (
        <Notice
          tone="warning"
          title="Did you pay this another way?"
          message="The transfer didn't go through, so this isn't in your totals. Keep it only if you paid outside the app."
        >
          <Columns>
            <Button label="Delete it" variant="secondary" requiresNetwork onPress={deleteAction.onPress} />
            <Button
              label="Keep it"
              requiresNetwork
              isLoading={keepMutation.isPending}
              onPress={() => {
                keepMutation.mutate({ params });
              }}
            />
          </Columns>
        </Notice>
      )}
      <NoteCard title="Note" text={expense.note} />
      <ExpenseValues expense={expense} />
      <ExpenseImages expense={expense} />
    </DetailScreen>
  );
}

function ExpenseValues({ expense }: { expense: Expense }): ReactElement {
  const linkTo = useLinkTo();
  const links = [
    { label: 'Vendor', value: expense.vendorName, path: '/vendors', id: expense.vendorId },
    { label: 'Client', value: expense.clientName, path: '/clients', id: expense.clientId },
    { label: 'Project', value: expense.projectName, path: '/projects', id: expense.projectId },
    { label: 'Transfer', value: 'View', path: '/transfers', id: expense.walletTransactionId },
  ];
  return (
    <ValueCard>
      <ValueRow label="Date" value={formatShortDate(expense.date)} />
      <ValueRow
        label="Category"
        caption={expense.isCapitalAsset ? 'Spread over five years for tax' : undefined}
        value={CATEGORY_LABELS[expense.category]}
      />
      <NairaValueRow record={expense} />
      {links.map(
        ({ label, value, path, id }) =>
          id !== null &&
          value !== null && <ValueRow key={label} label={label} value={value} onPress={linkTo(`${path}/${id}`)} />,
      )}
    </ValueCard>
  );
}
