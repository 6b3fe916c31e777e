import type { ErrorCode } from '@invoicing/contract/errors';
import type { FastifyRequest } from 'fastify';
import { ApiError, createValidationError } from '../api-error.ts';

interface Upload {
  fields: Record<string, unknown>;
  content: Buffer;
}

/** Reads a multipart request with one file. The fields may come before or after it. */
export async function readUpload(
  request: FastifyRequest,
  maxSizeBytes: number,
  tooLargeCode: ErrorCode,
): Promise<Upload> {
  const fields: Record<string, unknown> = {};
  let content: Buffer | undefined;
  try {
    for await (const part of request.parts({
      limits: { fileSize: maxSizeBytes, files: 1, fields: 10, fieldSize: 1000 },
    })) {
      if (part.type === 'file') {
        content = await part.toBuffer();
      } else {
        fields[part.fieldname] = part.value;
      }
    }
  } catch (error) {
    throw error instanceof request.server.multipartErrors.RequestFileTooLargeError
      ? new ApiError(tooLargeCode, `file exceeds ${maxSizeBytes} bytes`)
      : new ApiError('validation_failed', `The multipart body is invalid: ${String(error)}`);
  }
  if (content === undefined) {
    throw createValidationError({ file: 'Choose a file' });
  }
  return { fields, content };
}
