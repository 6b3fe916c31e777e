import type { TransactionDetail } from '@invoicing/contract/credits';
import type { CreditType } from '@invoicing/contract/wallet';
import { formatMoney, formatMoneyShort } from '@invoicing/domain/format-money';
import type { ReactElement } from 'react';
import { Button } from '../../components/button';
import { ListCard, ValueCard } from '../../components/card';
import { formatTransactionTime } from '../../components/format-day';
import { joinDetails } from '../../components/format-text';
import { ListRow } from '../../components/list-row';
import { NoteCard } from '../../components/note-card';
import { ErrorNotice } from '../../components/notice';
import type { Option } from '../../components/option';
import { ActionBar } from '../../components/screen/action-bar';
import { DetailScreen } from '../../components/screen/detail-screen';
import { QueryScreen } from '../../components/screen/query-screen';
import { OptionSheet } from '../../components/sheet/option-sheet';
import { Summary } from '../../components/summary';
import { useDisclosure } from '../../components/use-disclosure';
import { useLinkTo } from '../../components/use-link-to';
import { ValueRow } from '../../components/value-row';
import { useClassifyCredit, useCredit } from './queries';
import { SuggestionNotice } from './suggestion-notice';

const CREDIT_TYPE_OPTIONS: Option<CreditType>[] = [
  { value: 'unassigned', label: 'Not sorted yet', description: 'Counts as income' },
  { value: 'other_income', label: 'Income without an invoice', description: 'Counts as income' },
  { value: 'owner_contribution', label: 'My own money', description: 'Not income' },
  { value: 'loan_or_gift', label: 'A loan or a gift', description: 'Not income' },
  { value: 'already_recorded', label: 'Already recorded', description: 'Not counted again' },
];

export function CreditScreen({ creditId }: { creditId: string }): ReactElement {
  const creditQuery = useCredit(creditId);
  return (
    <QueryScreen title="Money in" query={creditQuery}>
      {(credit) => <CreditDetail credit={credit} />}
    </QueryScreen>
  );
}

function CreditDetail({ credit }: { credit: TransactionDetail }): ReactElement {
  const linkTo = useLinkTo();
  const { allocations, amountKobo, feeKobo, counterpartyBank } = credit;

  return (
    <DetailScreen
      title="Money in"
      footer={
        <ActionBar>
          <Button
            label={allocations.length === 0 ? 'Assign to invoice' : 'Change invoices'}
            requiresNetwork
            onPress={linkTo(`/credits/${credit.id}/edit`)}
          />
        </ActionBar>
      }
    >
      <Summary
        label={credit.counterpartyName === null ? 'Bank transfer' : `From ${credit.counterpartyName}`}
        amountMinor={amountKobo}
        caption={formatTransactionTime(credit)}
      />
      {credit.suggestions.map((suggestion) => (
        <SuggestionNotice key={suggestion.invoiceId} credit={credit} suggestion={suggestion} />
      ))}
      <ListCard>
        {allocations.map((allocation) => (
          <ListRow
            key={allocation.paymentId}
            avatar={{ name: allocation.clientName }}
            title={allocation.invoiceNumber}
            subtitle={joinDetails(
              allocation.clientName,
              allocation.overpaidKobo > 0 && `${formatMoneyShort(allocation.overpaidKobo)} overpaid`,
            )}
            value={formatMoney(allocation.amountKobo)}
            onPress={linkTo(`/invoices/${allocation.invoiceId}`)}
          />
        ))}
        {credit.unallocatedKobo > 0 && <CreditTypeRow credit={credit} />}
      </ListCard>
      <ValueCard>
        {counterpartyBank !== null && <ValueRow label="Sender's bank" value={counterpartyBank} />}
        <ValueRow label="Bank fee" value={formatMoney(feeKobo)} />
        <ValueRow label="Added to your wallet" value={formatMoney(amountKobo - feeKobo)} />
      </ValueCard>
      <NoteCard title="Narration" text={credit.note} />
    </DetailScreen>
  );
}

function CreditTypeRow({ credit }: { credit: TransactionDetail }): ReactElement {
  const sheet = useDisclosure();
  const classifyMutation = useClassifyCredit();
  const creditType = credit.creditType ?? 'unassigned';
  const option = CREDIT_TYPE_OPTIONS.find(({ value }) => value === creditType);

  return (
    <>
      <ListRow
        title={`${formatMoneyShort(credit.unallocatedKobo)} without an invoice`}
        subtitle={joinDetails(option?.label, option?.description)}
        trailing={
          <Button
            label="Change"
            accessibilityLabel="Change what this money is"
            variant="text"
            requiresNetwork
            isLoading={classifyMutation.isPending}
            onPress={sheet.open}
          />
        }
      />
      <ErrorNotice error={classifyMutation.error} />
      {sheet.isOpen && (
        <OptionSheet
          title="What is this money?"
          options={CREDIT_TYPE_OPTIONS}
          value={creditType}
          onClose={sheet.close}
          onChange={(selectedType) => {
            classifyMutation.mutate({ params: { id: credit.id }, body: { creditType: selectedType } });
          }}
        />
      )}
    </>
  );
}
