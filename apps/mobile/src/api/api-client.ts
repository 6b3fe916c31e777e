import type { Endpoint } from '@invoicing/contract/endpoint';
import type { Dependencies } from '../dependencies';
import type { LocalFile, TransferProgress } from '../ports/files';
import { ApiError } from './api-error';
import { buildPath, type EndpointInput, type RequestInput } from './endpoint-input';
import { createResponseError, parseResponse, type EndpointResult } from './parse-response';
import { sendWithTimeout, type Sender } from './send-with-timeout';

/** After the last byte of an upload, the server still has to resize the image or import the rows. */
const FILE_TIMEOUT_FACTOR = 3;

interface RequestOptions {
  signal?: AbortSignal;
}

interface FileOptions extends RequestOptions {
  onProgress?: (progress: TransferProgress) => void;
}

export interface ApiClient {
  request: <E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E>,
    options?: RequestOptions,
  ) => Promise<EndpointResult<E>>;
  uploadFile: <E extends Endpoint>(
    endpoint: E,
    input: Omit<RequestInput, 'body'> & { file: LocalFile; fields?: Record<string, string> },
    options?: FileOptions,
  ) => Promise<EndpointResult<E>>;
  downloadFile: <E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E> & { fileName: string },
    options?: FileOptions,
  ) => Promise<LocalFile>;
  /** Returns the `source` of an image that needs the session token. */
  getImageSource: <E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E>,
  ) => { uri: string; headers: Record<string, string> };
}

interface ApiClientOptions {
  token?: string;
  onSuccess?: () => void;
  onError?: (error: ApiError) => void;
}

export function createApiClient(
  { apiUrl, requestTimeoutMs, fetch, files }: Dependencies,
  { token, onSuccess, onError }: ApiClientOptions = {},
): ApiClient {
  const headers: Record<string, string> = token === undefined ? {} : { Authorization: `Bearer ${token}` };

  function buildUrl(endpoint: Endpoint, input: RequestInput): string {
    return apiUrl + buildPath(endpoint, input);
  }

  async function reportOutcome<Result>(pendingResult: Promise<Result>): Promise<Result> {
    try {
      const result = await pendingResult;
      onSuccess?.();
      return result;
    } catch (error) {
      if (error instanceof ApiError) {
        onError?.(error);
      }
      throw error;
    }
  }

  function transferFile<Result>(
    options: FileOptions,
    startTransfer: (options: Required<FileOptions>) => Promise<Result>,
  ): Promise<Result> {
    const send: Sender<Result> = (signal, restartTimeout) =>
      startTransfer({
        signal,
        onProgress(progress) {
          restartTimeout();
          options.onProgress?.(progress);
        },
      });
    return sendWithTimeout(send, requestTimeoutMs * FILE_TIMEOUT_FACTOR, options.signal);
  }

  return {
    request(endpoint, input, options = {}) {
      const content =
        input.body === undefined
          ? { headers }
          : { headers: { ...headers, 'Content-Type': 'application/json' }, body: JSON.stringify(input.body) };
      const pendingResponse = sendWithTimeout(
        async (signal) => {
          const response = await fetch(buildUrl(endpoint, input), { ...content, method: endpoint.method, signal });
          return { status: response.status, body: await response.text() };
        },
        requestTimeoutMs,
        options.signal,
      );
      return reportOutcome(pendingResponse.then((response) => parseResponse(endpoint, response)));
    },

    uploadFile(endpoint, { file, fields = {}, ...input }, options = {}) {
      const pendingResponse = transferFile(options, (transferOptions) =>
        files.uploadFile({ ...transferOptions, url: buildUrl(endpoint, input), headers, file, fields }),
      );
      return reportOutcome(pendingResponse.then((response) => parseResponse(endpoint, response)));
    },

    downloadFile(endpoint, input, options = {}) {
      // An invoice number can contain a slash, which would be read as a directory.
      const fileName = input.fileName.replace(/[^\w .()-]/g, '-');
      const pendingFile = transferFile(options, (transferOptions) =>
        files.downloadFile({ ...transferOptions, url: buildUrl(endpoint, input), headers, fileName }),
      ).then((result) => {
        if (!result.isSuccess) {
          throw createResponseError(endpoint, { status: result.status, body: '' });
        }
        return {
          uri: result.uri,
          name: fileName,
          mimeType: endpoint.schema.produces?.[0] ?? 'application/octet-stream',
        };
      });
      return reportOutcome(pendingFile);
    },

    getImageSource: (endpoint, input) => ({ uri: buildUrl(endpoint, input), headers }),
  };
}
