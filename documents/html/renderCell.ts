import type {SymbolName} from '../diagram/symbols';
import type {Cell} from '../model';
import {markup, type Markup} from './markup';
import {renderSymbol} from './renderDrawing';

export const renderSymbolText = (name: SymbolName, text: string): Markup =>
  markup`<div class="rated ${name}">${renderSymbol(name)}${text}</div>`;

export const renderCellContent = ({
  text,
  detail,
  condition,
  isStrong,
}: Cell): Markup => {
  const content = condition
    ? renderSymbolText(condition, text)
    : markup`<div class="${isStrong && 'strong'}">${text}</div>`;
  return detail
    ? markup`${content}<div class="detail">${detail}</div>`
    : content;
};

/** One row of equal-width cells. */
export const renderRow = (className: string, contents: Markup[]): Markup =>
  markup`<div class="row ${className}">${contents.map(
    content => markup`<div class="cell">${content}</div>`,
  )}</div>`;

/** Rows of `columnCount` cells. Empty cells pad the last row. */
export const renderGrid = (
  className: string,
  contents: Markup[],
  columnCount: number,
): Markup[] =>
  Array.from(
    {length: Math.ceil(contents.length / columnCount)},
    (_, rowIndex) =>
      renderRow(
        className,
        Array.from(
          {length: columnCount},
          (__, columnIndex) =>
            contents[rowIndex * columnCount + columnIndex] ?? markup``,
        ),
      ),
  );
