import type { TaxReport } from '@invoicing/contract/tax';
import { formatMoneyShort } from '@invoicing/domain/format-money';
import type { ReactElement } from 'react';
import { Button } from '../../components/button';
import { ErrorNotice, Notice } from '../../components/notice';
import { useDependencies } from '../../dependencies';
import { useLogWalletFees } from './queries';

export function WalletFees({
  report: { year, walletFeesKobo, unloggedWalletFeesKobo },
}: {
  report: TaxReport;
}): ReactElement | null {
  const { generateId } = useDependencies();
  const logMutation = useLogWalletFees();
  if (unloggedWalletFeesKobo < 0) {
    return (
      <Notice
        tone="warning"
        title={`${formatMoneyShort(-unloggedWalletFeesKobo)} in fees was refunded`}
        message={`Take it off your "Wallet fees ${year}" expense.`}
      />
    );
  }
  if (walletFeesKobo === 0) {
    return null;
  }

  const title = `${formatMoneyShort(walletFeesKobo)} in wallet fees`;
  if (unloggedWalletFeesKobo === 0) {
    return <Notice tone="neutral" title={title} message="They are all in your expenses." />;
  }
  return (
    <Notice
      tone="info"
      title={title}
      message={`${formatMoneyShort(unloggedWalletFeesKobo)} is not in your expenses yet.`}
    >
      <ErrorNotice error={logMutation.error} />
      <Button
        label="Log as an expense"
        variant="secondary"
        requiresNetwork
        isLoading={logMutation.isPending}
        onPress={() => {
          logMutation.mutate({ params: { year }, body: { id: generateId() } });
        }}
      />
    </Notice>
  );
}
