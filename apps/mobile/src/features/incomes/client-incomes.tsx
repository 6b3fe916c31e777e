import type { ReactElement } from 'react';
import { ListSection } from '../../components/list-section';
import { getLoadedItems } from '../../components/pagination';
import { IncomeRow } from './income-row';
import { useIncomes } from './queries';

/** Renders nothing for a client who has paid only through invoices. */
export function ClientIncomes({ clientId }: { clientId: string }): ReactElement | null {
  const incomesQuery = useIncomes(clientId);
  if (getLoadedItems(incomesQuery).length === 0) {
    return null;
  }
  return (
    <ListSection
      title="Paid without an invoice"
      query={incomesQuery}
      renderItem={(income) => <IncomeRow income={income} />}
      emptyMessage=""
    />
  );
}
