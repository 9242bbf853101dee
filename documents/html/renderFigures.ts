import {createDiagram, listViewpoints} from '../../domain/diagram/diagram';
import {DIAGRAM_WIDTH} from '../../domain/diagram/types';
import {CHART_HEIGHT} from '../../domain/tension/chartGeometry';
import {LIGHT_COLORS} from '../../helpers/palette';
import {createMessages} from '../../i18n/createMessages';
import type {Formatter} from '../../i18n/formatter';
import {formatChartTitle} from '../../i18n/tensionChartText';
import {
  diagramMessages,
  formatViewpointTitle,
  symbolMessages,
} from '../diagram/diagramText';
import {drawDiagram} from '../diagram/drawDiagram';
import {LEGEND_CONDITIONS} from '../diagram/symbols';
import type {DiagramBlock, DocumentChart, DocumentPhoto} from '../model';
import {drawTensionChart} from '../drawTensionChart';
import {markup, type Markup} from './markup';
import {renderGrid, renderRow, renderSymbolText} from './renderCell';
import {renderDrawing} from './renderDrawing';
import type {Fragment} from './renderTable';

const FIGURES_PER_ROW = 2;
const VIEWS_PER_ROW = 3;
const CHART_WIDTH = 360;

const messages = createMessages('documentFigure', {
  photoMissing: 'Photo missing',
});

export interface FigureContext {
  formatter: Formatter;
  /** Reduced JPEGs. A photo without an entry prints as a placeholder. */
  base64ByFileName: ReadonlyMap<string, string>;
}

const renderFigure = (content: Markup, caption: string): Markup =>
  markup`<figure>${content}<figcaption>${caption}</figcaption></figure>`;

export const renderPhotos = (
  photos: DocumentPhoto[],
  {formatter, base64ByFileName}: FigureContext,
): Fragment[] => {
  const figures = photos.map(({image, caption}) => {
    const base64 = base64ByFileName.get(image.fileName);
    // Base64 needs no escaping, and scanning megabytes of it would be slow.
    const content = base64
      ? markup`<img alt="" src="data:image/jpeg;base64,${{source: base64}}">`
      : markup`<div class="missing-photo">${formatter.formatText(messages.photoMissing)}</div>`;
    return renderFigure(content, caption);
  });
  return renderGrid('figures', figures, FIGURES_PER_ROW);
};

export const renderCharts = (
  charts: DocumentChart[],
  {formatter}: FigureContext,
): Fragment[] => {
  const figures = charts.map(
    ({title, data}) =>
      markup`<h3>${title}</h3><div class="label">${formatChartTitle(formatter, data)}</div>${renderDrawing(drawTensionChart(formatter, data, CHART_WIDTH, LIGHT_COLORS), CHART_WIDTH, CHART_HEIGHT)}`,
  );
  return renderGrid('figures', figures, FIGURES_PER_ROW);
};

export const renderDiagram = (
  {rig, conditionsById, pendingDefectIds}: DiagramBlock,
  {formatter}: FigureContext,
): Fragment[] => {
  const figures = listViewpoints(rig).map(viewpoint => {
    const diagram = createDiagram(rig, viewpoint);
    const elements = drawDiagram(diagram, {
      conditionsById,
      pendingDefectIds,
      formatter,
      colors: LIGHT_COLORS,
    });
    return renderFigure(
      renderDrawing(elements, DIAGRAM_WIDTH, diagram.height),
      formatViewpointTitle(formatter, viewpoint, rig),
    );
  });
  const legend = LEGEND_CONDITIONS.concat(
    pendingDefectIds.length > 0 ? ['pending'] : [],
  ).map(name =>
    renderSymbolText(name, formatter.formatText(symbolMessages[name])),
  );
  const firstRow = renderRow('diagram', figures.slice(0, VIEWS_PER_ROW));
  return [
    markup`${firstRow}<div class="legend">${legend}<div class="detail">${formatter.formatText(diagramMessages.sideHelp)}</div></div>`,
    ...renderGrid('diagram', figures.slice(VIEWS_PER_ROW), VIEWS_PER_ROW),
  ];
};
