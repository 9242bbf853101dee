const TICK_BOX = '☐';
const TICK_BOX_VARIANTS = /[☑☒□▢◻❏❐❑❒✓✔✗✘]|\[ ?[xX]? ?\]|\( \)/g;
const WRITING_LINE = /_{3,}|\.{4,}|(?:\. ){4,}|…{2,}/g;
const COMMON_ANSWERS = ['pass', 'attention', 'fail', 'yes', 'no', 'n/a'];
const COLUMN_TITLES = [
  '#',
  'no.',
  'ref',
  'item',
  'description',
  'comments',
  'notes',
  'remarks',
];

interface AnswerFieldReader {
  /** True for a table's header row: `Item Pass Fail Comments`. */
  isColumnHeader: (line: string) => boolean;
  /**
   * Removes tick boxes, writing lines and a trailing list of possible answers.
   * A leading tick box becomes a bullet.
   */
  removeAnswerFields: (line: string) => string;
}

const buildAlternation = (words: readonly string[]): string =>
  `(?:${words
    .map(word => word.trim().replace(/[.*+?^${}()|[\]\\]/g, '\\$&'))
    .filter(Boolean)
    .join('|')})`;

export const createAnswerFieldReader = (
  ratingLabels: readonly string[],
): AnswerFieldReader => {
  const answer = buildAlternation([...ratingLabels, ...COMMON_ANSWERS]);
  const column = `(?:${answer}|${buildAlternation(COLUMN_TITLES)})`;
  const columnHeader = new RegExp(`^${column}(?:[ /]+${column}){1,8}$`, 'i');
  // Repetition is bounded to keep matching linear in the line length.
  const answerLists = [
    `(?: ?${TICK_BOX} ?${answer}){1,6}$`,
    `(?:(?:^| )${answer} ?${TICK_BOX}){2,6}$`,
    ` \\(?${answer}(?: ?/ ?${answer}){1,5}\\)?$`,
    `(?: ${answer}){3,6}$`,
  ].map(source => new RegExp(source, 'i'));

  return {
    isColumnHeader: line => columnHeader.test(line),
    removeAnswerFields: line => {
      const text = line
        .replace(TICK_BOX_VARIANTS, TICK_BOX)
        .replace(WRITING_LINE, ' ')
        .trim();
      const answerList = answerLists.find(pattern => pattern.test(text));
      return (answerList ? text.replace(answerList, '') : text)
        .replace(/^☐/, '•')
        .replace(/[☐ ]+/g, ' ')
        .trim();
    },
  };
};
