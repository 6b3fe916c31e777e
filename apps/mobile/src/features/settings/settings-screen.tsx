import type { Profile } from '@invoicing/contract/profile';
import { formatInvoiceNumber } from '@invoicing/domain/invoice-number';
import type { ReactElement } from 'react';
import { ListCard } from '../../components/card';
import { formatBankAccount } from '../../components/format-account-number';
import { joinDetails } from '../../components/format-text';
import { ListRow } from '../../components/list-row';
import { QueryBoundary } from '../../components/query-boundary';
import { DetailScreen } from '../../components/screen/detail-screen';
import { useLinkTo } from '../../components/use-link-to';
import { useSignOut } from '../../session/use-sign-out';
import { useProfile } from '../profile/queries';
import { Preferences } from './preferences';

export function SettingsScreen(): ReactElement {
  const linkTo = useLinkTo();
  const profileQuery = useProfile();
  const { confirmSignOut } = useSignOut();
  return (
    <DetailScreen title="Settings">
      <QueryBoundary query={profileQuery}>{(profile) => <ProfileSettings profile={profile} />}</QueryBoundary>
      <ListCard>
        <ListRow
          avatar={{ icon: 'log-out-outline', tone: 'neutral' }}
          title="Sign out"
          onPress={() => void confirmSignOut()}
        />
        <ListRow
          avatar={{ icon: 'trash-outline', tone: 'danger' }}
          title="Delete account"
          onPress={linkTo('/settings/delete-account')}
        />
      </ListCard>
    </DetailScreen>
  );
}

function ProfileSettings({ profile }: { profile: Profile }): ReactElement {
  const linkTo = useLinkTo();
  const { ownAccount, businessName } = profile;
  const hasPin = profile.kycStatus !== 'none';
  const nextNumber = formatInvoiceNumber(profile.invoicePrefix, profile.nextInvoiceNo);

  return (
    <>
      <ListCard>
        <ListRow
          avatar={{ name: businessName ?? profile.email }}
          title={businessName ?? 'Business details'}
          subtitle={joinDetails(profile.legalName, profile.email)}
          onPress={linkTo('/settings/business/edit')}
        />
        <ListRow
          avatar={{ icon: 'document-text-outline' }}
          title="Invoice defaults"
          subtitle={joinDetails(profile.defaultCurrency, `next is ${nextNumber}`)}
          onPress={linkTo('/settings/invoicing/edit')}
        />
        <ListRow
          avatar={{ icon: 'card-outline' }}
          title="Payment instructions"
          subtitle={Object.keys(profile.paymentInstructions).join(', ') || 'For clients abroad'}
          onPress={linkTo('/settings/payment-instructions/edit')}
        />
        <ListRow
          avatar={{ icon: 'person-outline' }}
          title="Your own bank account"
          subtitle={ownAccount ? formatBankAccount(ownAccount) : 'For paying yourself'}
          onPress={linkTo('/settings/own-account/edit')}
        />
      </ListCard>
      <Preferences profile={profile} />
      <ListCard>
        {hasPin && (
          <ListRow
            avatar={{ icon: 'keypad-outline' }}
            title="Change transfer PIN"
            onPress={linkTo('/transfer-pin/edit')}
          />
        )}
        {hasPin && (
          <ListRow
            avatar={{ icon: 'help-circle-outline' }}
            title="Forgot your PIN?"
            onPress={linkTo('/transfer-pin/new')}
          />
        )}
        <ListRow
          avatar={{ icon: 'phone-portrait-outline' }}
          title="Signed-in phones"
          onPress={linkTo('/settings/sessions')}
        />
      </ListCard>
    </>
  );
}
