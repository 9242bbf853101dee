import {
  endsSentence,
  isListEntry,
  isUnmarked,
  type PastedLine,
} from './pastedLines';

const MIN_WRAPPED_LINE_LENGTH = 30;
const UNFINISHED_ENDING =
  /(?:[,&/(]|\S-| (?:a|an|and|at|by|for|from|in|of|or|the|to|with))$/;

const startsWithCapital = ({title}: PastedLine): boolean =>
  title.charAt(0) !== title.charAt(0).toLowerCase();

export const joinLines = (
  first: PastedLine,
  second: PastedLine,
): PastedLine => {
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
      !endsSentence(previous) &&
      /^[a-z]+(?: |$)/.test(line.text)
    );
  }
  if (UNFINISHED_ENDING.test(previous.text)) {
    return true;
  }
  return isListEntry(paragraph)
    ? !startsWithCapital(line)
    : startsWithCapital(paragraph) &&
        previous.text.length >= MIN_WRAPPED_LINE_LENGTH &&
        /^[a-z(]/.test(line.text);
};

export const joinWrappedLines = (
  lines: readonly PastedLine[],
): PastedLine[] => {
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
