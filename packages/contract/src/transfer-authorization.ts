import { z } from 'zod';

export const transferPinSchema = z.string('Enter 6 digits').regex(/^\d{6}$/, 'Enter 6 digits');

export const identityNumberSchema = z
  .string('Enter all 11 digits')
  .trim()
  .regex(/^\d{11}$/, 'Enter all 11 digits');
