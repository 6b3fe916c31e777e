import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../components/button';
import { ValueCard } from '../../components/card';
import { formatAccountNumber } from '../../components/format-account-number';
import { QueryBoundary } from '../../components/query-boundary';
import { ActionBar } from '../../components/screen/action-bar';
import type { MenuAction } from '../../components/screen/action-menu';
import { DetailScreen } from '../../components/screen/detail-screen';
import { Sections } from '../../components/screen/sections';
import { useDeleteAction } from '../../components/screen/use-delete-action';
import { Summary } from '../../components/summary';
import { useLinkTo } from '../../components/use-link-to';
import { ValueRow } from '../../components/value-row';
import { useDeleteVendor, useVendor } from './queries';

/** `children` are the sections of features that import this one. */
export function VendorDetailScreen({ vendorId, children }: { vendorId: string; children: ReactNode }): ReactElement {
  const linkTo = useLinkTo();
  const vendorQuery = useVendor(vendorId);
  const deleteMutation = useDeleteVendor();
  const deleteAction = useDeleteAction({
    recordName: 'Vendor',
    message: 'Their expenses and transfers stay.',
    deleteRecord: (callbacks) => {
      deleteMutation.mutate({ params: { id: vendorId } }, callbacks);
    },
  });
  const editAction: MenuAction = {
    label: 'Edit',
    icon: 'create-outline',
    requiresNetwork: true,
    onPress: linkTo(`/vendors/${vendorId}/edit`),
  };
  const isLoaded = vendorQuery.data !== undefined;

  return (
    <DetailScreen
      title="Vendor"
      menuActions={isLoaded ? [editAction, deleteAction] : []}
      error={deleteMutation.error}
      footer={
        isLoaded && (
          <ActionBar>
            <Button
              label="Pay from wallet"
              icon="arrow-up"
              requiresNetwork
              onPress={linkTo(`/transfers/new?vendorId=${vendorId}`)}
            />
          </ActionBar>
        )
      }
    >
      <QueryBoundary query={vendorQuery}>
        {(vendor) => (
          <>
            <Summary avatar={{ name: vendor.name }} title={vendor.name} />
            <ValueCard>
              <ValueRow label="Account name" value={vendor.accountName} />
              <ValueRow label="Bank" value={vendor.bankName} />
              <ValueRow
                label="Account number"
                value={formatAccountNumber(vendor.accountNumber)}
                copyValue={vendor.accountNumber}
              />
              {vendor.email !== null && <ValueRow label="E-mail" value={vendor.email} copyValue={vendor.email} />}
            </ValueCard>
          </>
        )}
      </QueryBoundary>
      <Sections isVisible={isLoaded}>{children}</Sections>
    </DetailScreen>
  );
}
