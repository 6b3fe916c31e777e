import type { Vendor } from '@invoicing/contract/vendors';
import { type ReactElement, useState } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { getFieldText } from '../../components/form/field';
import { isUnlisted, RecordField, type RecordPickerProps } from '../../components/form/record-field';
import { formatBankAccount } from '../../components/format-account-number';
import type { CreateFormProps } from '../../components/sheet/record-sheet';
import { SheetForm } from '../../components/sheet/sheet-form';
import { useVendor, useVendors } from './queries';
import { useVendorForm } from './use-vendor-form';

/** Chooses or creates a vendor. The form value is the vendor's id. */
export function VendorField<Values extends FieldValues, Output>(
  props: RecordPickerProps<Values, Output, Vendor>,
): ReactElement {
  const vendorId = getFieldText(useWatch({ control: props.control, name: props.name }));
  const [search, setSearch] = useState('');
  const vendorsQuery = useVendors(search);
  const selectedQuery = useVendor(vendorId, { isEnabled: isUnlisted(vendorsQuery, vendorId) });
  return (
    <RecordField
      {...props}
      label="Vendor"
      selectedItem={selectedQuery.data}
      source={{
        recordName: 'vendor',
        query: vendorsQuery,
        onSearch: setSearch,
        describeItem: (vendor) => ({
          label: vendor.name,
          description: formatBankAccount(vendor),
          avatar: { name: vendor.name },
        }),
        renderCreateForm: (formProps) => <NewVendorForm {...formProps} />,
      }}
    />
  );
}

function NewVendorForm({ initialName, onCreated }: CreateFormProps<Vendor>): ReactElement {
  const { form, fields, saveVendor } = useVendorForm({ name: initialName });
  return (
    <SheetForm
      form={form}
      submitLabel="Save vendor"
      onSubmit={async (values) => {
        onCreated(await saveVendor(values));
      }}
    >
      {fields}
    </SheetForm>
  );
}
