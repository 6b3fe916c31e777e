import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { TODAY } from './fake-clock.ts';

export function buildExpense(overrides) {
  return { id: randomUUID(), amountMinor: 20_000_00, currency: 'NGN', date: TODAY, category: 'software', ...overrides };
}

export function createExpense(profile, overrides) {
  return profile.post('/expenses', buildExpense(overrides));
}

export function buildImage(width = 60, height = 80) {
  return sharp({ create: { width, height, channels: 3, background: 'gray' } });
}

export function buildUpload(content, fields = {}) {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  form.append('file', new Blob([content], { type: 'image/jpeg' }), 'upload.jpg');
  return form;
}

/** Returns the response, whatever its status. */
export async function uploadImage(profile, expense, { content, id = randomUUID() } = {}) {
  const upload = buildUpload(content ?? (await buildImage().jpeg().toBuffer()), { id, expenseId: expense.id });
  return profile.sendRequest('POST', '/media', upload);
}
