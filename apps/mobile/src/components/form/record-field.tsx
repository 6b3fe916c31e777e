import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { formatChoosePrompt } from '../format-text';
import { getLoadedItems, type PaginatedQuery } from '../pagination';
import { RecordSheet, type RecordSource } from '../sheet/record-sheet';
import { type FieldProps, getFieldText } from './field';
import { PickerInput, type PickerOptions } from './picker-input';

/** The props of a feature's own picker, such as ClientField. */
export interface RecordPickerProps<Values extends FieldValues, Output, Item>
  extends Omit<FieldProps<Values, Output>, 'label'>, PickerOptions {
  /** Called after the user changes the selection, with null when the field is cleared. */
  onSelect?: (item: Item | null) => void;
}

interface RecordFieldProps<Values extends FieldValues, Output, Item> extends RecordPickerProps<Values, Output, Item> {
  label: string;
  source: RecordSource<Item>;
  /** The record that the form value refers to, for when `source` does not list it. */
  selectedItem?: Item;
}

/** The form value is a record's id. */
export function RecordField<Values extends FieldValues, Output, Item extends { id: string }>({
  control,
  name,
  source,
  selectedItem,
  onSelect,
  ...pickerProps
}: RecordFieldProps<Values, Output, Item>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [pickedItem, setPickedItem] = useState<Item | null>(null);
  const selectedId = getFieldText(field.value);
  const item = [pickedItem, selectedItem, ...getLoadedItems(source.query)].find(
    (candidate) => candidate?.id === selectedId,
  );
  const itemLabel = item ? source.describeItem(item).label : `Saved ${source.recordName}`;

  function selectItem(nextItem: Item | null): void {
    if (nextItem?.id !== selectedId) {
      setPickedItem(nextItem);
      field.onChange(nextItem?.id ?? null);
      onSelect?.(nextItem);
    }
  }

  return (
    <PickerInput
      placeholder={formatChoosePrompt(source.recordName)}
      {...pickerProps}
      valueText={selectedId === '' ? undefined : itemLabel}
      errorMessage={fieldState.error?.message}
      onClear={() => {
        selectItem(null);
      }}
      renderPicker={(closePicker) => (
        <RecordSheet source={source} selectedId={selectedId} onSelect={selectItem} onClose={closePicker} />
      )}
    />
  );
}

/** Whether `query` has loaded without `recordId`, which then needs its own request. An archived client does. */
export function isUnlisted(query: PaginatedQuery<{ id: string }>, recordId: string): boolean {
  return recordId !== '' && query.data !== undefined && getLoadedItems(query).every((item) => item.id !== recordId);
}
