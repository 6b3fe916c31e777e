import type { Vendor } from '@invoicing/contract/vendors';
import { type ReactElement, type ReactNode, useState } from 'react';
import { EmptyState, NoMatches } from '../../components/empty-state';
import { formatBankAccount } from '../../components/format-account-number';
import { ListRow } from '../../components/list-row';
import { PaginatedList } from '../../components/paginated-list';
import { SearchField } from '../../components/search-field';
import { useLinkTo } from '../../components/use-link-to';
import { useVendors } from './queries';

interface VendorListProps {
  onSelect: (vendor: Vendor) => void;
  /** Shown above the search field. */
  children?: ReactNode;
}

export function VendorList({ onSelect, children }: VendorListProps): ReactElement {
  const linkTo = useLinkTo();
  const [search, setSearch] = useState('');
  const vendorsQuery = useVendors(search);
  const noVendors = (
    <EmptyState
      icon="storefront-outline"
      title="No vendors yet"
      message="Save someone's bank details once, then pay them in a few taps."
      action={{ label: 'Add a vendor', requiresNetwork: true, onPress: linkTo('/vendors/new') }}
    />
  );

  return (
    <PaginatedList
      query={vendorsQuery}
      header={
        <>
          {children}
          <SearchField placeholder="Search vendors" onSearch={setSearch} />
        </>
      }
      renderItem={(vendor) => (
        <ListRow
          avatar={{ name: vendor.name }}
          title={vendor.name}
          subtitle={formatBankAccount(vendor)}
          onPress={() => {
            onSelect(vendor);
          }}
        />
      )}
      emptyState={search === '' ? noVendors : <NoMatches />}
    />
  );
}
