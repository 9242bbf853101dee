import {parseDiameter} from '../input/dimension';
import type {Id} from '../records/common';
import type {Part, PartSpec, Quote, QuoteLine} from '../records/quote';

// 7.94 mm is 5/16 in, but 8 mm is not: their swages are not interchangeable.
const SIZE_TOLERANCE_MILLIMETERS = 0.01;

// `1x19` and `7x19` count strands, and are not sizes.
const WIRE_CONSTRUCTION = /\b[17] ?[x×] ?(?:7|19)\b(?: wire)?,?/i;

// The diameter comes first in `8 mm x 12 m` and `8 mm wire, 1/2 in pin`.
const SIZE_SUFFIX = /\s*(?:[x×(;]|,\s|wire|rod).*$/i;

export const isMatchingPart = (part: Part, spec: PartSpec): boolean => {
  if (
    !spec.size ||
    part.kind !== spec.kind ||
    part.material !== spec.material
  ) {
    return false;
  }
  const sizeText = part.size
    .replace(WIRE_CONSTRUCTION, '')
    .replace(SIZE_SUFFIX, '');
  const diameter = parseDiameter(sizeText, 'metric');
  return (
    diameter.ok &&
    diameter.value !== undefined &&
    Math.abs(diameter.value.millimeters - spec.size.millimeters) <
      SIZE_TOLERANCE_MILLIMETERS
  );
};

/** Matching parts first, then those of the same kind. Otherwise keeps order. */
export const sortByRelevance = (
  parts: readonly Part[],
  spec: PartSpec,
): Part[] => [
  ...new Set([
    ...parts.filter(part => isMatchingPart(part, spec)),
    ...parts.filter(({kind}) => kind === spec.kind),
    ...parts,
  ]),
];

type ListSuggestions = (line: QuoteLine) => readonly Part[];

const NO_PARTS: readonly Part[] = [];

/**
 * Suggests the parts in `currency` that match a line without a price. Results
 * are cached per `spec`, so a keystroke does not search the catalog again.
 */
export const createSuggestionLookup = (
  parts: readonly Part[],
  currency: string,
): ListSuggestions => {
  const candidates = parts.filter(part => part.currency === currency);
  const matchesBySpec = new WeakMap<PartSpec, Part[]>();
  return ({spec, unitPrice}) => {
    if (!spec || unitPrice !== undefined) {
      return NO_PARTS;
    }
    const matches =
      matchesBySpec.get(spec) ??
      candidates.filter(part => isMatchingPart(part, spec));
    matchesBySpec.set(spec, matches);
    return matches;
  };
};

/** Part ids by line id, for the lines that exactly one part matches. */
export const getUniqueSuggestions = (
  {lines}: Quote,
  listSuggestions: ListSuggestions,
): Record<Id, Id> =>
  Object.fromEntries(
    lines.flatMap(line => {
      const [part, alternative] = listSuggestions(line);
      return part && !alternative ? [[line.id, part.id]] : [];
    }),
  );
