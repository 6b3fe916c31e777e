import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '../components/button';
import { Sheet } from '../components/sheet/sheet';
import type { DatePicker, DatePickerProps } from '../ports/date-picker';
import { SCREEN_MARGIN, SPACING } from '../theme/metrics';
import { useColors } from '../theme/use-colors';
import { fromPickerDate, getPickerRange, toPickerDate } from './picker-dates';

/** Uses the imperative API, because the library's component reopens its dialog whenever a callback prop changes. */
function AndroidDatePicker(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...getPickerRange(props),
      value: toPickerDate(props.value),
      onValueChange: (_event, date) => {
        props.onSelect(fromPickerDate(date));
      },
      onDismiss: props.onCancel,
      onError: props.onCancel,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

/** The inline calendar also reports a change when the user only turns its month wheel, so a button confirms. */
function IosDatePicker(props: DatePickerProps): ReactElement {
  const colors = useColors();
  const [selectedDate, setSelectedDate] = useState(props.value);
  return (
    <Sheet title={props.title} onClose={props.onCancel}>
      <View style={styles.content}>
        <DateTimePicker
          {...getPickerRange(props)}
          display="inline"
          accentColor={colors.primary}
          value={toPickerDate(selectedDate)}
          onValueChange={(_event, date) => {
            setSelectedDate(fromPickerDate(date));
          }}
          style={styles.calendar}
        />
        <Button
          label="Done"
          onPress={() => {
            props.onSelect(selectedDate);
          }}
        />
      </View>
    </Sheet>
  );
}

export const NativeDatePicker: DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
  calendar: { alignSelf: 'center' },
});
