import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { FloatingButton } from '../../components/floating-button';
import { Screen } from '../../components/screen/screen';
import { useLinkTo } from '../../components/use-link-to';
import { VendorList } from './vendor-list';

export function VendorListScreen(): ReactElement {
  const router = useRouter();
  const linkTo = useLinkTo();
  return (
    <Screen title="Vendors">
      <VendorList
        onSelect={(vendor) => {
          router.navigate(`/vendors/${vendor.id}`);
        }}
      />
      <FloatingButton accessibilityLabel="New vendor" onPress={linkTo('/vendors/new')} />
    </Screen>
  );
}
