import {weakMapMemoize} from '@reduxjs/toolkit';
import {LIGHT_COLORS} from '../../helpers/palette';
import {
  PATH_DEFAULTS,
  TEXT_DEFAULTS,
  type DrawingElement,
} from '../diagram/elements';
import {
  drawLegendSymbol,
  LEGEND_SYMBOL_SIZE,
  type SymbolName,
} from '../diagram/symbols';
import {markup, type Markup} from './markup';

/** Converts React's attribute names, such as `strokeWidth`, to SVG's. */
const renderAttributes = (attributes: object): Markup[] =>
  Object.entries(attributes).map(
    ([name, value]) =>
      markup` ${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`,
  );

const renderElement = (element: DrawingElement): Markup =>
  element.tag === 'path'
    ? markup`<path${renderAttributes(element.attributes)}/>`
    : markup`<text${renderAttributes(element.attributes)}>${element.text}</text>`;

/** An `<svg>` with a view box of `width` by `height`. The style sheet sizes it. */
export const renderDrawing = (
  elements: readonly DrawingElement[],
  width: number,
  height: number,
): Markup =>
  markup`<svg viewBox="0 0 ${width} ${height}"${renderAttributes({
    ...PATH_DEFAULTS,
    ...TEXT_DEFAULTS,
  })}>${elements.map(renderElement)}</svg>`;

export const renderSymbol = weakMapMemoize((name: SymbolName): Markup =>
  renderDrawing(
    drawLegendSymbol(name, LIGHT_COLORS),
    LEGEND_SYMBOL_SIZE,
    LEGEND_SYMBOL_SIZE,
  ),
);
