import { type ReactElement, useState } from 'react';
import { LoadingIndicator } from '../../../components/query-boundary';
import { DetailScreen } from '../../../components/screen/detail-screen';
import { QueryScreen } from '../../../components/screen/query-screen';
import { useProfile } from '../../profile/queries';
import { useInvoice } from '../queries';
import { buildBlankValues, buildDuplicateValues, copyValues } from './invoice-form';
import { NewInvoiceEditor } from './new-invoice-editor';

interface NewInvoiceScreenProps {
  clientId?: string;
  duplicateOf?: string;
  correctionOf?: string;
}

export function NewInvoiceScreen({ clientId, duplicateOf, correctionOf }: NewInvoiceScreenProps): ReactElement {
  const sourceInvoiceId = correctionOf ?? duplicateOf;
  return sourceInvoiceId === undefined ? (
    <BlankInvoiceScreen clientId={clientId} />
  ) : (
    <CopiedInvoiceScreen invoiceId={sourceInvoiceId} isCorrection={correctionOf !== undefined} />
  );
}

function BlankInvoiceScreen({ clientId }: { clientId?: string }): ReactElement {
  const profileQuery = useProfile();
  // Offline, the editor opens without the default currency. It must then stay mounted when the request resumes.
  const [isWaiting, setIsWaiting] = useState(profileQuery.isLoading);
  if (isWaiting && !profileQuery.isLoading) {
    setIsWaiting(false);
  }

  if (isWaiting) {
    return (
      <DetailScreen title="New invoice">
        <LoadingIndicator />
      </DetailScreen>
    );
  }
  return (
    <NewInvoiceEditor
      title="New invoice"
      initialValues={buildBlankValues(profileQuery.data?.defaultCurrency ?? 'NGN', clientId)}
    />
  );
}

function CopiedInvoiceScreen({ invoiceId, isCorrection }: { invoiceId: string; isCorrection: boolean }): ReactElement {
  const invoiceQuery = useInvoice(invoiceId);
  return (
    <QueryScreen title="New invoice" query={invoiceQuery}>
      {(invoice) =>
        isCorrection ? (
          <NewInvoiceEditor
            title={`Correct ${invoice.number}`}
            initialValues={copyValues(invoice)}
            originalInvoiceId={invoice.id}
          />
        ) : (
          <NewInvoiceEditor title="New invoice" initialValues={buildDuplicateValues(invoice)} />
        )
      }
    </QueryScreen>
  );
}
