import type {Column, Fact, TableBlock, TableCell} from '../model';
import {markup, type Markup} from './markup';
import {renderCellContent, renderRow} from './renderCell';

/** Markup that a page break must not cut. */
export interface Fragment extends Markup {
  /** Moves to the next page together with the following fragment. */
  keepsWithNext?: boolean;
}

// iOS does not repeat a table's header, so a short table stays on one page.
const MAX_UNBROKEN_ROW_COUNT = 6;

const renderTickBox = (isTicked: boolean): Markup =>
  markup`<svg class="tick-box" viewBox="0 0 12 12" fill="none" stroke="currentColor"><path d="M.5 .5h11v11H.5z"/>${
    isTicked && markup`<path d="M2.4 6.2l2.5 2.6 4.7-5.8" stroke-width="2"/>`
  }</svg>`;

// The ticked box repeats its option, for a row printed away from the header.
const renderOption = (cell: TableCell, isTicked: boolean): Markup =>
  markup`${renderTickBox(isTicked)}${
    isTicked &&
    markup`<div class="option-label ${cell.condition}">${cell.text}</div>`
  }`;

const renderColumns = (
  columns: Column[],
  renderContents: (column: Column, columnIndex: number) => Markup[],
): Markup[] => {
  const totalWeight = columns.reduce((sum, {weight}) => sum + weight, 0);
  return columns.flatMap((column, columnIndex) => {
    const contents = renderContents(column, columnIndex);
    const percent = (100 * column.weight) / totalWeight / contents.length;
    const className = column.options ? 'option' : column.align;
    return contents.map(
      content =>
        markup`<div class="cell ${className}" style="width:${percent.toFixed(2)}%">${content}</div>`,
    );
  });
};

const renderHeader = (columns: Column[]): Markup =>
  markup`<div class="row table-header">${renderColumns(columns, column =>
    (column.options ?? [column.title]).map(title => markup`${title}`),
  )}</div>`;

const renderTableRow = (columns: Column[], cells: TableCell[]): Markup =>
  markup`<div class="row table-row ruled">${renderColumns(
    columns,
    ({options}, columnIndex) => {
      const cell = cells[columnIndex] ?? {text: ''};
      return options
        ? options.map((_, index) =>
            renderOption(cell, index === cell.optionIndex),
          )
        : [renderCellContent(cell)];
    },
  )}</div>`;

const renderTotal = (total: Fact): Markup =>
  renderRow('total', [
    markup`${total.label}`,
    markup`<div class="right">${renderCellContent(total)}</div>`,
  ]);

/** Each row is its own block: WebKit ignores `break-inside` on a `<tr>`. */
export const renderTable = ({columns, rows, total}: TableBlock): Fragment[] => {
  const isUnbroken = rows.length <= MAX_UNBROKEN_ROW_COUNT;
  return [
    {...renderHeader(columns), keepsWithNext: true},
    ...rows.map((cells, index) => ({
      ...renderTableRow(columns, cells),
      keepsWithNext: index < rows.length - 1 ? isUnbroken : Boolean(total),
    })),
    ...(total ? [renderTotal(total)] : []),
  ];
};
