import { formatMoney } from '@invoicing/domain/format-money';
import type { ReactElement } from 'react';
import { formatDay } from '../../components/format-day';
import { joinDetails } from '../../components/format-text';
import { ListRow } from '../../components/list-row';
import { ListSection } from '../../components/list-section';
import { useLinkTo } from '../../components/use-link-to';
import { useClientPayments } from './queries';

export function ClientPayments({ clientId }: { clientId: string }): ReactElement {
  const linkTo = useLinkTo();
  const paymentsQuery = useClientPayments(clientId);
  return (
    <ListSection
      title="Payments"
      query={paymentsQuery}
      emptyMessage="No payments yet."
      renderItem={({ invoiceId, invoiceNumber, date, currency, amountMinor, amountNgnKobo }) => (
        <ListRow
          avatar={{ icon: 'arrow-down' }}
          title={invoiceNumber}
          subtitle={joinDetails(formatDay(date), currency !== 'NGN' && formatMoney(amountMinor, currency))}
          value={formatMoney(amountNgnKobo)}
          onPress={linkTo(`/invoices/${invoiceId}`)}
        />
      )}
    />
  );
}
