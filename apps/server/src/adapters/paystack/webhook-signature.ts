import { createHmac, timingSafeEqual } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';

const TIMESTAMP_TOLERANCE_SECONDS = 300;

export interface SignatureOptions {
  secretKey: string;
  /** When set, only the timestamped scheme is accepted. */
  webhookSigningSecret?: string;
}

export function hasValidSignature(
  { secretKey, webhookSigningSecret }: SignatureOptions,
  rawBody: Buffer,
  headers: IncomingHttpHeaders,
  now: Date,
): boolean {
  if (webhookSigningSecret === undefined) {
    return isEqualDigest(computeDigest(secretKey, rawBody), String(headers['x-paystack-signature']));
  }

  const { timestamp, digests } = parseSignatureHeader(String(headers['paystack-signature']));
  const isRecent = Math.abs(now.getTime() / 1000 - Number(timestamp)) <= TIMESTAMP_TOLERANCE_SECONDS;
  const expectedDigest = computeDigest(webhookSigningSecret, Buffer.concat([Buffer.from(`${timestamp}.`), rawBody]));
  return isRecent && digests.some((digest) => isEqualDigest(expectedDigest, digest));
}

/** Parses `t=<unix seconds>,v1=<key id>:<hex>`. During a key rotation the header has one v1 for each key. */
function parseSignatureHeader(header: string): { timestamp: string; digests: string[] } {
  const fields = header.split(',').map((field) => field.trim());
  return {
    timestamp: fields.find((field) => field.startsWith('t='))?.slice('t='.length) ?? '',
    digests: fields.filter((field) => field.startsWith('v1=')).map((field) => field.slice(field.lastIndexOf(':') + 1)),
  };
}

function computeDigest(key: string, content: Buffer): Buffer {
  return createHmac('sha512', key).update(content).digest();
}

function isEqualDigest(expectedDigest: Buffer, hexDigest: string): boolean {
  const digest = Buffer.from(hexDigest, 'hex');
  return digest.length === expectedDigest.length && timingSafeEqual(digest, expectedDigest);
}
