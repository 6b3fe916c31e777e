import type { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';

export function sanitizeFileName(fileName: string): string {
  return fileName.replace(/[^\w .-]/g, '-');
}

export function sendFile(
  reply: FastifyReply,
  fileName: string,
  contentType: string,
  content: Buffer | Readable,
): FastifyReply {
  return reply
    .type(contentType)
    .header('content-disposition', `inline; filename="${sanitizeFileName(fileName)}"`)
    .send(content);
}
