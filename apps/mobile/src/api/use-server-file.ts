import type { Endpoint } from '@invoicing/contract/endpoint';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useDependencies } from '../dependencies';
import type { TransferProgress } from '../ports/files';
import type { EndpointInput } from './endpoint-input';
import { useApiClient } from './use-api-client';

type FileAction = 'view' | 'share';
type FileInput<E extends Endpoint> = EndpointInput<E> & { fileName: string };

export interface ServerFile<E extends Endpoint> {
  viewFile: (input: FileInput<E>) => void;
  shareFile: (input: FileInput<E>) => void;
  pendingAction: FileAction | null;
  progress: TransferProgress | null;
  error: Error | null;
}

/** Downloads the file that `endpoint` produces, then opens it in the system viewer or the share sheet. */
export function useServerFile<E extends Endpoint>(endpoint: E): ServerFile<E> {
  const { files, sharing } = useDependencies();
  const apiClient = useApiClient();
  const [progress, setProgress] = useState<TransferProgress | null>(null);
  const controllerRef = useRef<AbortController>(null);

  const download = useMutation({
    async mutationFn({ action, input }: { action: FileAction; input: FileInput<E> }) {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      setProgress(null);
      const file = await apiClient.downloadFile(endpoint, input, {
        signal: controllerRef.current.signal,
        onProgress: setProgress,
      });
      if (action === 'view') {
        // An Android phone may have no PDF viewer. The share sheet can still save or send the file.
        await files.previewFile(file).catch(() => sharing.shareFile(file));
      } else {
        await sharing.shareFile(file);
      }
    },
  });

  // Leaving the screen cancels the download, so that no viewer opens over another screen.
  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    viewFile(input) {
      download.mutate({ action: 'view', input });
    },
    shareFile(input) {
      download.mutate({ action: 'share', input });
    },
    pendingAction: download.isPending ? download.variables.action : null,
    progress: download.isPending ? progress : null,
    error: download.error,
  };
}
