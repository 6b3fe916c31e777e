import type { Client } from '@invoicing/contract/clients';
import { useState, type ReactElement } from 'react';
import { Chip } from '../../components/filter-chips';
import { RecordSheet } from '../../components/sheet/record-sheet';
import { useClientSource } from './use-client-source';

interface ClientFilterProps {
  value: Client | null;
  onChange: (client: Client | null) => void;
}

/** A chip that filters a list by client. While a client is selected, a press clears the filter. */
export function ClientFilter({ value, onChange }: ClientFilterProps): ReactElement {
  const source = useClientSource();
  const [isOpen, setIsOpen] = useState(false);

  function toggleSheet(): void {
    setIsOpen(!isOpen);
  }

  function clearFilter(): void {
    onChange(null);
  }

  if (value) {
    return <Chip label={value.name} actionIcon="close" isSelected onPress={clearFilter} />;
  }
  return (
    <>
      <Chip label="Client" actionIcon="chevron-down" isSelected={false} onPress={toggleSheet} />
      {isOpen && <RecordSheet source={source} onSelect={onChange} onClose={toggleSheet} />}
    </>
  );
}
