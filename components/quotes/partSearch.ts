import {getNameKey, normalizeSearchText} from '../../domain/input/text';
import type {Part} from '../../domain/records/quote';
import type {Formatter} from '../../i18n/formatter';
import {kindMessages, materialMessages} from '../../i18n/vocabulary';

/** The kind, material and supplier, where the part has them. */
export const listPartDetails = (
  {formatText}: Formatter,
  {kind, material, supplier}: Part,
): string[] =>
  [
    kind === 'other' ? '' : formatText(kindMessages[kind]),
    material === 'other' ? '' : formatText(materialMessages[material]),
    supplier ?? '',
  ].filter(Boolean);

/** Every word of a query must occur. Spacing is ignored, so `8mm` finds `8 mm`. */
export const createPartSearch = (
  formatter: Formatter,
  parts: readonly Part[],
): ((query: string) => Part[]) => {
  const entries = parts.map(part => ({
    part,
    text: getNameKey(
      [part.name, part.size, ...listPartDetails(formatter, part)].join('|'),
    ),
  }));
  return query => {
    const words = normalizeSearchText(query)
      .replace(/(\d) (?=mm\b)/g, '$1')
      .split(/,? /);
    return entries
      .filter(({text}) => words.every(word => text.includes(word)))
      .map(({part}) => part);
  };
};
