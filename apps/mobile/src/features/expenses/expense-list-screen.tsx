import type { Period } from '@invoicing/domain/dates';
import { type ReactElement, useState } from 'react';
import { EmptyState, NoMatches } from '../../components/empty-state';
import { FilterChips } from '../../components/filter-chips';
import { FloatingButton } from '../../components/floating-button';
import type { Option } from '../../components/option';
import { PaginatedList } from '../../components/paginated-list';
import { getLoadedItems } from '../../components/pagination';
import { getCurrentMonth, PeriodSelector } from '../../components/period-selector';
import { TabScreen } from '../../components/screen/tab-screen';
import { SectionHeading } from '../../components/section-heading';
import { useLinkTo } from '../../components/use-link-to';
import { RejectedImageNotices } from '../receipt-images/rejected-image-notices';
import { useSpending } from '../spending/queries';
import { SpendingChart } from '../spending/spending-chart';
import { CATEGORY_OPTIONS } from './categories';
import { ExpenseRow, QueuedExpenseRow } from './expense-row';
import { type ExpenseFilter, useExpensesWithQueued } from './queries';

const NO_FILTER: ExpenseFilter = {};
const FILTER_OPTIONS: Option<ExpenseFilter>[] = [
  { value: NO_FILTER, label: 'All' },
  { value: { source: 'wallet_transfer' }, label: 'From wallet' },
  { value: { source: 'external' }, label: 'Paid elsewhere' },
  { value: { status: 'needs_review' }, label: 'To review' },
  ...CATEGORY_OPTIONS.map(({ value, label }) => ({ value: { category: value }, label })),
];

export function ExpenseListScreen(): ReactElement {
  const linkTo = useLinkTo();
  const [period, setPeriod] = useState<Period>(getCurrentMonth);
  const [filter, setFilter] = useState(NO_FILTER);
  const expensesQuery = useExpensesWithQueued(filter);
  const spending = useSpending({ ...period, groupBy: 'category' }).data;
  const hasNoExpenses = filter === NO_FILTER && getLoadedItems(expensesQuery).length === 0;

  return (
    <TabScreen title="Expenses" headerRight={<PeriodSelector value={period} onChange={setPeriod} />}>
      <PaginatedList
        query={expensesQuery}
        header={
          <>
            <RejectedImageNotices />
            {!hasNoExpenses && (
              <>
                {spending && <SpendingChart spending={spending} period={period} />}
                <SectionHeading title="All expenses" action={{ label: 'Breakdown', onPress: linkTo('/spending') }} />
                <FilterChips accessibilityLabel="Filter" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
              </>
            )}
          </>
        }
        renderItem={(item) => ('body' in item ? <QueuedExpenseRow entry={item} /> : <ExpenseRow expense={item} />)}
        emptyState={
          hasNoExpenses ? (
            <EmptyState
              icon="receipt-outline"
              title="No expenses yet"
              message="What you spend on your work lowers your tax."
              action={{ label: 'Log your first expense', onPress: linkTo('/expenses/new') }}
            />
          ) : (
            <NoMatches />
          )
        }
      />
      <FloatingButton accessibilityLabel="New expense" onPress={linkTo('/expenses/new')} />
    </TabScreen>
  );
}
