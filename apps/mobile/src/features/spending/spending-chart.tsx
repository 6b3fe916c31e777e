import type { Spending } from '@invoicing/contract/spending';
import type { Period } from '@invoicing/domain/dates';
import type { ReactElement } from 'react';
import { Card } from '../../components/card';
import { DonutChart } from '../../components/charts/donut-chart';
import { formatPeriod } from '../../components/period-selector';
import { Text } from '../../components/text';

export function SpendingChart({ spending, period }: { spending: Spending; period: Period }): ReactElement {
  if (spending.groups.length === 0) {
    return (
      <Card>
        <Text color="textMuted">Nothing spent in {formatPeriod(period)}.</Text>
      </Card>
    );
  }
  return (
    <DonutChart
      totalLabel="Spent"
      slices={spending.groups.map(({ name, amountNgnKobo }) => ({ label: name ?? 'Other', amountKobo: amountNgnKobo }))}
    />
  );
}
