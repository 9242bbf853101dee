interface NumberPrefix {
  /** Without punctuation: `2.1`, `B3`, `a`. */
  number: string;
  /** The text that follows the number. */
  title: string;
}

const DIGITS = '(?:[A-Za-z][.-]?)?\\d{1,3}(?:\\.\\d{1,3}){0,2}[a-z]?';
const LETTERS = '[A-Za-z]|[ivx]{2,5}|[IVX]{2,5}';
const PUNCTUATED_PATTERNS = [
  new RegExp(`^[([]?(${DIGITS}|${LETTERS})\\.?[)\\]] ?(.*)$`),
  new RegExp(`^(${DIGITS})(?:[.:](?!\\d)| [-–—] ) ?(.*)$`),
  new RegExp(`^(${LETTERS})(?:[.:]| [-–—])(?: |$)(.*)$`),
];
const UNPUNCTUATED_PATTERN = new RegExp(`^#?(${DIGITS})(?: |$)(.*)$`);
const LEADING_UNIT =
  /^(?:%|(?:mm|cm|m|in|inch|inches|ft|kg|lbf?|x|years?|months?|miles|knots)\b)/;
const RIGGER_LABEL = /^[VD][1-3]$/i;

const matchPrefix = (
  line: string,
  patterns: readonly RegExp[],
): NumberPrefix | undefined => {
  for (const pattern of patterns) {
    const [, number, title = ''] = pattern.exec(line) ?? [];
    if (number) {
      return {number, title};
    }
  }
  return undefined;
};

/**
 * One result per line. Needs all lines, because only the sequence tells
 * `3 Toggles` from `316 Stainless`, and item `D1` from the shroud `D1`.
 */
export const findNumberPrefixes = (
  lines: readonly string[],
): (NumberPrefix | undefined)[] => {
  const punctuated = lines.map(line => matchPrefix(line, PUNCTUATED_PATTERNS));
  const candidates = lines.map(
    (line, index) =>
      punctuated[index] ?? matchPrefix(line, [UNPUNCTUATED_PATTERN]),
  );
  const numbers = new Set(candidates.flatMap(prefix => prefix?.number ?? []));
  const hasLetteredItems = [...numbers].some(number =>
    /^[A-CE]\d/i.test(number),
  );

  const isInSequence = (number: string): boolean =>
    !/^\d+$/.test(number) ||
    [-1, 1].some(step => {
      const neighbor = String(Number(number) + step);
      return (
        numbers.has(neighbor) ||
        numbers.has(neighbor.padStart(number.length, '0'))
      );
    });

  return candidates.map((prefix, index) => {
    if (!prefix || (RIGGER_LABEL.test(prefix.number) && !hasLetteredItems)) {
      return undefined;
    }
    const isNumbering =
      punctuated[index] ||
      (isInSequence(prefix.number) && !LEADING_UNIT.test(prefix.title));
    return isNumbering ? prefix : undefined;
  });
};

/** Equal for numbers of one outline level: `2.1` and `10.4` both give `0.0`. */
export const getNumberStyle = (number: string): string =>
  number
    .replace(/\d+[a-z]?/g, '0')
    .replace(/[a-z]+/g, 'a')
    .replace(/[A-Z]+/g, 'A');

export const isFirstInSequence = (number: string): boolean =>
  /^[ai]$|(?:^|\D)0*1$/i.test(number);

/** True for `B1` and `B2`, or `2.1` and `2.2`. False for `1` and `2`. */
export const areInSameSection = (left = '', right = ''): boolean => {
  const getSectionPrefix = (number: string): string | undefined =>
    /^(.*\D)\d+$/.exec(number)?.[1];
  const prefix = getSectionPrefix(left);
  return prefix !== undefined && prefix === getSectionPrefix(right);
};

/** True when an unnumbered heading could stand between the two numbers. */
export const canSectionChange = (left = '', right = ''): boolean =>
  getNumberStyle(left) === getNumberStyle(right) &&
  !areInSameSection(left, right);
