import { z } from 'zod';

import { bankAccountInputSchema } from './banks.ts';
import { defineEndpoints } from './endpoint.ts';
import { allowBlank, nameSchema } from './fields.ts';
import { phoneSchema } from './phone.ts';
import { taxIdSchema } from './profile.ts';
import { identityNumberSchema, transferPinSchema } from './transfer-authorization.ts';
import { walletSchema } from './wallet.ts';

const identityTypeSchema = z.enum(['bvn', 'nin'], 'Choose BVN or NIN');

export type IdentityType = z.infer<typeof identityTypeSchema>;

const kycRequirementsSchema = z.object({
  identityTypes: z.array(identityTypeSchema),
  /** Whether the request needs a bank account that is linked to the identity number. */
  isBankAccountRequired: z.boolean(),
});

export type KycRequirements = z.infer<typeof kycRequirementsSchema>;

export const kycRequestSchema = z.object({
  firstName: nameSchema,
  lastName: nameSchema,
  businessName: nameSchema,
  phone: phoneSchema,
  taxId: allowBlank(taxIdSchema),
  identityType: identityTypeSchema,
  identityNumber: identityNumberSchema,
  /** Required on the first request. A resubmission keeps the existing PIN. */
  transferPin: transferPinSchema.optional(),
  bankAccount: bankAccountInputSchema.optional(),
});

export type KycRequest = z.infer<typeof kycRequestSchema>;

export const kycEndpoints = defineEndpoints({
  getKycRequirements: {
    method: 'GET',
    url: '/wallet/kyc-requirements',
    schema: { summary: 'Get what the banking partner requires for KYC', response: { 200: kycRequirementsSchema } },
  },
  submitKyc: {
    method: 'POST',
    url: '/wallet/kyc',
    schema: {
      summary: 'Submit a KYC request to open the wallet',
      body: kycRequestSchema,
      response: { 200: walletSchema },
    },
  },
});
