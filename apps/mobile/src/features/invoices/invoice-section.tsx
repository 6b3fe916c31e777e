import type { ReactElement } from 'react';
import { ListSection } from '../../components/list-section';
import { useLinkTo } from '../../components/use-link-to';
import { InvoiceRow } from './invoice-row';
import { type InvoiceFilter, useInvoices } from './queries';

export function InvoiceSection({ clientId, projectId }: Pick<InvoiceFilter, 'clientId' | 'projectId'>): ReactElement {
  const linkTo = useLinkTo();
  const invoicesQuery = useInvoices({ clientId, projectId });
  return (
    <ListSection
      title="Invoices"
      action={
        clientId === undefined
          ? undefined
          : { label: 'New invoice', onPress: linkTo(`/invoices/new?clientId=${clientId}`) }
      }
      query={invoicesQuery}
      renderItem={(invoice) => <InvoiceRow invoice={invoice} />}
      emptyMessage="No invoices yet."
    />
  );
}
