import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from '../../src/ports/date-picker';
import { openDialog } from './browser-dialogs';

export function BrowserDatePicker({
  title,
  value,
  minimumDate = '',
  maximumDate = '',
  onSelect,
  onCancel,
}: DatePickerProps): null {
  const openPicker = useEffectEvent(async () => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'date', value, min: minimumDate, max: maximumDate, required: true, ariaLabel: title });
    const pressedLabel = await openDialog({ title }, ['Cancel', 'Done'], input);
    if (pressedLabel === 'Done' && input.checkValidity()) {
      onSelect(input.value);
    } else {
      onCancel();
    }
  });
  useEffect(() => {
    void openPicker();
  }, []);
  return null;
}
