import type { Client } from '@invoicing/contract/clients';
import type { ReactElement } from 'react';
import { ListCard } from '../../components/card';
import type { IconName } from '../../components/icon';
import { IconButton } from '../../components/icon-button';
import { ListRow } from '../../components/list-row';
import { useCopyText } from '../../components/use-copy-text';
import { useLinkTo } from '../../components/use-link-to';

export function ClientContact({ client }: { client: Client }): ReactElement {
  const linkTo = useLinkTo();
  return (
    <ListCard>
      {client.email === null ? (
        <ListRow
          avatar={{ icon: 'mail-outline', tone: 'neutral' }}
          title="Add an e-mail address"
          subtitle="For invoices and receipts"
          onPress={linkTo(`/clients/${client.id}/edit`)}
        />
      ) : (
        <ContactRow icon="mail-outline" label="E-mail" text={client.email} />
      )}
      {client.phone !== null && <ContactRow icon="call-outline" label="Phone" text={client.phone} />}
      {client.address !== null && <ContactRow icon="location-outline" label="Address" text={client.address} />}
    </ListCard>
  );
}

function ContactRow({ icon, label, text }: { icon: IconName; label: string; text: string }): ReactElement {
  const copyText = useCopyText();
  return (
    <ListRow
      avatar={{ icon }}
      title={label}
      subtitle={text}
      isMultiline
      trailing={
        <IconButton
          icon="copy-outline"
          color="primary"
          accessibilityLabel={`Copy ${label.toLowerCase()}`}
          onPress={() => void copyText(label, text)}
        />
      }
    />
  );
}
