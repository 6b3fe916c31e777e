import { DAY_MS } from '@invoicing/domain/dates';
import { zipSync } from 'fflate';

const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const EXCEL_EPOCH = '1899-12-30';

function buildCell(value, reference) {
  if (value instanceof Date) {
    return `<c r="${reference}" s="1"><v>${(value - Date.parse(EXCEL_EPOCH)) / DAY_MS}</v></c>`;
  }
  return typeof value === 'number'
    ? `<c r="${reference}"><v>${value}</v></c>`
    : `<c r="${reference}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

/** Returns an XLSX file with one sheet. extraXml follows its rows. */
export function buildWorkbook(rows, extraXml = '') {
  const rowsXml = rows.map((cells, rowIndex) => {
    const cellsXml = cells.map((value, columnIndex) => buildCell(value, `${'ABCDEF'[columnIndex]}${rowIndex + 1}`));
    return `<row r="${rowIndex + 1}">${cellsXml.join('')}</row>`;
  });
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONSHIPS}"><sheets><sheet name="Sheet1" sheetId="1" r:id="rId1"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="rId1" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/sheet1.xml"/><Relationship Id="rId2" Type="${RELATIONSHIPS}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml': '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    'xl/worksheets/sheet1.xml': `<worksheet><sheetData>${rowsXml.join('')}${extraXml}</sheetData></worksheet>`,
  };
  return Buffer.from(zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, Buffer.from(xml)]))));
}
