import type { Suggestion, TransactionDetail } from '@invoicing/contract/credits';
import type { SuggestionReason } from '@invoicing/domain/suggest-invoices';
import type { ReactElement } from 'react';
import { ErrorNotice, Notice } from '../../components/notice';
import { useDependencies } from '../../dependencies';
import { useReplaceAllocations } from './queries';

const REASON_TEXTS: Record<SuggestionReason, string> = {
  invoice_number: 'The transfer mentions its number.',
  amount: 'The amount matches.',
  amount_less_withholding: 'The amount matches after withholding tax.',
  known_sender: 'This sender has paid for them before.',
  sender_name: "The sender's name matches.",
};

interface SuggestionNoticeProps {
  credit: TransactionDetail;
  suggestion: Suggestion;
  title?: string;
  onPress?: () => void;
}

export function SuggestionNotice({ credit, suggestion, title, onPress }: SuggestionNoticeProps): ReactElement {
  const { haptics, toasts } = useDependencies();
  const allocationMutation = useReplaceAllocations();
  const { invoiceId, invoiceNumber, clientName, reasons } = suggestion;

  function assignCredit(): void {
    const previousKobo = credit.allocations.find((allocation) => allocation.invoiceId === invoiceId)?.amountKobo ?? 0;
    const allocations = [
      ...credit.allocations.filter((allocation) => allocation.invoiceId !== invoiceId),
      { invoiceId, amountKobo: previousKobo + suggestion.amountKobo },
    ];
    allocationMutation.mutate(
      { params: { id: credit.id }, body: { allocations } },
      {
        onSuccess: () => {
          haptics.playFeedback('success');
          toasts.showToast(`Assigned to ${invoiceNumber}`);
        },
      },
    );
  }

  return (
    <Notice
      tone="success"
      icon="git-merge-outline"
      title={title}
      onPress={onPress}
      message={[
        `Is this for ${invoiceNumber}, ${clientName}?`,
        ...reasons.slice(0, 1).map((reason) => REASON_TEXTS[reason]),
      ].join(' ')}
      action={{
        label: 'Assign',
        accessibilityLabel: `Assign to ${invoiceNumber}`,
        requiresNetwork: true,
        isLoading: allocationMutation.isPending,
        onPress: assignCredit,
      }}
    >
      <ErrorNotice error={allocationMutation.error} />
    </Notice>
  );
}
