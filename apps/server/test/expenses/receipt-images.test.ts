import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { buildImage, createExpense, uploadImage } from '../support/expenses.ts';
import { buildErrorResponse, repeatConcurrently } from '../support/http-client.ts';
import { listStoredFiles } from '../support/media.ts';
import { createProfile } from '../support/profiles.ts';

async function createEmptyExpense() {
  const profile = await createProfile();
  return { profile, expense: await createExpense(profile) };
}

async function storeImage(content) {
  const { profile, expense } = await createEmptyExpense();
  const { body } = await uploadImage(profile, expense, { content });
  return sharp(await profile.get(`/media/${body.id}`)).metadata();
}

test('a sideways photo is stored upright', async () => {
  const content = await buildImage(4000, 3000).withMetadata({ orientation: 6 }).jpeg().toBuffer();

  expect(await storeImage(content)).toMatchObject({ width: 1500, height: 2000 });
});

test('a stored image has no metadata', async () => {
  const content = await buildImage()
    .withExif({ IFD0: { Artist: 'Ada' } })
    .jpeg()
    .toBuffer();

  expect((await storeImage(content)).exif).toBeUndefined();
});

test('a noisy PNG is stored within 1 MB', async () => {
  const content = await sharp({
    create: { width: 1600, height: 1600, channels: 3, noise: { type: 'gaussian', mean: 128, sigma: 60 } },
  })
    .png()
    .toBuffer();

  expect((await storeImage(content)).size).toBeLessThanOrEqual(1_000_000);
});

test.each([
  ['a file above 10 MB', Buffer.alloc(10 * 1024 * 1024 + 1), 413, 'image_too_large'],
  ['an image above 50 megapixels', await buildImage(8000, 6400).png().toBuffer(), 413, 'image_too_large'],
  [
    'an SVG named .jpg',
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    400,
    'unsupported_image',
  ],
  ['a WebP image', await buildImage().webp().toBuffer(), 400, 'unsupported_image'],
  ['a truncated JPEG', (await buildImage(900, 900).jpeg().toBuffer()).subarray(0, 2000), 400, 'unsupported_image'],
  ['an empty file', Buffer.alloc(0), 400, 'unsupported_image'],
])('%s is refused without a change to the expense', async (_description, content, status, code) => {
  const { profile, expense } = await createEmptyExpense();

  const response = await uploadImage(profile, expense, { content });

  expect([response, await profile.get(`/expenses/${expense.id}`)]).toMatchObject([
    buildErrorResponse(status, code),
    expense,
  ]);
});

test('the sixth of six concurrent images is refused', async () => {
  const { profile, expense } = await createEmptyExpense();

  const responses = await repeatConcurrently(6, () => uploadImage(profile, expense));

  expect(responses.filter(({ status }) => status !== 200)).toMatchObject([buildErrorResponse(409, 'too_many_images')]);
});

test('a repeated upload stores one file', async () => {
  const { profile, expense } = await createEmptyExpense();
  const id = randomUUID();

  await repeatConcurrently(3, () => uploadImage(profile, expense, { id }));

  expect(await listStoredFiles(profile)).toHaveLength(1);
});

test.each(['expenses', 'media'])('DELETE /%s/:id removes the file', async (collection) => {
  const { profile, expense } = await createEmptyExpense();
  await uploadImage(profile, expense, { id: expense.id });

  await profile.delete(`/${collection}/${expense.id}`);

  await expect.poll(() => listStoredFiles(profile)).toEqual([]);
});
