import type { ReactElement } from 'react';
import { EmptyState } from '../../components/empty-state';
import { useLinkTo } from '../../components/use-link-to';

export function NoInvoices(): ReactElement {
  const linkTo = useLinkTo();
  return (
    <EmptyState
      icon="document-text-outline"
      title="No invoices yet"
      message="Send your client a link. They pay by bank transfer and get a receipt."
      action={{ label: 'Create your first invoice', onPress: linkTo('/invoices/new') }}
    />
  );
}
