import {
  areInSameSection,
  canSectionChange,
  isFirstInSequence,
} from './numbering';
import {
  endsSentence,
  isListEntry,
  isUnmarked,
  type PastedLine,
} from './pastedLines';
import {joinLines, joinWrappedLines} from './wrappedLines';

// Excludes capitalized labels such as `D1F` and `PBO`.
const MIN_HEADING_LENGTH = 4;
const MAX_HEADING_LENGTH = 60;
const MAX_HEADING_RATIO = 0.6;

const canBeHeading = (line: PastedLine): boolean =>
  line.kind === 'plain' &&
  line.text.length >= MIN_HEADING_LENGTH &&
  line.text.length <= MAX_HEADING_LENGTH &&
  !endsSentence(line);

const HEADING_STYLES: ((line: PastedLine) => boolean)[] = [
  ({title}) => title.endsWith(':'),
  ({title}) => title === title.toUpperCase(),
];

/** A style that most lines have is the style of the items. */
const markStyledHeadings = (lines: readonly PastedLine[]): PastedLine[] => {
  const styles = HEADING_STYLES.filter(
    hasStyle =>
      lines.filter(hasStyle).length / lines.length <= MAX_HEADING_RATIO,
  );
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
    const followsEntry = isListEntry(previous) && !line.followsBlankLine;
    const mayStartSection =
      canSectionChange(previous?.number, next?.number) &&
      (mayHaveHeadings || isFirstInSequence(next?.number ?? ''));
    const isHeading =
      canBeHeading(line) &&
      isListEntry(next) &&
      (!followsEntry || mayStartSection);
    if (isHeading) {
      resolved.push({...line, kind: 'heading'});
    } else if (previous && followsEntry && isUnmarked(line)) {
      resolved[resolved.length - 1] = joinLines(previous, line);
    } else {
      resolved.push(line);
    }
  });
  return resolved;
};

/** A page header repeats the first line, or interrupts a numbered section. */
const unmarkPageHeaders = (lines: readonly PastedLine[]): PastedLine[] =>
  lines.map((line, index) => {
    const isPageHeader =
      line.kind === 'heading' &&
      index > 0 &&
      (line.text === lines[0]?.text ||
        areInSameSection(lines[index - 1]?.number, lines[index + 1]?.number));
    return isPageHeader ? {...line, kind: 'boilerplate'} : line;
  });

const markAsBullets = (
  lines: readonly PastedLine[],
  kind: PastedLine['kind'],
): PastedLine[] =>
  lines.map(line => (line.kind === kind ? {...line, kind: 'bullet'} : line));

const identifyItems = (lines: readonly PastedLine[]): PastedLine[] => {
  const withQuestions = markAsBullets(lines, 'question');
  const markedList = [lines, withQuestions].find(areItemsMarked);
  return markedList
    ? resolveUnmarkedLines(markedList)
    : markAsBullets(withQuestions, 'plain');
};

/**
 * Joins wrapped lines and identifies headings. A paragraph that is still `plain`
 * or `question` afterwards is not part of the list.
 */
export const buildParagraphs = (lines: readonly PastedLine[]): PastedLine[] =>
  unmarkPageHeaders(identifyItems(markStyledHeadings(joinWrappedLines(lines))));
