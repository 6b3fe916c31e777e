import type { Bank } from '@invoicing/contract/banks';

export const BANKS: Bank[] = [
  { code: '044', name: 'Access Bank' },
  { code: '070', name: 'Fidelity Bank' },
  { code: '011', name: 'First Bank of Nigeria' },
  { code: '058', name: 'GTBank' },
  { code: '50211', name: 'Kuda Bank' },
  { code: '50515', name: 'Moniepoint MFB' },
  { code: '999992', name: 'OPay' },
  { code: '999991', name: 'PalmPay' },
  { code: '221', name: 'Stanbic IBTC Bank' },
  { code: '033', name: 'United Bank for Africa' },
  { code: '035', name: 'Wema Bank' },
  { code: '057', name: 'Zenith Bank' },
];

const UNKNOWN_ACCOUNT_NUMBER = '0000000000';

/** Indexed by the first digit of the account number. */
const ACCOUNT_NAMES = [
  'CHINEDU OKAFOR',
  'EKO PRINTS LTD',
  'FUNMILAYO ADEYEMI',
  'YABA WORKSPACE LTD',
  'IBRAHIM MUSA',
  'LAGOON BROADBAND LTD',
  'NGOZI EZE',
  'TUNDE BAKARE STUDIOS',
  'AMINA BELLO',
  'ADAEZE NWOSU',
];

export function findAccountName(bankCode: string, accountNumber: string): string | null {
  if (accountNumber === UNKNOWN_ACCOUNT_NUMBER || !BANKS.some((bank) => bank.code === bankCode)) {
    return null;
  }
  return ACCOUNT_NAMES[Number(accountNumber[0])] ?? null;
}
