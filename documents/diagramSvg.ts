import type {Condition} from '../domain/condition';
import {createDiagram, listViewpoints} from '../domain/diagram/diagram';
import {DIAGRAM_WIDTH} from '../domain/diagram/types';
import type {Table} from '../domain/records/common';
import type {Rig} from '../domain/records/inspection';
import {LIGHT_COLORS} from '../helpers/palette';
import type {Formatter} from '../i18n/formatter';
import {formatViewpointTitle, symbolMessages} from './diagram/diagramText';
import {drawDiagram} from './diagram/drawDiagram';
import {
  PATH_DEFAULTS,
  TEXT_DEFAULTS,
  type DrawingElement,
} from './diagram/elements';
import {
  drawLegendSymbol,
  LEGEND_CONDITIONS,
  LEGEND_SYMBOL_SIZE,
} from './diagram/symbols';

export interface DiagramSvg {
  title: string;
  /** It has a view box of `width` by `height`, and no fixed size. */
  svg: string;
  width: number;
  height: number;
}

const escapeText = (text: string): string =>
  text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);

const formatAttributes = (attributes: object): string =>
  Object.entries(attributes)
    .map(
      ([name, value]) =>
        `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`,
    )
    .join(' ');

const formatElement = (element: DrawingElement): string => {
  const attributes = formatAttributes(element.attributes);
  return element.tag === 'path'
    ? `<path ${attributes}/>`
    : `<text ${attributes}>${escapeText(element.text)}</text>`;
};

export const renderDrawingSvg = (
  elements: readonly DrawingElement[],
  width: number,
  height: number,
): string => {
  const defaults = formatAttributes({
    ...PATH_DEFAULTS,
    ...TEXT_DEFAULTS,
    fontFamily: 'sans-serif',
  });
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">`,
    `<g ${defaults}>${elements.map(formatElement).join('')}</g>`,
    '</svg>',
  ].join('');
};

/** The whole boat from the side, then the views of each mast. */
export const renderDiagramSvgs = (
  rig: Rig,
  conditionsById: Table<Condition>,
  formatter: Formatter,
): DiagramSvg[] =>
  listViewpoints(rig).map(viewpoint => {
    const diagram = createDiagram(rig, viewpoint);
    const elements = drawDiagram(diagram, {
      conditionsById,
      formatter,
      colors: LIGHT_COLORS,
    });
    return {
      title: formatViewpointTitle(formatter, viewpoint, rig),
      svg: renderDrawingSvg(elements, DIAGRAM_WIDTH, diagram.height),
      width: DIAGRAM_WIDTH,
      height: diagram.height,
    };
  });

/** Each condition's symbol, titled with its meaning. */
export const renderDiagramLegend = ({formatText}: Formatter): DiagramSvg[] =>
  LEGEND_CONDITIONS.map(condition => ({
    title: formatText(symbolMessages[condition]),
    svg: renderDrawingSvg(
      drawLegendSymbol(condition, LIGHT_COLORS),
      LEGEND_SYMBOL_SIZE,
      LEGEND_SYMBOL_SIZE,
    ),
    width: LEGEND_SYMBOL_SIZE,
    height: LEGEND_SYMBOL_SIZE,
  }));
