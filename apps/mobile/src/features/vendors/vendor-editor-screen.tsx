import type { Vendor } from '@invoicing/contract/vendors';
import type { ReactElement } from 'react';
import { FormScreen } from '../../components/form/form-screen';
import { QueryScreen } from '../../components/screen/query-screen';
import { useVendor } from './queries';
import { useVendorForm } from './use-vendor-form';

export function NewVendorScreen(): ReactElement {
  return <VendorEditor title="New vendor" vendor={{}} />;
}

export function EditVendorScreen({ vendorId }: { vendorId: string }): ReactElement {
  const vendorQuery = useVendor(vendorId);
  return (
    <QueryScreen title="Edit vendor" query={vendorQuery}>
      {(vendor) => <VendorEditor title="Edit vendor" vendor={vendor} />}
    </QueryScreen>
  );
}

function VendorEditor({ title, vendor }: { title: string; vendor: Partial<Vendor> }): ReactElement {
  const { form, fields, saveVendor } = useVendorForm(vendor);
  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel="Save vendor"
      onSubmit={async (values, closeForm) => {
        await saveVendor(values);
        closeForm();
      }}
    >
      {fields}
    </FormScreen>
  );
}
