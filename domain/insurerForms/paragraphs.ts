import {isFirstInSequence} from './numbering';
import type {PastedLine} from './pastedLines';

const MIN_WRAPPED_LINE_LENGTH = 30;
// Excludes capitalized labels such as `D1F` and `PBO`.
const MIN_HEADING_LENGTH = 4;
const MAX_HEADING_LENGTH = 60;
const UNFINISHED_ENDING =
  /(?:[,&/(]|\S-| (?:a|an|and|at|by|for|from|in|of|or|the|to|with))$/;
const SENTENCE_ENDING = /[.,;?!]$/;

const isListEntry = (line: PastedLine | undefined): boolean =>
  line !== undefined && ['numbered', 'bullet', 'subBullet'].includes(line.kind);

const isUnmarked = ({kind}: PastedLine): boolean =>
  kind === 'plain' || kind === 'question';

const isUpperCase = (text: string): boolean =>
  text === text.toUpperCase() && text !== text.toLowerCase();

const startsWithCapital = ({title}: PastedLine): boolean =>
  isUpperCase(title.charAt(0));

const canBeHeading = ({kind, text}: PastedLine): boolean =>
  kind === 'plain' &&
  text.length >= MIN_HEADING_LENGTH &&
  text.length <= MAX_HEADING_LENGTH &&
  !SENTENCE_ENDING.test(text);

const joinLines = (first: PastedLine, second: PastedLine): PastedLine => {
  // The hyphen stays: `turn-buckle` and `T-terminal` cannot be told apart.
  const separator = /\S-$/.test(first.text.slice(-2)) ? '' : ' ';
  return {
    ...first,
    kind: first.kind === 'plain' ? second.kind : first.kind,
    title: first.title ? first.title + separator + second.text : second.text,
    text: first.text + separator + second.text,
  };
};

const continuesSentence = (
  paragraph: PastedLine,
  previous: PastedLine,
  line: PastedLine,
): boolean => {
  if (
    !isUnmarked(line) ||
    previous.kind === 'question' ||
    previous.kind === 'heading'
  ) {
    return false;
  }
  // A table copied from a PDF puts each number on a line of its own.
  if (previous.title === '') {
    return true;
  }
  // A page break or double spacing can put a blank line inside a sentence.
  if (line.followsBlankLine) {
    return (
      isListEntry(paragraph) &&
      startsWithCapital(paragraph) &&
      !SENTENCE_ENDING.test(previous.text) &&
      /^[a-z]+(?: |$)/.test(line.text)
    );
  }
  const canWrap =
    isListEntry(paragraph) ||
    (startsWithCapital(paragraph) &&
      previous.text.length >= MIN_WRAPPED_LINE_LENGTH);
  return (
    UNFINISHED_ENDING.test(previous.text) ||
    (canWrap && !startsWithCapital(line))
  );
};

const joinWrappedLines = (lines: readonly PastedLine[]): PastedLine[] => {
  const paragraphs: PastedLine[] = [];
  lines.forEach((line, index) => {
    const paragraph = paragraphs[paragraphs.length - 1];
    const previous = lines[index - 1];
    if (paragraph && previous && continuesSentence(paragraph, previous, line)) {
      paragraphs[paragraphs.length - 1] = joinLines(paragraph, line);
    } else {
      paragraphs.push(line);
    }
  });
  return paragraphs;
};

const HEADING_STYLES: ((line: PastedLine) => boolean)[] = [
  ({title}) => title.endsWith(':'),
  ({title}) => title === title.toUpperCase(),
];

/** A style that every line has distinguishes no heading. */
const markStyledHeadings = (lines: readonly PastedLine[]): PastedLine[] => {
  const styles = HEADING_STYLES.filter(hasStyle => !lines.every(hasStyle));
  return lines.map(line =>
    canBeHeading(line) && styles.some(hasStyle => hasStyle(line))
      ? {...line, kind: 'heading'}
      : line,
  );
};

/** False when most items are bare lines. Ignores any greeting and signature. */
const areItemsMarked = (lines: readonly PastedLine[]): boolean => {
  const entryFlags = lines.map(isListEntry);
  const list = lines.slice(
    entryFlags.indexOf(true),
    entryFlags.lastIndexOf(true) + 1,
  );
  const entryCount = list.filter(isListEntry).length;
  return entryCount > 1 && entryCount > list.filter(isUnmarked).length;
};

/** In a marked list, a bare line is a heading, more of the entry above, or prose. */
const resolveUnmarkedLines = (lines: readonly PastedLine[]): PastedLine[] => {
  const mayHaveHeadings = !isListEntry(lines[0]);
  const resolved: PastedLine[] = [];
  lines.forEach((line, index) => {
    const previous = resolved[resolved.length - 1];
    const next = lines[index + 1];
    const isHeading =
      canBeHeading(line) &&
      isListEntry(next) &&
      (mayHaveHeadings ||
        line.followsBlankLine ||
        isFirstInSequence(next?.number ?? ''));
    if (isHeading) {
      resolved.push({...line, kind: 'heading'});
    } else if (
      previous &&
      isListEntry(previous) &&
      isUnmarked(line) &&
      !line.followsBlankLine
    ) {
      resolved[resolved.length - 1] = joinLines(previous, line);
    } else {
      resolved.push(line);
    }
  });
  return resolved;
};

const markAsBullets = (
  lines: readonly PastedLine[],
  kind: PastedLine['kind'],
): PastedLine[] =>
  lines.map(line => (line.kind === kind ? {...line, kind: 'bullet'} : line));

/**
 * Joins wrapped lines and identifies headings. A paragraph that is still `plain`
 * or `question` afterwards is not part of the list.
 */
export const buildParagraphs = (lines: readonly PastedLine[]): PastedLine[] => {
  const paragraphs = markStyledHeadings(joinWrappedLines(lines));
  if (areItemsMarked(paragraphs)) {
    return resolveUnmarkedLines(paragraphs);
  }
  const withQuestions = markAsBullets(paragraphs, 'question');
  return areItemsMarked(withQuestions)
    ? resolveUnmarkedLines(withQuestions)
    : markAsBullets(withQuestions, 'plain');
};
