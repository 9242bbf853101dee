import type {Formatter} from '../../i18n/formatter';
import type {Block, Column, TableCell} from '../model';
import {columnMessages} from './messages';

export interface ColumnDefinition extends Omit<Column, 'title'> {
  name: keyof typeof columnMessages;
}

/** No block when `rows` is empty. */
export const createTable = (
  {formatText}: Formatter,
  definitions: readonly ColumnDefinition[],
  rows: TableCell[][],
): Block[] => {
  const columns = definitions.map(({name, ...column}) => ({
    ...column,
    title: formatText(columnMessages[name]),
  }));
  return rows.length > 0 ? [{type: 'table', columns, rows}] : [];
};

/** No block when `content` is empty, and no heading when `text` is. */
export const createSection = (
  type: 'heading' | 'subheading',
  text: string,
  content: Block[],
): Block[] =>
  content.length > 0 && text !== '' ? [{type, text}, ...content] : content;
