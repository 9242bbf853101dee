import type {Fact, TableBlock, TableCell} from '../model';
import {layoutColumns, type ColumnLayout} from './columnLayout';
import {markup, type Markup} from './markup';
import {renderCellContent, renderRow} from './renderCell';

/** Markup that a page break must not cut. */
export interface Fragment extends Markup {
  /** Moves to the next page together with the following fragment. */
  keepsWithNext?: boolean;
}

// iOS does not repeat a table's header, so a short table stays on one page.
const MAX_UNBROKEN_ROW_COUNT = 9;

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
  layouts: ColumnLayout[],
  renderContent: (layout: ColumnLayout) => Markup,
): Markup[] =>
  layouts.map(
    layout =>
      markup`<div class="cell ${layout.className}" style="width:${layout.widthPercent.toFixed(2)}%">${renderContent(layout)}</div>`,
  );

const renderHeader = (layouts: ColumnLayout[]): Markup =>
  markup`<div class="row table-header">${renderColumns(layouts, ({title}) => markup`${title}`)}</div>`;

const renderTableRow = (layouts: ColumnLayout[], cells: TableCell[]): Markup =>
  markup`<div class="row table-row ruled">${renderColumns(
    layouts,
    ({columnIndex, optionIndex}) => {
      const cell = cells[columnIndex] ?? {text: ''};
      return optionIndex === undefined
        ? renderCellContent(cell)
        : renderOption(cell, optionIndex === cell.optionIndex);
    },
  )}</div>`;

const renderTotal = (total: Fact): Markup =>
  renderRow('total', [
    markup`${total.label}`,
    markup`<div class="right">${renderCellContent(total)}</div>`,
  ]);

/** Each row is its own block: WebKit ignores `break-inside` on a `<tr>`. */
export const renderTable = ({columns, rows, total}: TableBlock): Fragment[] => {
  const layouts = layoutColumns(columns);
  const isUnbroken = rows.length <= MAX_UNBROKEN_ROW_COUNT;
  const lastIndex = rows.length - 1;
  // Neither the first nor the last row is left alone on a page.
  const keepsWithNextRow = (index: number): boolean =>
    isUnbroken || index === 0 || index === lastIndex - 1;
  return [
    {...renderHeader(layouts), keepsWithNext: true},
    ...rows.map((cells, index) => ({
      ...renderTableRow(layouts, cells),
      keepsWithNext:
        index < lastIndex ? keepsWithNextRow(index) : Boolean(total),
    })),
    ...(total ? [renderTotal(total)] : []),
  ];
};
