import { extractText } from 'unpdf';

export async function readPdfPages(content) {
  return (await extractText(new Uint8Array(content))).text;
}

export async function readPdfText(content) {
  return (await readPdfPages(content)).join('\n');
}
