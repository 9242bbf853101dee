import {compareConditions, type Condition} from '../../domain/condition';
import {getGroupCondition} from '../../domain/diagram/diagram';
import {
  formatPolyline,
  getDistance,
  interpolatePoint,
  type Point,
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
import {drawStay, drawSymbol} from './symbols';

export interface DrawingOptions {
  conditionsById: Table<Condition>;
  pendingDefectIds?: readonly Id[];
  colors: Colors;
  formatter: Formatter;
}

/** Centers the text in the part of a label that its symbol leaves free. */
const TEXT_SHIFT = 6;
const PENDING_SYMBOL_OFFSET = 13;

const drawLabel = (
  label: Label,
  condition: Condition,
  colors: Colors,
): DrawingElement[] => {
  const {start, end, radius} = label;
  const {solid, onSolid, tint, text} = colors.condition[condition];
  const isFilled = condition === 'poor';
  const angle = (Math.atan2(end.y - start.y, end.x - start.x) * 180) / Math.PI;
  const textFraction = 0.5 + TEXT_SHIFT / getDistance(start, end);
  return [
    createPath(formatPolyline([start, end]), {
      stroke: isFilled ? solid : tint,
      strokeWidth: 2 * radius,
    }),
    ...drawSymbol(condition, start, colors),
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

const listPendingPoints = (
  diagram: Diagram,
  pendingDefectIds: readonly Id[],
): Point[] =>
  listTapTargets(diagram)
    .filter(({components}) =>
      components.some(({id}) => pendingDefectIds.includes(id)),
    )
    .map(({components, center}) => {
      const label = diagram.labels.find(item => item.components === components);
      // Just past the end of the label's text, or above an unlabelled item.
      return label
        ? interpolatePoint(
            label,
            1 + PENDING_SYMBOL_OFFSET / getDistance(label.start, label.end),
          )
        : {x: center.x, y: center.y - PENDING_SYMBOL_OFFSET};
    });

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
  const labels = sortBestFirst(diagram.labels);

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
    ...labels.flatMap(label => drawLabel(label, label.condition, colors)),
    ...listPendingPoints(diagram, pendingDefectIds).flatMap(point =>
      drawSymbol('pending', point, colors),
    ),
  ];
};
