import { use, useEffect, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { SubmitButton, type SubmitButtonProps } from '../form/submit-button';
import { SetSheetDirtyContext } from './sheet';

interface SheetFormProps<Values extends FieldValues, Output> extends SubmitButtonProps<Values, Output> {
  children: ReactNode;
}

/** A short form inside a Sheet. The sheet asks before it discards the form's input. */
export function SheetForm<Values extends FieldValues, Output>({
  children,
  ...submitProps
}: SheetFormProps<Values, Output>): ReactElement {
  const { isDirty } = useFormState({ control: submitProps.form.control });
  const setSheetDirty = use(SetSheetDirtyContext);

  useEffect(() => {
    setSheetDirty?.(isDirty);
  }, [isDirty, setSheetDirty]);

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fields}>
        {children}
      </ScrollView>
      <View style={styles.footer}>
        <SubmitButton {...submitProps} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.lg, paddingHorizontal: SCREEN_MARGIN },
  footer: { padding: SCREEN_MARGIN },
});
