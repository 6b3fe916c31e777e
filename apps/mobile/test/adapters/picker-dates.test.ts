import { fromPickerDate, toPickerDate } from '../../src/adapters/picker-dates';

test.each([
  [0, 0],
  [23, 59],
])("a picker's local time %d:%d keeps its calendar date", (hour, minute) => {
  expect(fromPickerDate(new Date(2027, 3, 1, hour, minute))).toBe('2027-04-01');
});

test('a date reaches the picker on the same local day', () => {
  expect(toPickerDate('2027-04-01').getDate()).toBe(1);
});
