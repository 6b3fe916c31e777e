import type { Client } from '@invoicing/contract/clients';
import { useState } from 'react';
import type { RecordSource } from '../../components/sheet/record-sheet';
import { useClients } from './queries';

/** The active clients, as the options of a searchable sheet. */
export function useClientSource(): RecordSource<Client> {
  const [search, setSearch] = useState('');
  return {
    recordName: 'client',
    query: useClients({ status: 'active', search }),
    onSearch: setSearch,
    describeItem: ({ name, email, phone }) => ({ label: name, description: email ?? phone, avatar: { name } }),
  };
}
