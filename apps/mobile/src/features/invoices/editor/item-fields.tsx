import { MAX_ITEM_COUNT } from '@invoicing/contract/invoice-fields';
import type { Currency } from '@invoicing/domain/currency';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { AmountField } from '../../../components/form/amount-field';
import { TextField } from '../../../components/form/text-field';
import { IconButton } from '../../../components/icon-button';
import { SPACING } from '../../../theme/metrics';
import { EMPTY_ITEM, type InvoiceForm } from './invoice-form';

interface ItemFieldsProps extends Pick<InvoiceForm, 'control'> {
  currency: Currency;
}

export function ItemFields({ control, currency }: ItemFieldsProps): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: 'items' });
  return (
    <>
      {fields.map((field, index) => (
        <ItemCard
          key={field.id}
          control={control}
          currency={currency}
          index={index}
          onRemove={
            fields.length > 1
              ? () => {
                  remove(index);
                }
              : undefined
          }
        />
      ))}
      {fields.length < MAX_ITEM_COUNT && (
        <Button
          label="Add an item"
          icon="add"
          variant="secondary"
          onPress={() => {
            append(EMPTY_ITEM);
          }}
        />
      )}
    </>
  );
}

function ItemCard({
  control,
  currency,
  index,
  onRemove,
}: ItemFieldsProps & { index: number; onRemove?: () => void }): ReactElement {
  const itemLabel = `Item ${index + 1}`;
  return (
    <Card>
      <TextField
        control={control}
        name={`items.${index}.description`}
        label={itemLabel}
        accessibilityLabel={`${itemLabel} description`}
        placeholder="What you did"
      />
      <View style={styles.row}>
        <View style={styles.quantity}>
          <TextField
            control={control}
            name={`items.${index}.quantity`}
            label="Quantity"
            accessibilityLabel={`${itemLabel} quantity`}
            type="decimal"
            selectTextOnFocus
          />
        </View>
        <View style={styles.price}>
          <AmountField
            control={control}
            name={`items.${index}.unitPriceMinor`}
            label="Unit price"
            accessibilityLabel={`${itemLabel} unit price`}
            currency={currency}
            emptyValue={0}
          />
        </View>
      </View>
      {onRemove && (
        <View style={styles.removeButton}>
          <IconButton
            icon="close"
            color="textMuted"
            accessibilityLabel={`Remove ${itemLabel.toLowerCase()}`}
            onPress={onRemove}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  quantity: { flex: 1 },
  price: { flex: 2 },
  removeButton: { position: 'absolute', top: -SPACING.xs, right: 0 },
});
