import { joinDetails } from './format-text';

/** "9012345678" becomes "901 234 5678". */
export function formatAccountNumber(accountNumber: string): string {
  return accountNumber.replace(/^(\d{3})(\d{3})(\d{4})$/, '$1 $2 $3');
}

export function formatBankAccount({ bankName, accountNumber }: { bankName: string; accountNumber: string }): string {
  return joinDetails(bankName, formatAccountNumber(accountNumber));
}
