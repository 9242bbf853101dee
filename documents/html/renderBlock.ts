import type {Block, Cell, Fact, FindingBlock} from '../model';
import {markup, type Markup} from './markup';
import {renderCellContent, renderGrid, renderRow} from './renderCell';
import {
  renderCharts,
  renderDiagram,
  renderPhotos,
  type FigureContext,
} from './renderFigures';
import {renderTable, type Fragment} from './renderTable';

const FACTS_PER_ROW = 4;

const renderFact = (fact: Fact): Markup =>
  markup`<div class="label">${fact.label}</div>${renderCellContent(fact)}`;

const renderCount = ({label, text, condition}: Fact): Markup =>
  markup`<div class="count">${text}</div>${renderCellContent({text: label, condition})}`;

const renderNotice = (title: string, lines: Cell[]): Markup =>
  markup`<div class="notice"><div class="strong">${title}</div>${lines.map(
    line => markup`<div class="notice-line">${renderCellContent(line)}</div>`,
  )}</div>`;

const renderFinding = ({title, rating, source, note}: FindingBlock): Markup =>
  markup`<div class="finding">
    <div class="row">
      <div class="cell strong">${title}</div>
      <div class="cell right" style="width:26%">${renderCellContent(rating)}</div>
    </div>
    <p class="detail">${source}</p>
    ${note && markup`<p>${note}</p>`}
  </div>`;

export const renderBlock = (
  block: Block,
  context: FigureContext,
): Fragment[] => {
  switch (block.type) {
    case 'heading':
      return [{...markup`<h2>${block.text}</h2>`, keepsWithNext: true}];
    case 'subheading':
      return [{...markup`<h3>${block.text}</h3>`, keepsWithNext: true}];
    case 'paragraph':
      return [markup`<p>${block.text}</p>`];
    case 'footnote':
      return [markup`<p class="footnote">${block.text}</p>`];
    case 'facts':
      return renderGrid('ruled', block.facts.map(renderFact), FACTS_PER_ROW);
    case 'counts':
      return [renderRow('counts', block.counts.map(renderCount))];
    case 'notice':
      return [renderNotice(block.title, block.lines)];
    case 'table':
      return renderTable(block);
    case 'finding':
      return [
        {...renderFinding(block), keepsWithNext: block.photos.length > 0},
        ...renderPhotos(block.photos, context),
      ];
    case 'photos':
      return renderPhotos(block.photos, context);
    case 'charts':
      return renderCharts(block.charts, context);
    case 'diagram':
      return renderDiagram(block, context);
    case 'declaration':
      return [
        markup`<p>${block.text}</p>${renderRow(
          'signatures',
          block.signatureLabels.map(
            label => markup`<div class="label">${label}</div>`,
          ),
        )}`,
      ];
  }
};
