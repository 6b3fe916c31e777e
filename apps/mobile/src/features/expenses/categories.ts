import { CATEGORY_LABELS, EXPENSE_CATEGORIES, type ExpenseCategory } from '@invoicing/domain/expense-category';
import type { IconName } from '../../components/icon';
import type { Option } from '../../components/option';

export const CATEGORY_ICONS: Record<ExpenseCategory, IconName> = {
  equipment: 'hardware-chip-outline',
  software: 'laptop-outline',
  internet: 'wifi-outline',
  transport: 'car-outline',
  rent: 'business-outline',
  professional_fees: 'briefcase-outline',
  other: 'pricetag-outline',
};

export const CATEGORY_OPTIONS: Option<ExpenseCategory>[] = EXPENSE_CATEGORIES.map((category) => ({
  value: category,
  label: CATEGORY_LABELS[category],
  avatar: { icon: CATEGORY_ICONS[category] },
}));
