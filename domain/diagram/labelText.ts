import type {Component} from '../records/component';
import {LABEL_FONT_SIZE} from './types';

const MAX_CHARACTER_COUNT = 16;

// Upper estimates, in em, for a semibold system font. The first match applies.
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/[ijlI .,'/]/, 0.3],
  [/[frt()-]/, 0.39],
  [/[mwMW@%]/, 0.92],
  [/[A-Z&]/, 0.71],
  [/[ -~]/, 0.59],
  [/[\u00a0-\u052f]/, 0.72],
];
const WIDE_CHARACTER_WIDTH = 1.2;

export const estimateTextWidth = (text: string): number =>
  [...text].reduce((width, character) => {
    const match = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character));
    return width + (match?.[1] ?? WIDE_CHARACTER_WIDTH) * LABEL_FONT_SIZE;
  }, 0);

/** The distinct labels of `components`, shortened with an ellipsis. */
export const getLabelText = (components: readonly Component[]): string => {
  const text = [...new Set(components.map(({label}) => label))].join(' / ');
  const characters = [...text];
  return characters.length > MAX_CHARACTER_COUNT
    ? `${characters.slice(0, MAX_CHARACTER_COUNT - 2).join('')}…`
    : text;
};
