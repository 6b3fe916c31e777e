import type { Invoice } from '@invoicing/contract/invoices';
import { formatShortDate } from '@invoicing/domain/format-date';
import { formatMoney, formatMoneyShort } from '@invoicing/domain/format-money';
import { listTotalLines } from '@invoicing/domain/invoice-lines';
import type { ReactElement } from 'react';
import { Button } from '../../components/button';
import { ValueCard } from '../../components/card';
import { Columns } from '../../components/columns';
import { NoteCard } from '../../components/note-card';
import { ActionBar } from '../../components/screen/action-bar';
import { DetailScreen } from '../../components/screen/detail-screen';
import { QueryScreen } from '../../components/screen/query-screen';
import { SectionHeading } from '../../components/section-heading';
import { useIncreaseFeedback } from '../../components/use-increase-feedback';
import { useLinkTo } from '../../components/use-link-to';
import { ValueRow } from '../../components/value-row';
import { AdjustmentList } from '../adjustments/adjustment-list';
import { isOutstanding } from '../invoices/invoice-status';
import { useInvoice } from '../invoices/queries';
import { PaymentList } from '../payments/payment-list';
import { InvoiceBalance } from './invoice-balance';
import { InvoiceNotices } from './invoice-notices';
import { type InvoiceDelivery, useInvoiceDelivery } from './use-invoice-delivery';
import { useInvoiceMenu } from './use-invoice-menu';

export function InvoiceDetailScreen({ invoiceId }: { invoiceId: string }): ReactElement {
  const invoiceQuery = useInvoice(invoiceId);
  return (
    <QueryScreen title="Invoice" query={invoiceQuery}>
      {(invoice) => <InvoiceDetail key={invoice.id} invoice={invoice} />}
    </QueryScreen>
  );
}

function InvoiceDetail({ invoice }: { invoice: Invoice }): ReactElement {
  const linkTo = useLinkTo();
  const delivery = useInvoiceDelivery(invoice);
  const menu = useInvoiceMenu(invoice, delivery);
  useIncreaseFeedback(invoice.paidMinor);
  const { currency, projectId, projectName } = invoice;

  return (
    <DetailScreen
      title={invoice.number}
      menuActions={menu.actions}
      error={menu.error}
      footer={<InvoiceActions invoice={invoice} delivery={delivery} />}
    >
      <InvoiceBalance invoice={invoice} />
      <InvoiceNotices invoice={invoice} />
      <ValueCard>
        {invoice.items.map((item, index) => (
          <ValueRow
            key={index}
            label={item.description}
            caption={`${item.quantity} × ${formatMoneyShort(item.unitPriceMinor, currency)}`}
            value={formatMoney(item.amountMinor, currency)}
          />
        ))}
        {listTotalLines(invoice).map(({ label, amountMinor, isTotal }) => (
          <ValueRow key={label} label={label} value={formatMoney(amountMinor, currency)} isTotal={isTotal} />
        ))}
      </ValueCard>
      <PaymentList invoice={invoice} />
      <AdjustmentList invoice={invoice} />
      {isOutstanding(invoice) && (
        <>
          <SectionHeading title="Send a polite reminder" />
          <Columns>
            <Button
              label="E-mail"
              accessibilityLabel="E-mail a reminder"
              icon="mail-outline"
              variant="secondary"
              requiresNetwork
              onPress={delivery.emailReminder}
            />
            <Button
              label="Share"
              accessibilityLabel="Share a reminder"
              icon="chatbubble-outline"
              variant="secondary"
              onPress={delivery.shareReminder}
            />
          </Columns>
        </>
      )}
      <SectionHeading title="Details" />
      <ValueCard>
        <ValueRow label="Client" value={invoice.clientName} onPress={linkTo(`/clients/${invoice.clientId}`)} />
        {projectId !== null && projectName !== null && (
          <ValueRow label="Project" value={projectName} onPress={linkTo(`/projects/${projectId}`)} />
        )}
        <ValueRow label="Issued" value={formatShortDate(invoice.issueDate)} />
        <ValueRow label="Due" value={formatShortDate(invoice.dueDate)} />
        {invoice.sentAt !== null && (
          <ValueRow label="Reference" value={invoice.paymentReference} copyValue={invoice.paymentReference} />
        )}
      </ValueCard>
      <NoteCard title="Notes" text={invoice.notes} />
      {delivery.addressSheet}
    </DetailScreen>
  );
}

function InvoiceActions({ invoice, delivery }: { invoice: Invoice; delivery: InvoiceDelivery }): ReactElement | null {
  const linkTo = useLinkTo();
  const isDraft = invoice.status === 'draft';
  if (invoice.balanceDueMinor === 0) {
    return null;
  }
  return (
    <ActionBar>
      {isDraft ? (
        <Button
          label="Send"
          accessibilityLabel="Send by e-mail"
          icon="mail-outline"
          variant="secondary"
          requiresNetwork
          isLoading={delivery.pendingChannel === 'email'}
          onPress={delivery.sendByEmail}
        />
      ) : (
        <Button
          label="Mark paid"
          variant="secondary"
          requiresNetwork
          onPress={linkTo(`/payments/new?invoiceId=${invoice.id}`)}
        />
      )}
      <Button
        label="Share link"
        icon="share-outline"
        requiresNetwork={isDraft}
        isLoading={delivery.pendingChannel === 'link'}
        onPress={delivery.shareLink}
      />
    </ActionBar>
  );
}
