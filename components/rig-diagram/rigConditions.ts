import {symbolMessages} from '../../documents/diagram/diagramText';
import type {Condition} from '../../domain/condition';
import {getGroupCondition} from '../../domain/diagram/diagram';
import type {Id, Table} from '../../domain/records/common';
import type {Component} from '../../domain/records/component';
import type {Rig} from '../../domain/records/inspection';
import {formatComponentName} from '../../i18n/componentNames';
import type {Formatter} from '../../i18n/formatter';
import {messages} from './messages';

export interface RigConditions {
  rig: Rig;
  conditionsById: Table<Condition>;
  /** Components with a defect in an unfinished inspection. */
  pendingDefectIds?: readonly Id[];
}

/** Names one component, or a port and starboard pair. */
export const formatGroupName = (
  formatter: Formatter,
  [component, counterpart]: readonly Component[],
  rig: Rig,
): string => {
  if (!component) {
    return '';
  }
  const side = counterpart ? 'center' : component.side;
  const name = formatComponentName(formatter, {...component, side}, rig);
  return counterpart ? formatter.formatText(messages.bothSides, {name}) : name;
};

/** Appends the words for the symbols that `components` show on the diagram. */
export const appendStatus = (
  {formatText}: Formatter,
  name: string,
  components: readonly Component[],
  {conditionsById, pendingDefectIds}: RigConditions,
): string => {
  const condition = getGroupCondition(components, conditionsById);
  const text = formatText(messages.withStatus, {
    name,
    status: formatText(symbolMessages[condition]),
  });
  return components.some(({id}) => pendingDefectIds?.includes(id))
    ? formatText(messages.withStatus, {
        name: text,
        status: formatText(symbolMessages.pending),
      })
    : text;
};

export const needsAttention = (
  componentId: Id,
  {conditionsById, pendingDefectIds = []}: RigConditions,
): boolean =>
  conditionsById[componentId] === 'poor' ||
  conditionsById[componentId] === 'fair' ||
  pendingDefectIds.includes(componentId);
