import { zodResolver } from '@hookform/resolvers/zod';
import { kycRequestSchema, type KycRequirements } from '@invoicing/contract/kyc';
import type { Profile } from '@invoicing/contract/profile';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { PIN_MISMATCH } from '../security/pin-confirmation';

const kycFormSchema = kycRequestSchema
  .extend({ repeatedPin: z.string().optional(), hasConsent: z.boolean() })
  .refine((values) => values.repeatedPin === values.transferPin, PIN_MISMATCH);

type KycForm = UseFormReturn<z.input<typeof kycFormSchema>, unknown, z.output<typeof kycFormSchema>>;

export function useKycForm(profile: Profile, { identityTypes, isBankAccountRequired }: KycRequirements): KycForm {
  const [firstName = '', ...otherNames] = (profile.legalName ?? '').split(' ');
  return useForm({
    resolver: zodResolver(kycFormSchema),
    defaultValues: {
      firstName,
      lastName: otherNames.join(' '),
      businessName: profile.businessName ?? '',
      phone: profile.phone ?? '',
      taxId: profile.taxId ?? '',
      identityType: identityTypes[0],
      identityNumber: '',
      hasConsent: false,
      ...(isBankAccountRequired && { bankAccount: { bankCode: '', accountNumber: '' } }),
      ...(profile.kycStatus === 'none' && { transferPin: '', repeatedPin: '' }),
    },
  });
}
