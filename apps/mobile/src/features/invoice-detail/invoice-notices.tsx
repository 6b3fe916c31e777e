import type { Invoice } from '@invoicing/contract/invoices';
import { formatMoneyShort } from '@invoicing/domain/format-money';
import type { ReactElement } from 'react';
import { Notice } from '../../components/notice';
import { useLinkTo } from '../../components/use-link-to';
import { WithholdingOffer } from '../adjustments/withholding-offer';

export function InvoiceNotices({ invoice }: { invoice: Invoice }): ReactElement {
  const linkTo = useLinkTo();
  const { replacementInvoiceId, overpaidMinor } = invoice;
  const creditId = invoice.payments.findLast((payment) => payment.source === 'wallet_credit')?.walletTransactionId;

  return (
    <>
      {replacementInvoiceId !== null && (
        <Notice
          tone="info"
          message="A corrected invoice replaced this one."
          action={{ label: 'Open', onPress: linkTo(`/invoices/${replacementInvoiceId}`) }}
        />
      )}
      {invoice.status === 'draft' && invoice.originalInvoiceId !== null && (
        <Notice tone="info" message="This is a correction. The original stays open until you send this." />
      )}
      {overpaidMinor > 0 && (
        <Notice
          tone="info"
          title={`${formatMoneyShort(overpaidMinor, invoice.currency)} overpaid`}
          message={`${invoice.clientName} has this much credit with you.`}
          action={
            creditId
              ? {
                  label: 'Move',
                  accessibilityLabel: 'Move to another invoice',
                  requiresNetwork: true,
                  onPress: linkTo(`/credits/${creditId}/edit`),
                }
              : undefined
          }
        />
      )}
      <WithholdingOffer invoice={invoice} />
    </>
  );
}
