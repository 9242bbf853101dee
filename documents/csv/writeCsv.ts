import Papa from 'papaparse';
import type {FilesPort} from '../../device/ports/files';
import type {Formatter} from '../../i18n/formatter';
import {throwIfAborted, type TaskOptions} from '../../store/timeSlices';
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

/** Spreadsheets that use a decimal comma expect semicolons between cells. */
const serializeRows = (rows: CsvCell[][], decimalSeparator: string): string => {
  // Papa escapes strings only, so a negative number passed this way stays one.
  const localizeCell = (cell: CsvCell): unknown =>
    typeof cell === 'number'
      ? {toString: () => String(cell).replace('.', decimalSeparator)}
      : cell;
  const text = Papa.unparse(
    rows.map(row => row.map(localizeCell)),
    {
      delimiter: decimalSeparator === ',' ? ';' : ',',
      escapeFormulae: FORMULA_PATTERN,
      newline: LINE_END,
    },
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
