import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditVendorScreen } from '../../../../features/vendors/vendor-editor-screen';

export default function EditVendorRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditVendorScreen vendorId={id} />;
}
