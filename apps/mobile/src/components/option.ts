import type { AvatarProps } from './avatar';

export interface Option<Value> {
  value: Value;
  label: string;
  /** Shown only in a sheet. */
  description?: string | null;
  /** Shown only in a sheet. */
  avatar?: AvatarProps;
}

export interface OptionGroupProps<Value> {
  accessibilityLabel: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

export function filterOptions<Value>(options: readonly Option<Value>[], searchText: string): Option<Value>[] {
  return options.filter((option) => option.label.toLowerCase().includes(searchText.toLowerCase()));
}
