import type {Mast} from '../domain/records/boat';
import type {Component} from '../domain/records/component';
import type {Rig} from '../domain/records/inspection';
import {createMessages} from './createMessages';
import type {Formatter} from './formatter';
import {kindMessages, roleMessages, sideMessages} from './vocabulary';

export type NamingContext = Pick<Rig, 'masts' | 'components'>;

/** `short` omits the plain words in parentheses. */
export type NameLength = 'full' | 'short';

const mastMessages = createMessages('mast', {
  fore: 'Fore',
  main: 'Main',
  mizzen: 'Mizzen',
  other: 'Mast {number}',
});

export const formatMastName = (
  formatter: Formatter,
  mast: Pick<Mast, 'position' | 'sortIndex'>,
): string =>
  formatter.formatText(mastMessages[mast.position], {
    number: mast.sortIndex + 1,
  });

const formatPlainWords = (
  {formatText}: Formatter,
  {role, kind}: Component,
): string | undefined => {
  if (!['stayFitting', 'customStay', 'customPart'].includes(role)) {
    return formatText(roleMessages[role]).toLowerCase();
  }
  return kind === 'other'
    ? undefined
    : formatText(kindMessages[kind]).toLowerCase();
};

const formatLabel = (
  formatter: Formatter,
  component: Component,
  length: NameLength,
): string => {
  const plainWords = formatPlainWords(formatter, component);
  const lowercaseLabel = component.label.toLowerCase();
  if (lowercaseLabel === plainWords) {
    return plainWords;
  }
  if (
    length === 'short' ||
    !plainWords ||
    lowercaseLabel.includes(plainWords)
  ) {
    return component.label;
  }
  return `${component.label} (${plainWords})`;
};

const capitalizeText = (text: string): string =>
  text.charAt(0).toUpperCase() + text.slice(1);

/** `Main port D1F (forward lower), swage`. A single mast is not named. */
export const formatComponentName = (
  formatter: Formatter,
  component: Component,
  {masts, components}: NamingContext,
  length: NameLength = 'full',
): string => {
  const stay = components.find(({id}) => id === component.stayId);
  const parent = stay ?? component;
  const mast = masts.find(({id}) => id === parent.mastId);
  const words: string[] = [];
  if (mast && masts.length > 1) {
    words.push(formatMastName(formatter, mast));
  }
  if (parent.side !== 'center') {
    words.push(formatter.formatText(sideMessages[parent.side]).toLowerCase());
  }
  words.push(formatLabel(formatter, parent, length));
  const parentName = capitalizeText(words.join(' '));
  return stay
    ? `${parentName}, ${formatLabel(formatter, component, length)}`
    : parentName;
};
