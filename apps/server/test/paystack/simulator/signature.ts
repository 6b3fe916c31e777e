import { createHmac } from 'node:crypto';

export const SECRET_KEY = 'sk_test_simulator';
export const SIGNING_SECRET = 'whsec_simulator';

export function buildSignatureHeaders(rawBody, { signedAt = new Date(), signingSecrets = [SIGNING_SECRET] } = {}) {
  const timestamp = Math.floor(signedAt.getTime() / 1000);
  const signatures = signingSecrets.map(
    (secret, index) => `v1=key${index}:${computeHmac(secret, `${timestamp}.${rawBody}`)}`,
  );
  return { 'paystack-signature': [`t=${timestamp}`, ...signatures].join(',') };
}

export function buildLegacySignatureHeaders(rawBody, secretKey = SECRET_KEY) {
  return { 'x-paystack-signature': computeHmac(secretKey, rawBody) };
}

function computeHmac(key, content) {
  return createHmac('sha512', key).update(content).digest('hex');
}
