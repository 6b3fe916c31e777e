import type { Spending, SpendingQuery } from '@invoicing/contract/spending';
import { getPeriodRange, type Period } from '@invoicing/domain/dates';
import { formatMoney } from '@invoicing/domain/format-money';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ValueCard } from '../../components/card';
import { EmptyState } from '../../components/empty-state';
import { EstimatedRateNote } from '../../components/footnote';
import type { Option } from '../../components/option';
import { formatPeriod, getCurrentMonth, PeriodSelector } from '../../components/period-selector';
import { ProgressBar } from '../../components/progress-bar';
import { QueryBoundary } from '../../components/query-boundary';
import { DetailScreen } from '../../components/screen/detail-screen';
import { SegmentedControl } from '../../components/segmented-control';
import { Summary } from '../../components/summary';
import { useLinkTo } from '../../components/use-link-to';
import { ValueRow } from '../../components/value-row';
import { SPACING } from '../../theme/metrics';
import { useSpending } from './queries';

type Grouping = SpendingQuery['groupBy'];

const GROUPING_OPTIONS: Option<Grouping>[] = [
  { value: 'category', label: 'Category' },
  { value: 'vendor', label: 'Vendor' },
  { value: 'client', label: 'Client' },
  { value: 'project', label: 'Project' },
];
const FILTER_NAMES: Record<Grouping, string> = {
  category: 'category',
  vendor: 'vendorId',
  client: 'clientId',
  project: 'projectId',
};

export function SpendingScreen(): ReactElement {
  const linkTo = useLinkTo();
  const [period, setPeriod] = useState<Period>(getCurrentMonth);
  const [groupBy, setGroupBy] = useState<Grouping>('category');
  const spendingQuery = useSpending({ ...period, groupBy });

  function renderGroup({ key, name, amountNgnKobo }: Spending['groups'][number], totalNgnKobo: number): ReactElement {
    const title = name ?? `No ${groupBy}`;
    const params = { ...getPeriodRange(period), title, status: 'paid', [FILTER_NAMES[groupBy]]: key };
    return (
      <View key={key ?? 'none'} style={styles.group}>
        <ValueRow
          label={title}
          value={formatMoney(amountNgnKobo)}
          onPress={key === null ? undefined : linkTo({ pathname: '/spending/expenses', params })}
        />
        <ProgressBar
          accessibilityLabel={`Share of ${title}`}
          color="expenseSeries"
          fraction={amountNgnKobo / totalNgnKobo}
        />
      </View>
    );
  }

  return (
    <DetailScreen title="Where your money goes">
      <SegmentedControl
        accessibilityLabel="Group by"
        options={GROUPING_OPTIONS}
        value={groupBy}
        onChange={setGroupBy}
      />
      <PeriodSelector value={period} onChange={setPeriod} />
      <QueryBoundary query={spendingQuery}>
        {({ groups, totalNgnKobo, isRateEstimated }) =>
          groups.length === 0 ? (
            <EmptyState
              icon="pie-chart-outline"
              title={`Nothing spent in ${formatPeriod(period)}`}
              message="Choose another period, or log an expense."
              action={{ label: 'Log an expense', onPress: linkTo('/expenses/new') }}
            />
          ) : (
            <>
              <Summary label="You spent" amountMinor={totalNgnKobo} />
              <ValueCard>{groups.map((group) => renderGroup(group, totalNgnKobo))}</ValueCard>
              {isRateEstimated && <EstimatedRateNote />}
            </>
          )
        }
      </QueryBoundary>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  group: { paddingBottom: SPACING.sm },
});
