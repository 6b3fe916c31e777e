import type { Income } from '@invoicing/contract/incomes';
import { formatMoney } from '@invoicing/domain/format-money';
import type { ReactElement } from 'react';
import { formatDay } from '../../components/format-day';
import { joinDetails } from '../../components/format-text';
import { ListRow } from '../../components/list-row';
import { useLinkTo } from '../../components/use-link-to';

export function IncomeRow({ income }: { income: Income }): ReactElement {
  const linkTo = useLinkTo();
  const subtitle = joinDetails(
    formatDay(income.date),
    income.currency !== 'NGN' && formatMoney(income.amountNgnKobo),
    income.isRateEstimated && 'rate estimated',
  );
  return (
    <ListRow
      avatar={{ icon: 'cash-outline' }}
      title={income.note ?? income.clientName ?? 'Income'}
      subtitle={subtitle}
      value={formatMoney(income.amountMinor, income.currency)}
      onPress={linkTo(`/incomes/${income.id}/edit`)}
    />
  );
}
