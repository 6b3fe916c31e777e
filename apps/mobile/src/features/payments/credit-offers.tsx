import type { Invoice } from '@invoicing/contract/invoices';
import type { WalletTransaction } from '@invoicing/contract/wallet';
import { formatMoney } from '@invoicing/domain/format-money';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { ListCard } from '../../components/card';
import { formatDay } from '../../components/format-day';
import { ListRow } from '../../components/list-row';
import { Notice } from '../../components/notice';
import { SectionHeading } from '../../components/section-heading';

const MAX_OFFER_COUNT = 3;

/** Assigning a credit, instead of recording an external payment, keeps the same money from counting twice. */
export function CreditOffers({ invoice, credits }: { invoice: Invoice; credits: WalletTransaction[] }): ReactElement {
  const router = useRouter();
  const getDistanceKobo = (credit: WalletTransaction): number =>
    invoice.currency === 'NGN' ? Math.abs(credit.unallocatedKobo - invoice.balanceDueMinor) : 0;
  const closestCredits = [...credits]
    .sort((left, right) => getDistanceKobo(left) - getDistanceKobo(right))
    .slice(0, MAX_OFFER_COUNT);

  return (
    <>
      <Notice
        tone="info"
        title="Did it come into your wallet?"
        message="If so, choose it here so that it isn't counted twice."
      />
      <ListCard>
        {closestCredits.map((credit) => (
          <ListRow
            key={credit.id}
            avatar={{ icon: 'arrow-down' }}
            title={credit.counterpartyName ?? 'Money in'}
            subtitle={formatDay(credit.date)}
            value={formatMoney(credit.unallocatedKobo)}
            onPress={() => {
              router.replace(`/credits/${credit.id}/edit?invoiceId=${invoice.id}`);
            }}
          />
        ))}
      </ListCard>
      <SectionHeading title="Or record a payment made elsewhere" />
    </>
  );
}
