import { TextInput } from 'react-native';
import type { DatePickerProps } from '../../../src/ports/date-picker';

export function FakeDatePicker({ value, minimumDate = '0000', maximumDate = '9999', onSelect }: DatePickerProps) {
  function selectDate(date: string) {
    if (date < minimumDate || date > maximumDate) {
      throw new Error(`date ${date} is outside the selectable range ${minimumDate} to ${maximumDate}`);
    }
    onSelect(date);
  }
  return <TextInput accessibilityLabel="Date picker" value={value} onChangeText={selectDate} />;
}
