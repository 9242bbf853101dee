import {isStay} from '../../domain/componentKinds';
import {pairBySide} from '../../domain/componentOrder';
import type {OpenFinding} from '../../domain/inspections/findings';
import {
  groupReplacements,
  type ReplacementGroup,
} from '../../domain/quotes/replacements';
import type {Dimension} from '../../domain/records/common';
import type {Component} from '../../domain/records/component';
import type {Rig} from '../../domain/records/inspection';
import {QUOTE_LIMITS, type LineDraft} from '../../domain/records/quote';
import {formatComponentName} from '../../i18n/componentNames';
import type {Message} from '../../i18n/createMessages';
import type {Formatter} from '../../i18n/formatter';
import {formatLatestRating} from '../../i18n/statusText';
import {kindMessages, materialMessages} from '../../i18n/vocabulary';
import {messages} from './messages';

export type OpenBoatFinding = Extract<OpenFinding, {type: 'boat'}>;

const listSizes = (
  {formatText}: Formatter,
  {representative, stayDiameter}: ReplacementGroup,
): string[] => {
  const {diameter, pinToPinLength, pinSize} = representative;
  const describeSize = (message: Message, size?: Dimension): string[] =>
    size ? [formatText(message, {size: size.text})] : [];
  const sizes = [
    ...(diameter ? [diameter.text] : []),
    ...describeSize(messages.stayDiameter, stayDiameter),
    ...describeSize(messages.length, pinToPinLength),
    ...describeSize(messages.pinSize, pinSize),
  ];
  if (sizes.length === 0) {
    return [formatText(messages.noSize)];
  }
  if (isStay(representative) && !diameter) {
    sizes.push(formatText(messages.noDiameter));
  }
  if (isStay(representative) && !pinToPinLength) {
    sizes.push(formatText(messages.noLength));
  }
  return sizes;
};

/** `Lower, 1x19 wire, 8 mm, 6.2 m pin to pin, 12 mm pin`. */
const describeGroup = (
  formatter: Formatter,
  group: ReplacementGroup,
): string => {
  const {formatText} = formatter;
  const {kind, label, material} = group.representative;
  const hasImpliedMaterial =
    material === 'other' || material === 'stainlessHardware';
  return [
    kind === 'other' ? label : formatText(kindMessages[kind]),
    ...(hasImpliedMaterial ? [] : [formatText(materialMessages[material])]),
    ...listSizes(formatter, group),
  ].join(', ');
};

/** Where `quantity` components go on the rig. */
type Position = Required<Pick<LineDraft, 'note' | 'quantity'>>;

/** A fitting is named by its stay. A pair with one label is named once. */
const listPositions = (
  formatter: Formatter,
  components: readonly Component[],
  rig: Rig,
): Position[] =>
  pairBySide(components, rig.components).flatMap(pair => {
    const parents = pair.map(
      component =>
        rig.components.find(({id}) => id === component.stayId) ?? component,
    );
    const formatName = (component: Component): string =>
      formatComponentName(formatter, component, rig, 'short');
    const [port, starboard] = parents;
    if (port && port.label === starboard?.label) {
      const name = formatName({...port, side: 'center'});
      return {
        note: formatter.formatText(messages.bothSides, {name}),
        quantity: 2,
      };
    }
    return parents.map(parent => ({note: formatName(parent), quantity: 1}));
  });

/** Starts another line rather than exceed the length limit of a note. */
const mergePositions = (positions: readonly Position[]): Position[] => {
  const merged: Position[] = [];
  for (const position of positions) {
    const previous = merged.at(-1);
    const note = [previous?.note, position.note].join(', ');
    if (previous && note.length <= QUOTE_LIMITS.lineTextLength) {
      previous.note = note;
      previous.quantity += position.quantity;
    } else {
      merged.push({...position});
    }
  }
  return merged;
};

/** One unpriced line for each group of like components. */
export const createReplacementLines = (
  formatter: Formatter,
  selected: readonly Component[],
  rig: Rig,
): LineDraft[] =>
  groupReplacements(selected, rig.components).flatMap(group => {
    const {kind, material, diameter} = group.representative;
    return mergePositions(listPositions(formatter, group.components, rig)).map(
      position => ({
        ...position,
        description: describeGroup(formatter, group),
        spec: {kind, material, size: diameter ?? group.stayDiameter},
      }),
    );
  });

/** A description too long for a line ends in an ellipsis. The finding keeps it all. */
export const createRepairLine = (
  formatter: Formatter,
  finding: OpenBoatFinding,
): LineDraft => {
  const limit = QUOTE_LIMITS.lineTextLength;
  const text = formatter.formatText(messages.repair, {
    description: finding.description,
  });
  return {
    description:
      text.length > limit
        ? text.slice(0, limit - 1).replace(/\s\S{0,30}$|$/, '…')
        : text,
    note: formatLatestRating(formatter, finding),
    quantity: 1,
  };
};
