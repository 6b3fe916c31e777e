import type { Adjustment } from '@invoicing/contract/adjustments';
import type { Invoice } from '@invoicing/contract/invoices';
import type { Currency } from '@invoicing/domain/currency';
import { formatMoney } from '@invoicing/domain/format-money';
import type { ReactElement } from 'react';
import { Button } from '../../components/button';
import { ValueCard } from '../../components/card';
import { formatDay } from '../../components/format-day';
import { getLatestError } from '../../components/get-latest-error';
import { ErrorNotice } from '../../components/notice';
import { SwitchRow } from '../../components/switch-row';
import { useConfirmation } from '../../components/use-confirmation';
import { ValueRow } from '../../components/value-row';
import { useReverseAdjustment, useUpdateAdjustment } from './queries';

const TITLES = { withholding_tax: 'Tax your client deducted', write_off: 'Written off' };

export function AdjustmentList({ invoice }: { invoice: Invoice }): ReactElement[] {
  return invoice.adjustments.map((adjustment) => (
    <AdjustmentCard key={adjustment.id} adjustment={adjustment} currency={invoice.currency} />
  ));
}

function AdjustmentCard({ adjustment, currency }: { adjustment: Adjustment; currency: Currency }): ReactElement {
  const confirmFirst = useConfirmation();
  const updateMutation = useUpdateAdjustment();
  const reverseMutation = useReverseAdjustment();
  const params = { id: adjustment.id };
  const title = TITLES[adjustment.adjustmentType];
  const confirmUndo = confirmFirst(
    {
      title: 'Undo this?',
      message: 'Your client will owe this amount again.',
      confirmLabel: 'Undo',
      isDestructive: true,
    },
    () => {
      reverseMutation.mutate({ params });
    },
  );

  return (
    <ValueCard>
      <ValueRow
        label={title}
        caption={formatDay(adjustment.date)}
        value={formatMoney(adjustment.amountMinor, currency)}
      />
      {adjustment.adjustmentType === 'withholding_tax' && (
        <SwitchRow
          label="Credit note received"
          hint="You need it to claim this tax."
          requiresNetwork
          value={adjustment.hasCreditNote}
          onChange={(hasCreditNote) => {
            updateMutation.mutate({ params, body: { hasCreditNote } });
          }}
        />
      )}
      <ErrorNotice error={getLatestError([updateMutation, reverseMutation])} />
      <Button
        label="Undo"
        accessibilityLabel={`Undo: ${title}`}
        variant="text"
        requiresNetwork
        isLoading={reverseMutation.isPending}
        onPress={confirmUndo}
      />
    </ValueCard>
  );
}
