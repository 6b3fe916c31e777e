export const EXPENSE_CATEGORIES = [
  'equipment',
  'software',
  'internet',
  'transport',
  'rent',
  'professional_fees',
  'other',
] as const;
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

export const CATEGORY_LABELS: Record<ExpenseCategory, string> = {
  equipment: 'Equipment',
  software: 'Software',
  internet: 'Internet',
  transport: 'Transport',
  // Home rent is a tax relief, not an expense.
  rent: 'Office rent',
  professional_fees: 'Professional fees',
  other: 'Other',
};
