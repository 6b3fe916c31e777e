import { useState } from 'react';
import { useDependencies } from '../../dependencies';

/** The id of the record that a form creates. It is constant, so a retry after a lost response creates no duplicate. */
export function useRecordId(): string {
  const { generateId } = useDependencies();
  const [recordId] = useState(generateId);
  return recordId;
}
