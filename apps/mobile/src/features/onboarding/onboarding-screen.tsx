import type { KycRequirements } from '@invoicing/contract/kyc';
import type { Profile } from '@invoicing/contract/profile';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { CodeField } from '../../components/form/code-field';
import { FormScreen } from '../../components/form/form-screen';
import { SegmentedField } from '../../components/form/segmented-field';
import { SwitchField } from '../../components/form/switch-field';
import { TextField } from '../../components/form/text-field';
import { Notice } from '../../components/notice';
import { useCloseScreen } from '../../components/screen/close-button';
import { QueryScreen } from '../../components/screen/query-screen';
import { SectionHeading } from '../../components/section-heading';
import { BankAccountFields } from '../banks/bank-account-fields';
import { useProfile } from '../profile/queries';
import { usePinPrompt } from '../security/use-pin-prompt';
import { useKycForm } from './kyc-form';
import { useKycRequirements, useSubmitKyc } from './queries';

const TITLE = 'Open your wallet';

export function OnboardingScreen(): ReactElement {
  const profileQuery = useProfile();
  const requirementsQuery = useKycRequirements();
  return (
    <QueryScreen title={TITLE} query={profileQuery}>
      {(profile) => (
        <QueryScreen title={TITLE} query={requirementsQuery}>
          {(requirements) => <KycEditor profile={profile} requirements={requirements} />}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}

function KycEditor({ profile, requirements }: { profile: Profile; requirements: KycRequirements }): ReactElement {
  const closeScreen = useCloseScreen();
  const form = useKycForm(profile, requirements);
  const kycMutation = useSubmitKyc();
  const { runAuthorized, pinSheet } = usePinPrompt();
  const { control } = form;
  const [identityType, hasConsent] = useWatch({ control, name: ['identityType', 'hasConsent'] });
  const identityLabel = identityType.toUpperCase();
  const identityOptions = requirements.identityTypes.map((value) => ({ value, label: value.toUpperCase() }));

  return (
    <FormScreen
      title={TITLE}
      form={form}
      submitLabel="Open my wallet"
      isSubmitDisabled={!hasConsent}
      footer={
        <SwitchField
          control={control}
          name="hasConsent"
          label="I agree to the identity check"
          hint={`Our bank will check your ${identityLabel}.`}
        />
      }
      onSubmit={async (body, closeForm) => {
        await runAuthorized(() => kycMutation.mutateAsync({ body }));
        closeForm();
      }}
    >
      <Notice
        tone="success"
        icon="wallet-outline"
        message="Get your own account number for clients to pay into."
        action={{ label: 'Later', accessibilityLabel: 'Do this later', variant: 'secondary', onPress: closeScreen }}
      />
      <TextField
        control={control}
        name="firstName"
        label="First name"
        type="name"
        autoComplete="given-name"
        hint={`As it is on your ${identityLabel}.`}
      />
      <TextField control={control} name="lastName" label="Last name" type="name" autoComplete="family-name" />
      <TextField
        control={control}
        name="businessName"
        label="Business name"
        type="name"
        hint="Shown on your invoices. Your own name is fine."
      />
      <TextField control={control} name="phone" label="Phone" type="phone" placeholder="0803 123 4567" />
      <TextField control={control} name="taxId" label="Tax ID" keyboardType="numbers-and-punctuation" isOptional />
      {identityOptions.length > 1 && (
        <SegmentedField
          control={control}
          name="identityType"
          label="Identify yourself with"
          options={identityOptions}
        />
      )}
      <TextField
        control={control}
        name="identityNumber"
        label={`Your ${identityLabel}`}
        type="digits"
        placeholder="11 digits"
        hint="It goes to the bank. We don't keep it."
      />
      {requirements.isBankAccountRequired && (
        <>
          <SectionHeading title={`An account linked to your ${identityLabel}`} />
          <BankAccountFields
            control={control}
            bankCodeName="bankAccount.bankCode"
            accountNumberName="bankAccount.accountNumber"
          />
        </>
      )}
      {profile.kycStatus === 'none' && (
        <>
          <CodeField
            control={control}
            name="transferPin"
            label="Choose a transfer PIN"
            hint="You need it to send money from a new phone."
            isSecret
          />
          <CodeField control={control} name="repeatedPin" label="PIN again" isSecret />
        </>
      )}
      {pinSheet}
    </FormScreen>
  );
}
