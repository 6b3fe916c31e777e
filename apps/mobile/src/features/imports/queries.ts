import {
  importEndpoints,
  type ImportRecordType,
  type ImportResult,
  MAX_IMPORT_SIZE_BYTES,
} from '@invoicing/contract/imports';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { MESSAGES_BY_CODE, UserFacingError } from '../../api/error-messages';
import { invalidateQueries } from '../../api/invalidation';
import { useApiClient } from '../../api/use-api-client';
import type { PickedDocument } from '../../ports/files';

interface ImportRequest {
  recordType: ImportRecordType;
  file: PickedDocument;
  dryRun: boolean;
}

export function useImportFile(): UseMutationResult<ImportResult, Error, ImportRequest> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn({ recordType, file, dryRun }) {
      // Refusing here spares the user the data of an upload that the server would refuse.
      if ((file.sizeBytes ?? 0) > MAX_IMPORT_SIZE_BYTES) {
        throw new UserFacingError(MESSAGES_BY_CODE.import_too_large);
      }
      return apiClient.uploadFile(importEndpoints.importRecords, { params: { recordType }, query: { dryRun }, file });
    },
    onSettled: () => void invalidateQueries(queryClient),
  });
}
