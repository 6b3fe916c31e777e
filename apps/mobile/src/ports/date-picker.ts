import type { ComponentType } from 'react';

/** Every date is a calendar date in the format YYYY-MM-DD. */
export interface DatePickerProps {
  title: string;
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onSelect: (date: string) => void;
  onCancel: () => void;
}

/** A modal picker that is open while it is mounted. Unmount it in `onSelect` and `onCancel`. */
export type DatePicker = ComponentType<DatePickerProps>;
