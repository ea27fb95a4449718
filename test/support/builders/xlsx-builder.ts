import { strToU8, zipSync } from 'fflate';
import { mapValues } from 'remeda';

/** Excel's built-in number formats. A cell's style index is its position in this list. */
const FORMAT_IDS = { general: 0, date: 14, time: 20, duration: 46 };

/** A formatted cell holds a number of days, as Excel stores dates, times and durations. */
type Cell = string | number | null | { format: keyof typeof FORMAT_IDS; days: number };

function getColumnLetters(columnIndex: number): string {
  const letter = String.fromCharCode(65 + (columnIndex % 26));
  return columnIndex < 26 ? letter : getColumnLetters(Math.floor(columnIndex / 26) - 1) + letter;
}

function buildCellXml(cell: Cell, address: string): string {
  if (cell === null) return '';
  if (typeof cell === 'string') return `<c r="${address}" t="str"><v>${cell}</v></c>`;
  if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
  return `<c r="${address}" s="${Object.keys(FORMAT_IDS).indexOf(cell.format)}"><v>${cell.days}</v></c>`;
}

function buildSheetXml(rows: Cell[][]): string {
  const rowsXml = rows.map((cells, rowIndex) => {
    const cellsXml = cells.map((cell, index) =>
      buildCellXml(cell, `${getColumnLetters(index)}${rowIndex + 1}`),
    );
    return `<row r="${rowIndex + 1}">${cellsXml.join('')}</row>`;
  });
  return `<worksheet><sheetData>${rowsXml.join('')}</sheetData></worksheet>`;
}

export function buildXlsxBytes(
  rowsBySheetName: Record<string, Cell[][]>,
  { uses1904Epoch = false } = {},
): Uint8Array {
  const sheets = Object.entries(rowsBySheetName);
  const sheetTags = sheets.map(
    ([name], index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index}"/>`,
  );
  const relationshipTags = sheets.map(
    (_sheet, index) =>
      `<Relationship Id="rId${index}" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/worksheet" Target="worksheets/sheet${index}.xml"/>`,
  );
  const styleTags = Object.values(FORMAT_IDS).map((id) => `<xf numFmtId="${id}"/>`);
  const parts = {
    'xl/workbook.xml': `<workbook><workbookPr date1904="${Number(uses1904Epoch)}"/><sheets>${sheetTags.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${relationshipTags.join('')}</Relationships>`,
    'xl/styles.xml': `<styleSheet><cellXfs>${styleTags.join('')}</cellXfs></styleSheet>`,
    ...Object.fromEntries(
      sheets.map(([, rows], index) => [`xl/worksheets/sheet${index}.xml`, buildSheetXml(rows)]),
    ),
  };
  return zipSync(mapValues(parts, (xml) => strToU8(xml)));
}
