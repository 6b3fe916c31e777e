import type { Invoice } from '@invoicing/contract/invoices';
import { getLatestError } from '../../components/get-latest-error';
import type { MenuAction } from '../../components/screen/action-menu';
import { useDeleteAction } from '../../components/screen/use-delete-action';
import { useConfirmation } from '../../components/use-confirmation';
import { useLinkTo } from '../../components/use-link-to';
import { isOutstanding } from '../invoices/invoice-status';
import { useDeleteInvoice, useInvoicePdf, useVoidInvoice } from '../invoices/queries';
import type { InvoiceDelivery } from './use-invoice-delivery';

export function useInvoiceMenu(invoice: Invoice, delivery: InvoiceDelivery): { actions: MenuAction[]; error: unknown } {
  const linkTo = useLinkTo();
  const confirmFirst = useConfirmation();
  const pdf = useInvoicePdf();
  const voidMutation = useVoidInvoice();
  const deleteMutation = useDeleteInvoice();
  const { id, status } = invoice;
  const params = { id };
  const pdfInput = { params, fileName: `Invoice ${invoice.number}.pdf` };
  const isSettled = !isOutstanding(invoice);
  const isDeletable =
    status === 'draft' || (status === 'void' && invoice.payments.length + invoice.adjustments.length === 0);

  const deleteAction = useDeleteAction({
    recordName: 'Invoice',
    message: "Its link stops working. You can't undo this.",
    deleteRecord: (callbacks) => {
      deleteMutation.mutate({ params }, callbacks);
    },
  });
  const confirmVoid = confirmFirst(
    {
      title: 'Void this invoice?',
      message: "Your client will see that it is cancelled. Its payments stay in your income. You can't undo this.",
      confirmLabel: 'Void',
      isDestructive: true,
    },
    () => {
      voidMutation.mutate({ params });
    },
  );

  const onlineActions: MenuAction[] = [
    { label: 'Edit', icon: 'create-outline', isHidden: status !== 'draft', onPress: linkTo(`/invoices/${id}/edit`) },
    { label: 'Send by e-mail', icon: 'mail-outline', isHidden: isSettled, onPress: delivery.sendByEmail },
    {
      label: 'View PDF',
      icon: 'document-text-outline',
      onPress: () => {
        pdf.viewFile(pdfInput);
      },
    },
    {
      label: 'Share PDF',
      icon: 'share-outline',
      onPress: () => {
        pdf.shareFile(pdfInput);
      },
    },
    { label: 'Repeat', icon: 'repeat-outline', onPress: linkTo(`/recurring-invoices/new?invoiceId=${id}`) },
    {
      label: 'Correct and resend',
      icon: 'build-outline',
      isHidden: status === 'draft' || status === 'void',
      onPress: linkTo(`/invoices/new?correctionOf=${id}`),
    },
    {
      label: 'Tax deducted or write-off',
      icon: 'cut-outline',
      isHidden: isSettled,
      onPress: linkTo(`/adjustments/new?invoiceId=${id}`),
    },
    {
      label: 'Void',
      icon: 'ban-outline',
      isDestructive: true,
      isHidden: status === 'paid' || status === 'void',
      onPress: confirmVoid,
    },
    { ...deleteAction, isHidden: !isDeletable },
  ];
  return {
    actions: [
      {
        label: 'Copy link',
        icon: 'link-outline',
        requiresNetwork: status === 'draft',
        isHidden: status === 'void',
        onPress: delivery.copyLink,
      },
      { label: 'Duplicate', icon: 'copy-outline', onPress: linkTo(`/invoices/new?duplicateOf=${id}`) },
      ...onlineActions.map((action) => ({ ...action, requiresNetwork: true })),
    ],
    error: getLatestError([voidMutation, deleteMutation, ...delivery.mutations]) ?? pdf.error,
  };
}
