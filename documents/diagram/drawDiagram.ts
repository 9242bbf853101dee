import {compareConditions, type Condition} from '../../domain/condition';
import {getGroupCondition} from '../../domain/diagram/diagram';
import {
  formatPolyline,
  getDistance,
  interpolatePoint,
} from '../../domain/diagram/geometry';
import {listTapTargets} from '../../domain/diagram/hitTest';
import {
  listLinePoints,
  type Caption,
  type Diagram,
  type Label,
} from '../../domain/diagram/types';
import type {Id, Table} from '../../domain/records/common';
import type {Component} from '../../domain/records/component';
import type {Colors} from '../../helpers/palette';
import {formatMastName} from '../../i18n/componentNames';
import type {Formatter} from '../../i18n/formatter';
import {sideMessages} from '../../i18n/vocabulary';
import {createPath, createText, type DrawingElement} from './elements';
import {drawScenery} from './scenery';
import {drawStay, drawSymbol, type SymbolName} from './symbols';

interface DrawingOptions {
  conditionsById: Table<Condition>;
  pendingDefectIds?: readonly Id[];
  colors: Colors;
  formatter: Formatter;
}

/** Centers the text in the part of a label that its symbol leaves free. */
const TEXT_SHIFT = 5.5;
const LABEL_SYMBOL_SCALE = 0.8;
const PENDING_SYMBOL_OFFSET = 13;

const drawLabel = (
  label: Label & {condition: Condition},
  symbol: SymbolName,
  colors: Colors,
): DrawingElement[] => {
  const {start, end, radius, condition} = label;
  const {solid, onSolid, tint, text} = colors.condition[condition];
  const isFilled = condition === 'poor';
  const angle = (Math.atan2(end.y - start.y, end.x - start.x) * 180) / Math.PI;
  const textFraction = 0.5 + TEXT_SHIFT / getDistance(start, end);
  return [
    createPath(formatPolyline([start, end]), {
      stroke: isFilled ? solid : tint,
      strokeWidth: 2 * radius,
    }),
    ...drawSymbol(
      symbol,
      start,
      colors,
      symbol === 'pending' ? 1 : LABEL_SYMBOL_SCALE,
    ),
    createText(
      label.text,
      interpolatePoint(label, textFraction),
      isFilled ? onSolid : text,
      angle,
    ),
  ];
};

const drawLeader = ({leader}: Label, stroke: string): DrawingElement[] =>
  leader
    ? [
        createPath(formatPolyline([leader.start, leader.end]), {
          stroke,
          strokeWidth: 0.8,
        }),
        createPath(`${formatPolyline([leader.start])} h0.1`, {
          stroke,
          strokeWidth: 4.6,
        }),
      ]
    : [];

const drawCaption = (
  {subject, center}: Caption,
  {formatter, colors}: DrawingOptions,
): DrawingElement => {
  const text =
    typeof subject === 'string'
      ? formatter.formatText(sideMessages[subject])
      : formatMastName(formatter, subject);
  return createText(text, center, colors.text);
};

export const drawDiagram = (
  diagram: Diagram,
  options: DrawingOptions,
): DrawingElement[] => {
  const {conditionsById, pendingDefectIds = [], colors} = options;
  // The worst is drawn last, so nothing better covers it.
  const sortBestFirst = <TItem extends {components: Component[]}>(
    items: readonly TItem[],
  ): (TItem & {condition: Condition})[] =>
    items
      .map(item => ({
        ...item,
        condition: getGroupCondition(item.components, conditionsById),
      }))
      .sort((left, right) =>
        compareConditions(right.condition, left.condition),
      );
  const isPending = ({components}: {components: Component[]}): boolean =>
    components.some(({id}) => pendingDefectIds.includes(id));
  const labels = sortBestFirst(diagram.labels);
  const unlabelledTargets = listTapTargets(diagram).filter(
    ({components}) => !labels.some(label => label.components === components),
  );

  return [
    ...drawScenery(diagram.shapes, colors),
    ...diagram.captions.map(caption => drawCaption(caption, options)),
    ...sortBestFirst(diagram.lines).map(line =>
      drawStay(formatPolyline(listLinePoints(line)), line.condition, colors),
    ),
    ...labels.flatMap(label =>
      drawLeader(label, colors.condition[label.condition].text),
    ),
    ...sortBestFirst(diagram.markers).flatMap(({condition, center}) =>
      drawSymbol(condition, center, colors),
    ),
    ...labels.flatMap(label =>
      drawLabel(label, isPending(label) ? 'pending' : label.condition, colors),
    ),
    ...unlabelledTargets
      .filter(isPending)
      .flatMap(({center: {x, y}}) =>
        drawSymbol('pending', {x, y: y - PENDING_SYMBOL_OFFSET}, colors),
      ),
  ];
};
