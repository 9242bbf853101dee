import {createAnswerFieldReader} from './answerFields';
import {findNumberPrefixes} from './numbering';

/**
 * `question` has no marker but ends in an answer field. `boilerplate` is a page
 * number, a column header or an email header.
 */
type LineKind =
  | 'numbered'
  | 'bullet'
  | 'subBullet'
  | 'question'
  | 'heading'
  | 'plain'
  | 'boilerplate';

export interface PastedLine {
  kind: LineKind;
  /** Empty unless `kind` is `numbered`. */
  number: string;
  title: string;
  /** The title with its number as pasted: `B. Deck level`. */
  text: string;
  followsBlankLine: boolean;
}

export const isListEntry = (line: PastedLine | undefined): boolean =>
  line !== undefined && ['numbered', 'bullet', 'subBullet'].includes(line.kind);

export const isUnmarked = ({kind}: PastedLine): boolean =>
  kind === 'plain' || kind === 'question';

export const endsSentence = ({text}: PastedLine): boolean =>
  /[.,;?!]$/.test(text);

const LINE_BREAK = /\r\n|[\n\r\f\v\u0085\u2028\u2029]/;
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]|\ufe0f/g;
const LIGATURE = /[\ufb00-\ufb06]/g;
// Word's bullets and tick boxes reach the clipboard as Wingdings code points.
const WINGDINGS = /[\uf020-\uf0ff]/g;
const BULLET = /^(?:[•·●■▪‣►➢➤→] ?|[-–—*+] |[-–—*](?=[A-Za-z]))/;
const SUB_BULLET = /^(?:[◦○] ?|o )/;
const MARKDOWN_HEADING = /^#{1,6} (.+)$|^\*{1,2}([^* ][^*]*)\*{1,2}$/;
const NAMED_HEADING = /^(?:section|part) (?:\d+|[a-z]|[ivx]+)(?:[ .:)]|$)/i;
const BOILERPLATE =
  /(?:^| )page \d+ (?:of|\/) \d+$|^page \d+$|^- ?\d+ ?-$|^(?:from|to|cc|sent|subject): |^on .+ wrote:$/i;
const PUNCTUATION_ONLY = /^[-–—_=*#.:~+ ]*$/;

const normalizeLine = (line: string): string =>
  line
    .replace(INVISIBLE, '')
    .replace(LIGATURE, ligature => ligature.normalize('NFKC'))
    .replace(WINGDINGS, '☐')
    .replace(/[\s|\0]+/g, ' ')
    .replace(/^[> ]+/, '')
    .trim();

const removeMarkup = (line: string): Pick<PastedLine, 'kind' | 'text'> => {
  const [, hashHeading, boldHeading] = MARKDOWN_HEADING.exec(line) ?? [];
  const heading = hashHeading ?? boldHeading;
  if (heading || NAMED_HEADING.test(line)) {
    return {kind: 'heading', text: heading ?? line};
  }
  if (SUB_BULLET.test(line)) {
    return {kind: 'subBullet', text: line.replace(SUB_BULLET, '')};
  }
  return {
    kind: BULLET.test(line) ? 'bullet' : 'plain',
    text: line.replace(BULLET, ''),
  };
};

/** Splits `pastedText` into its non-blank lines and classifies each by its own markup. */
export const readPastedLines = (
  pastedText: string,
  ratingLabels: readonly string[],
): PastedLine[] => {
  const {isColumnHeader, removeAnswerFields} =
    createAnswerFieldReader(ratingLabels);
  const lines: Omit<PastedLine, 'number' | 'title'>[] = [];
  let followsBlankLine = false;

  for (const line of pastedText
    .normalize('NFC')
    .split(LINE_BREAK)
    .map(normalizeLine)) {
    if (BOILERPLATE.test(line) || isColumnHeader(line)) {
      lines.push({kind: 'boilerplate', text: line, followsBlankLine});
      followsBlankLine = true;
      continue;
    }
    const content = removeAnswerFields(line);
    const {kind, text} = removeMarkup(content);
    const isBlank = PUNCTUATION_ONLY.test(text);
    if (!isBlank) {
      const hasAnswerField = content !== line;
      lines.push({
        kind: kind === 'plain' && hasAnswerField ? 'question' : kind,
        text,
        followsBlankLine,
      });
    }
    followsBlankLine = isBlank;
  }

  const prefixes = findNumberPrefixes(lines.map(({text}) => text));
  return lines.map((line, index) => {
    const prefix = prefixes[index];
    return prefix && line.kind !== 'heading' && line.kind !== 'boilerplate'
      ? {...line, ...prefix, kind: 'numbered'}
      : {...line, number: '', title: line.text};
  });
};
