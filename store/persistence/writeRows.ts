import type {StoragePort} from '../../device/ports/storage';
import {mapTables} from '../../domain/tables';
import {FORMAT_VERSION} from './formatVersion';
import {countRecords, HEAD_KEY, type Row, type RowLayout} from './rowLayout';

/** Android writes a row larger than 2 MiB but cannot read it back. */
const MAX_ROW_BYTE_COUNT = 2_000_000;
const MAX_BYTES_PER_CODE_UNIT = 3;

/** An upper bound of the UTF-8 size, exact for ASCII. */
const getMaxByteCount = (text: string): number => {
  const nonAsciiCount = text.replace(/[ -~]/g, '').length;
  return text.length + nonAsciiCount * (MAX_BYTES_PER_CODE_UNIT - 1);
};

const serializeRow = ({key, records}: Row): string => {
  const text = JSON.stringify(records);
  if (
    text.length * MAX_BYTES_PER_CODE_UNIT > MAX_ROW_BYTE_COUNT &&
    getMaxByteCount(text) > MAX_ROW_BYTE_COUNT
  ) {
    throw new RangeError(`Row ${key} exceeds ${MAX_ROW_BYTE_COUNT} bytes.`);
  }
  return text;
};

/** Atomically writes `rows` and the head row that describes `layout`. */
export const writeRows = async (
  storage: StoragePort,
  layout: RowLayout,
  rows: Row[],
): Promise<void> => {
  const recordCounts = mapTables(name => countRecords(layout.rows[name]));
  await storage.setMany({
    ...Object.fromEntries(rows.map(row => [row.key, serializeRow(row)])),
    [HEAD_KEY]: JSON.stringify({version: FORMAT_VERSION, recordCounts}),
  });
};
