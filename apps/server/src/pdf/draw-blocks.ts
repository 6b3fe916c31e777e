import { CONTENT_WIDTH, MARGIN, type Pdf, setTextStyle, type TextStyle } from './create-pdf.ts';

const CELL_PADDING = 6;
const COLUMN_GAP = 12;
const BLOCK_GAP = 18;
const HALF_WIDTH = (CONTENT_WIDTH - COLUMN_GAP) / 2;

interface Cell {
  text: string;
  width: number;
  style: TextStyle;
  align?: 'right';
}

interface Row {
  cells: Cell[];
  height: number;
}

function buildRow(pdf: Pdf, cells: Cell[]): Row {
  const heights = cells.map(({ text, width, style }) => setTextStyle(pdf, style).heightOfString(text, { width }));
  return { cells, height: Math.max(...heights) + CELL_PADDING };
}

/** Content taller than a page starts on the current one, if a few lines fit, and flows onto the next. */
function needsNewPage(pdf: Pdf, height: number): boolean {
  const requiredHeight = height > pdf.page.maxY() - 2 * MARGIN ? MARGIN : height;
  return pdf.y + requiredHeight > pdf.page.maxY();
}

function startBlock(pdf: Pdf, height: number): void {
  pdf.y += BLOCK_GAP;
  if (needsNewPage(pdf, height)) {
    pdf.addPage();
  }
}

/** Only the first cell may be taller than the page. It is then drawn last, because it changes the current page. */
function drawRow(pdf: Pdf, { cells, height }: Row): void {
  const top = pdf.y;
  const isOverflowing = top + height - CELL_PADDING > pdf.page.maxY();
  const positionedCells = cells.map((cell, index) => ({
    ...cell,
    left: cells.slice(0, index).reduce((left, { width }) => left + width + COLUMN_GAP, MARGIN),
  }));
  for (const { text, width, style, align, left } of isOverflowing ? positionedCells.toReversed() : positionedCells) {
    setTextStyle(pdf, style).text(text, left, top, { width, align });
  }
  pdf.y = isOverflowing ? pdf.y + CELL_PADDING : top + height;
}

function drawRule(pdf: Pdf): void {
  pdf
    .moveTo(MARGIN, pdf.y)
    .lineTo(MARGIN + CONTENT_WIDTH, pdf.y)
    .lineWidth(0.75)
    .stroke('#E1E7E4');
  pdf.y += CELL_PADDING + 2;
}

export function drawTextBlock(pdf: Pdf, heading: string, text: string, style: TextStyle = 'body'): void {
  const row = buildRow(pdf, [{ text, style, width: CONTENT_WIDTH }]);
  startBlock(pdf, row.height + BLOCK_GAP);
  setTextStyle(pdf, 'muted').text(heading, MARGIN);
  drawRow(pdf, row);
}

/** Draws two blocks side by side, or one under the other when they are too long for the rest of the page. */
export function drawTextColumns(pdf: Pdf, blocks: { heading: string; text: string }[]): void {
  const headingRow = buildRow(
    pdf,
    blocks.map(({ heading }) => ({ text: heading, style: 'muted', width: HALF_WIDTH })),
  );
  const textRow = buildRow(
    pdf,
    blocks.map(({ text }) => ({ text, style: 'body', width: HALF_WIDTH })),
  );
  if (pdf.y + BLOCK_GAP + headingRow.height + textRow.height > pdf.page.maxY()) {
    for (const { heading, text } of blocks) {
      drawTextBlock(pdf, heading, text);
    }
    return;
  }
  pdf.y += BLOCK_GAP;
  drawRow(pdf, headingRow);
  pdf.y -= CELL_PADDING;
  drawRow(pdf, textRow);
}

export interface LabeledValue {
  label: string;
  value: string;
  isTotal?: boolean;
}

/** Keeps the rows together on one page. */
export function drawValues(pdf: Pdf, values: LabeledValue[], heading?: string): void {
  const headingRows =
    heading === undefined ? [] : [buildRow(pdf, [{ text: heading, style: 'strong', width: CONTENT_WIDTH }])];
  const rows = values.map(({ label, value, isTotal }) => {
    const style = isTotal ? 'strong' : 'body';
    return buildRow(pdf, [
      { text: label, style, width: HALF_WIDTH },
      { text: value, style, width: HALF_WIDTH, align: 'right' },
    ]);
  });
  startBlock(
    pdf,
    [...headingRows, ...rows].reduce((height, row) => height + row.height, BLOCK_GAP),
  );
  for (const row of headingRows) {
    drawRow(pdf, row);
    drawRule(pdf);
  }
  for (const row of rows) {
    drawRow(pdf, row);
  }
}

/** The first column wraps. The others are right-aligned and never wrap. The headings repeat on each page of rows. */
export function drawTable(pdf: Pdf, headings: string[], textRows: string[][]): void {
  setTextStyle(pdf, 'body');
  const numberWidths = headings
    .slice(1)
    .map(
      (_, index) =>
        Math.max(...[headings, ...textRows].map((texts) => pdf.widthOfString(texts[index + 1] ?? ''))) + COLUMN_GAP,
    );
  const firstWidth = numberWidths.reduce((width, numberWidth) => width - numberWidth - COLUMN_GAP, CONTENT_WIDTH);

  function buildTableRow([firstText = '', ...numberTexts]: string[], style: TextStyle): Row {
    const numberCells = numberWidths.map((width, index): Cell => ({
      text: numberTexts[index] ?? '',
      width,
      style,
      align: 'right',
    }));
    return buildRow(pdf, [{ text: firstText, width: firstWidth, style }, ...numberCells]);
  }

  const headingRow = buildTableRow(headings, 'muted');
  let pageWithHeadings: PDFKit.PDFPage | undefined;
  pdf.y += BLOCK_GAP;
  for (const row of textRows.map((texts) => buildTableRow(texts, 'body'))) {
    if (needsNewPage(pdf, row.height + 2 * headingRow.height)) {
      pdf.addPage();
    }
    if (pdf.page !== pageWithHeadings) {
      pageWithHeadings = pdf.page;
      drawRow(pdf, headingRow);
      drawRule(pdf);
    }
    drawRow(pdf, row);
    drawRule(pdf);
  }
}
