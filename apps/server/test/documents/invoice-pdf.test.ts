import { formatMoney } from '@invoicing/domain/format-money';
import { getDocumentProxy } from 'unpdf';
import { expect, test } from 'vitest';
import { createPdf, MARGIN } from '../../src/pdf/create-pdf.ts';
import { drawTextBlock } from '../../src/pdf/draw-blocks.ts';
import { createSentInvoice, getPublicPage } from '../support/invoices.ts';
import { readPdfPages, readPdfText } from '../support/pdf.ts';
import { createProfile, createProfileWithWallet } from '../support/profiles.ts';

const ACCENTED_NAME = 'Ọ̀ṣun Ẹ̀bùn Ɗan Ƙasa';
const LONG_URL = `https://example.com/${'a'.repeat(130)}`;
const LONG_TEXT = 'Brand work '.repeat(182).slice(0, 2000);

function buildItems(descriptions) {
  return descriptions.map((description) => ({ description, quantity: '1', unitPriceMinor: 1_000_00 }));
}

const MANY_ITEMS = buildItems([...Array.from({ length: 43 }, (_, index) => `Item ${index}.`), LONG_TEXT, LONG_URL]);

async function renderPdf(invoiceFields, businessName = 'Kora Studio') {
  const profile = await createProfileWithWallet({ businessName });
  const invoice = await createSentInvoice(profile, invoiceFields);
  return profile.get(`/invoices/${invoice.id}/pdf`);
}

function removeWhitespace(text) {
  return text.replace(/\s/g, '');
}

test('the API, the public page and the PDF show one total', async () => {
  const profile = await createProfile();
  const invoice = await createSentInvoice(profile, {
    items: Array(3).fill({ description: 'Hours', quantity: '0.33', unitPriceMinor: 10_000_50 }),
  });

  const texts = [
    formatMoney(invoice.totalMinor),
    (await getPublicPage(invoice)).body,
    await readPdfText(await profile.get(`/public/invoice/${invoice.publicToken}/pdf`)),
  ];

  expect(texts).toEqual(Array(3).fill(expect.stringContaining('₦9,900.51')));
});

test.each(['body', 'strong'])('Yoruba and Hausa letters in the style %s can be extracted', async (style) => {
  const content = await createPdf('Title', (pdf) => drawTextBlock(pdf, 'From', ACCENTED_NAME, style));

  expect(removeWhitespace(await readPdfText(content)).normalize()).toContain(
    removeWhitespace(ACCENTED_NAME).normalize(),
  );
});

test("one document's glyphs do not corrupt the text of the next", async () => {
  await renderPdf({}, 'Ẑ Ŵ Ĵ Ÿ');

  expect(await readPdfText(await renderPdf({}, 'ZWJY'))).toContain('ZWJY');
});

test('a long invoice keeps every description', async () => {
  const text = removeWhitespace(await readPdfText(await renderPdf({ items: MANY_ITEMS })));

  expect(MANY_ITEMS.filter(({ description }) => !text.includes(removeWhitespace(description)))).toEqual([]);
});

test('every page of items has the column headings', async () => {
  const pages = await readPdfPages(await renderPdf({ items: MANY_ITEMS }));

  expect(pages.filter((page) => page.includes('₦1,000.00')).map((page) => page.includes('Unit price'))).toEqual([
    true,
    true,
    true,
  ]);
});

test('a long invoice has its total once', async () => {
  expect((await readPdfText(await renderPdf({ items: MANY_ITEMS }))).match(/Total ₦45,000.00/g)).toHaveLength(1);
});

test.each([
  ['many items', MANY_ITEMS],
  ['a description taller than a page', buildItems(['line\n'.repeat(150), 'Next'])],
])('with %s no text overlaps', async (_description, items) => {
  const document = await getDocumentProxy(new Uint8Array(await renderPdf({ items })));

  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
    const content = await (await document.getPage(pageNumber)).getTextContent();
    const baselines = content.items
      .filter(({ str, transform }) => str.trim() && transform[4] === MARGIN)
      .map(({ transform }) => transform[5]);
    expect(baselines.length).toBeGreaterThan(1);
    expect(baselines.filter((baseline, index) => baseline < 20 || baselines[index - 1] - baseline < 10)).toEqual([]);
  }
});
