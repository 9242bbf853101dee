import Papa from 'papaparse';
import type {FilesPort} from '../../device/ports/files';
import type {Formatter} from '../../i18n/formatter';
import {throwIfAborted, type TaskOptions} from '../../store/backup/timeSlices';
import {columnMessages} from './messages';

/** Without it, Excel reads UTF-8 in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
const FORMULA_PATTERN = /^\s*[=+\-@]/;

/** Rows serialized between file calls, which let the interface run. */
const CHUNK_ROW_COUNT = 500;

type CsvCell = string | number | undefined;
type CsvColumn = keyof typeof columnMessages;
export type CsvRow = Partial<Record<CsvColumn, CsvCell>>;

/** Rows are derived record by record, so that only one chunk is in memory. */
export interface CsvTable {
  columns: readonly CsvColumn[];
  rowSources: (() => CsvRow[])[];
}

/** Papa's own formula escape would also turn `-2,5` into text. */
const formatCell = (cell: CsvCell = '', decimalSeparator: string): string => {
  if (typeof cell === 'number') {
    return String(cell).replace('.', decimalSeparator);
  }
  return FORMULA_PATTERN.test(cell) ? `'${cell}` : cell;
};

/** Spreadsheets that use a decimal comma expect semicolons between cells. */
const serializeRows = (rows: CsvCell[][], decimalSeparator: string): string => {
  const text = Papa.unparse(
    rows.map(row => row.map(cell => formatCell(cell, decimalSeparator))),
    {delimiter: decimalSeparator === ',' ? ';' : ',', newline: LINE_END},
  );
  return rows.length > 0 ? text + LINE_END : '';
};

export const writeCsv = async (
  files: FilesPort,
  path: string,
  {columns, rowSources}: CsvTable,
  {formatText, region: {decimalSeparator}}: Formatter,
  {onProgress, signal}: TaskOptions,
): Promise<void> => {
  await files.writeText(path, BYTE_ORDER_MARK);
  let rows: CsvCell[][] = [
    columns.map(column => formatText(columnMessages[column])),
  ];
  for (const [index, listRows] of rowSources.entries()) {
    if (rows.length >= CHUNK_ROW_COUNT) {
      await files.appendText(path, serializeRows(rows, decimalSeparator));
      rows = [];
      throwIfAborted(signal);
      onProgress?.(index / rowSources.length);
    }
    for (const row of listRows()) {
      rows.push(columns.map(column => row[column]));
    }
  }
  await files.appendText(path, serializeRows(rows, decimalSeparator));
};
