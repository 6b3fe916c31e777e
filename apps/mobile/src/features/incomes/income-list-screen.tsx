import type { ReactElement } from 'react';
import { EmptyState } from '../../components/empty-state';
import { FloatingButton } from '../../components/floating-button';
import { PaginatedList } from '../../components/paginated-list';
import { Screen } from '../../components/screen/screen';
import { useLinkTo } from '../../components/use-link-to';
import { IncomeRow } from './income-row';
import { useIncomes } from './queries';

export function IncomeListScreen(): ReactElement {
  const linkTo = useLinkTo();
  const incomesQuery = useIncomes();
  return (
    <Screen title="Other income">
      <PaginatedList
        query={incomesQuery}
        renderItem={(income) => <IncomeRow income={income} />}
        emptyState={
          <EmptyState
            icon="cash-outline"
            title="No other income"
            message="Add what you earned without an invoice and outside your wallet, so that your tax estimate is complete."
            action={{ label: 'Add income', onPress: linkTo('/incomes/new') }}
          />
        }
      />
      <FloatingButton accessibilityLabel="New income" onPress={linkTo('/incomes/new')} />
    </Screen>
  );
}
