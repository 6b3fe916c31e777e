import type { NewTransfer } from '@invoicing/contract/transfers';
import { CATEGORY_LABELS } from '@invoicing/domain/expense-category';
import { formatMoney, formatMoneyShort } from '@invoicing/domain/format-money';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { getErrorCode } from '../../api/api-error';
import { Button } from '../../components/button';
import { ValueCard } from '../../components/card';
import { FormScreen } from '../../components/form/form-screen';
import type { CloseForm } from '../../components/form/use-discard-guard';
import { useRecordId } from '../../components/form/use-record-id';
import { formatBankAccount } from '../../components/format-account-number';
import { QueryBoundary } from '../../components/query-boundary';
import { Summary } from '../../components/summary';
import { useBackButton } from '../../components/use-back-button';
import { ValueRow } from '../../components/value-row';
import type { NewImage } from '../../offline/outbox';
import { useResolvedAccount } from '../banks/queries';
import { useWallet } from '../wallet/queries';
import { useTransferFee } from './queries';
import { useSendTransfer } from './use-send-transfer';

export type TransferDraft = Omit<NewTransfer, 'id' | 'accountName' | 'feeKobo'>;

interface ConfirmTransferScreenProps {
  draft: TransferDraft;
  images?: NewImage[];
  onBack: () => void;
}

/** The last step of a form that pays from the wallet. It takes that form's place on the screen. */
export function ConfirmTransferScreen({ draft, images = [], onBack }: ConfirmTransferScreenProps): ReactElement {
  const id = useRecordId();
  const form = useForm();
  const accountQuery = useResolvedAccount(draft);
  const feeQuery = useTransferFee(draft.amountKobo);
  const walletQuery = useWallet();
  const { sendTransfer, pinSheet } = useSendTransfer();
  const { isSubmitting } = form.formState;
  useBackButton(() => {
    if (!isSubmitting) {
      onBack();
    }
  });
  const request = accountQuery.data &&
    feeQuery.data && { ...draft, ...feeQuery.data, id, accountName: accountQuery.data.accountName };

  async function submitTransfer(closeForm: CloseForm): Promise<void> {
    if (request) {
      await sendTransfer({ request, images }).catch(async (error: unknown) => {
        if (getErrorCode(error) === 'account_name_changed') {
          await accountQuery.refetch();
        }
        throw error;
      });
      closeForm(`/transfers/${id}`);
    }
  }

  return (
    <FormScreen
      title="Confirm transfer"
      form={form}
      hasUnsavedChanges
      submitLabel={`Send ${formatMoneyShort(draft.amountKobo)}`}
      submitIcon="finger-print"
      isSubmitDisabled={!request}
      onSubmit={(_values, closeForm) => submitTransfer(closeForm)}
    >
      <QueryBoundary query={accountQuery}>
        {(account) => (
          <>
            <Summary
              avatar={{ name: account.accountName }}
              title={account.accountName}
              label={formatBankAccount(account)}
              amountMinor={draft.amountKobo}
            />
            <QueryBoundary query={feeQuery}>
              {({ feeKobo }) => (
                <TransferCosts
                  amountKobo={draft.amountKobo}
                  feeKobo={feeKobo}
                  balanceKobo={walletQuery.data?.balanceKobo}
                />
              )}
            </QueryBoundary>
          </>
        )}
      </QueryBoundary>
      {draft.expense && (
        <ValueCard>
          <ValueRow label="Recorded as expense" value={CATEGORY_LABELS[draft.expense.category]} />
        </ValueCard>
      )}
      <Button label="Change details" variant="text" isDisabled={isSubmitting} onPress={onBack} />
      {pinSheet}
    </FormScreen>
  );
}

function TransferCosts({
  amountKobo,
  feeKobo,
  balanceKobo,
}: {
  amountKobo: number;
  feeKobo: number;
  balanceKobo: number | undefined;
}): ReactElement {
  const debitKobo = amountKobo + feeKobo;
  return (
    <ValueCard>
      <ValueRow label="Fee and stamp duty" value={formatMoney(feeKobo)} />
      <ValueRow label="Leaves your wallet" value={formatMoney(debitKobo)} />
      {balanceKobo !== undefined && (
        <ValueRow
          label={balanceKobo < debitKobo ? 'You are short by' : 'Balance after'}
          value={formatMoney(Math.abs(balanceKobo - debitKobo))}
          valueColor={balanceKobo < debitKobo ? 'danger' : 'text'}
          isTotal
        />
      )}
    </ValueCard>
  );
}
