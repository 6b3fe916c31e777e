import { isValidPhoneNumber, parsePhoneNumberWithError } from 'libphonenumber-js';
import { z } from 'zod';

/** Accepts a Nigerian national number or any international number, and outputs E.164. */
export const phoneSchema = z
  .string('Enter a phone number')
  .trim()
  .refine((text) => isValidPhoneNumber(text, 'NG'), 'Enter a phone number like 0803 123 4567')
  .transform((text): string => parsePhoneNumberWithError(text, 'NG').number);
