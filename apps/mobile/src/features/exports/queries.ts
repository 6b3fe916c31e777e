import { exportEndpoints } from '@invoicing/contract/exports';
import { type ServerFile, useServerFile } from '../../api/use-server-file';

const { exportYear } = exportEndpoints;

export function useYearExport(): ServerFile<typeof exportYear> {
  return useServerFile(exportYear);
}
