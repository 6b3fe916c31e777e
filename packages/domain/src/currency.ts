export const CURRENCIES = ['NGN', 'USD', 'EUR', 'GBP'] as const;

export type Currency = (typeof CURRENCIES)[number];

export const CURRENCY_SYMBOLS: Record<Currency, string> = { NGN: '₦', USD: '$', EUR: '€', GBP: '£' };
