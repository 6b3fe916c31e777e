import fs from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { create as createFont } from 'fontkit';
import PDFDocument from 'pdfkit';

export type Pdf = PDFKit.PDFDocument;

const A4_WIDTH = 595.28;
export const MARGIN = 48;
export const CONTENT_WIDTH = A4_WIDTH - 2 * MARGIN;

function loadFont(variant: string): ReturnType<typeof createFont> {
  return createFont(
    fs.readFileSync(new URL(import.meta.resolve(`@expo-google-fonts/inter/${variant}/Inter_${variant}.ttf`))),
  );
}

// Inter has ₦ and the letters of Yoruba, Igbo and Hausa. Parsing it once saves most of a document's rendering time.
const FONTS = { regular: loadFont('400Regular'), bold: loadFont('600SemiBold') };

const TEXT_STYLES = {
  title: { font: 'bold', size: 22, color: '#0B6B4D' },
  amount: { font: 'bold', size: 18, color: '#101915' },
  strong: { font: 'bold', size: 10, color: '#101915' },
  body: { font: 'regular', size: 10, color: '#101915' },
  muted: { font: 'regular', size: 9, color: '#56635D' },
};
export type TextStyle = keyof typeof TEXT_STYLES;

export function setTextStyle(pdf: Pdf, style: TextStyle): Pdf {
  const { font, size, color } = TEXT_STYLES[style];
  return pdf.font(font, size).fillColor(color);
}

function drawPageNumbers(pdf: Pdf, title: string): void {
  const pageCount = pdf.bufferedPageRange().count;
  for (let pageIndex = 0; pageCount > 1 && pageIndex < pageCount; pageIndex += 1) {
    pdf.switchToPage(pageIndex);
    // With a line break allowed, text in the bottom margin would start a new page.
    setTextStyle(pdf, 'muted').text(`${title} · Page ${pageIndex + 1} of ${pageCount}`, MARGIN, pdf.page.maxY() + 14, {
      lineBreak: false,
    });
  }
}

export function createPdf(title: string, drawContent: (pdf: Pdf) => void): Promise<Buffer> {
  // An empty font name skips loading Helvetica.
  const pdf = new PDFDocument({
    size: 'A4',
    margin: MARGIN,
    font: '',
    bufferPages: true,
    lang: 'en-NG',
    info: { Title: title },
  });
  pdf.registerFont('regular', FONTS.regular).registerFont('bold', FONTS.bold).lineGap(2);
  setTextStyle(pdf, 'title').text(title);
  drawContent(pdf);
  drawPageNumbers(pdf, title);
  pdf.end();
  return buffer(pdf);
}
