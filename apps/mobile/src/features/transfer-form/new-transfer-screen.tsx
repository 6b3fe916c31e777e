import { type ReactElement, useState } from 'react';
import { ListCard } from '../../components/card';
import { formatBankAccount } from '../../components/format-account-number';
import { ListRow } from '../../components/list-row';
import { QueryScreen } from '../../components/screen/query-screen';
import { Screen } from '../../components/screen/screen';
import { SectionHeading } from '../../components/section-heading';
import { useLinkTo } from '../../components/use-link-to';
import { useProfile } from '../profile/queries';
import { useVendor } from '../vendors/queries';
import { VendorList } from '../vendors/vendor-list';
import { type Recipient, TransferEditor } from './transfer-editor';

/** With `vendorId`, that vendor is the recipient. */
export function NewTransferScreen({ vendorId }: { vendorId?: string }): ReactElement {
  const [recipient, setRecipient] = useState<Recipient>();
  if (vendorId !== undefined) {
    return <VendorTransferScreen vendorId={vendorId} />;
  }
  return recipient ? <TransferEditor recipient={recipient} /> : <RecipientScreen onSelect={setRecipient} />;
}

function VendorTransferScreen({ vendorId }: { vendorId: string }): ReactElement {
  const vendorQuery = useVendor(vendorId);
  return (
    <QueryScreen title="Transfer" query={vendorQuery}>
      {(account) => <TransferEditor recipient={{ type: 'vendor', account }} />}
    </QueryScreen>
  );
}

function RecipientScreen({ onSelect }: { onSelect: (recipient: Recipient) => void }): ReactElement {
  const linkTo = useLinkTo();
  const ownAccount = useProfile().data?.ownAccount;
  return (
    <Screen title="Who are you paying?">
      <VendorList
        onSelect={(account) => {
          onSelect({ type: 'vendor', account });
        }}
      >
        <ListCard>
          <ListRow
            avatar={{ icon: 'business-outline' }}
            title="Any bank account"
            onPress={() => {
              onSelect({ type: 'other' });
            }}
          />
          <ListRow
            avatar={{ icon: 'person-outline' }}
            title="Pay myself"
            subtitle={ownAccount ? formatBankAccount(ownAccount) : 'Add your own account'}
            onPress={
              ownAccount
                ? () => {
                    onSelect({ type: 'own', account: ownAccount });
                  }
                : linkTo('/settings/own-account/edit')
            }
          />
        </ListCard>
        <SectionHeading title="Saved vendors" />
      </VendorList>
    </Screen>
  );
}
